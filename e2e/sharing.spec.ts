import { expect, test } from '@playwright/test'

import { button, openTab } from './app/pages'
import { Keyboard } from './support'

const WORDS = ['zorbquix', 'vextrulo', 'plimjaro']
const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage).toLowerCase())

test('words learned without Full Access appear once it is granted, and a deleted one leaves storage', async ({
  page,
}) => {
  const keyboard = await Keyboard.open(page)
  for (const word of WORDS) await keyboard.type(`${word} ${word} `)
  await openTab(page, 'My Words')
  await expect.poll(() => storedText(page)).toContain(WORDS[2])
  await expect(page.getByText('Full Access is off')).toBeVisible()
  await expect(button(page, 'Delete all')).toBeHidden()

  await openTab(page, 'Home')
  await keyboard.reload()
  await keyboard.setFullAccess(true)
  await openTab(page, 'My Words')
  await expect(page.getByText('Words: 3')).toBeVisible()

  await button(page, `Delete ${WORDS[0]}`).tap()
  await expect.poll(() => storedText(page)).not.toContain(WORDS[0])
  expect(await storedText(page)).toContain(WORDS[1])
})
