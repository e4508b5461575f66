import { expect, test } from '@playwright/test'

import { button, openTab } from './app/pages'
import { Keyboard } from './support'
import { watchNetwork } from './support/network'
import { draw } from './support/pictures'

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }).toLowerCase())

test('with AI off, using every feature requests nothing but the files of the app', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const requests = watchNetwork(page)
  const { view, field } = keyboard
  const back = view.getByTestId('panel-back')

  await openTab(page, 'Stickers')
  await draw(page, [
    [0.2, 0.5],
    [0.8, 0.1],
  ])
  await button(page, 'Save sticker').tap()
  await expect(page.getByRole('listitem')).toHaveCount(1)
  for (const tab of ['Shortcuts', 'My Words', 'Settings', 'Home']) await openTab(page, tab)

  await keyboard.type('teh ;ia ')
  await keyboard.swipe('hello')
  await keyboard.tap(view.getByRole('button', { name: 'Assalamu alaikum', exact: true }))
  await expect(field).toHaveValue('the إن شاء الله hello Assalamu alaikum ')

  await keyboard.setText('See you tomorow')
  await keyboard.tap(view.getByTestId('check-button'))
  await keyboard.tap(view.getByTestId('check-fix'))
  await expect(field).toHaveValue('See you tomorrow')
  await keyboard.tap(view.getByRole('button', { name: 'Close', exact: true }))

  await keyboard.copy('Eid Mubarak')
  await keyboard.tap(view.getByRole('button', { name: 'Paste', exact: true }))
  await keyboard.tap(view.getByTestId('reply-idea').first())

  await keyboard.tap('islamic', view.getByRole('tab', { name: 'Hijri' }), view.getByRole('tab', { name: 'Quran' }))
  await keyboard.key('space').waitFor()
  await keyboard.type('1:1')
  await keyboard.tap(view.getByTestId('quran-result'))
  await expect(field).toHaveValue(/Mubarak.* 1:1\)/)
  if (await back.isVisible()) await keyboard.tap(back)
  await keyboard.tap('settings', back, 'pictures', back)

  expect(requests).toEqual([])
})

test('nothing typed in a password or private field reaches storage', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const typed = { password: 'vorzquil', private: 'zumbrixa', message: 'zaynoushka' }
  for (const [kind, word] of Object.entries(typed)) {
    await keyboard.chooseField(kind)
    await keyboard.type(`hi ${word} hi ${word} `)
  }
  // The ordinary field's word shows that the keyboard has saved.
  await expect.poll(() => stored(page)).toContain(typed.message)
  expect(await stored(page)).not.toMatch(new RegExp(`${typed.password}|${typed.private}`))
})
