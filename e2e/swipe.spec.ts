import { expect, test } from '@playwright/test'

import { Keyboard } from './support'

test('acceptance 2: a swipe types "hello", and backspace removes the whole word', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  // A full bar shows that the dictionary has loaded.
  await keyboard.type('Say')
  await expect(keyboard.suggestion(2)).toHaveText(/\S/)
  await keyboard.type(' ')

  await keyboard.swipe('helo')
  await expect(keyboard.field).toHaveValue('Say hello ')
  await expect.poll(() => keyboard.suggestions()).toContain('help')

  await keyboard.tap('backspace')
  await expect(keyboard.field).toHaveValue('Say ')
})

test('an Arabic swipe takes its hamza from the plain alef key', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('كيف')
  await expect(keyboard.suggestion(2)).toHaveText(/\S/)
  await keyboard.type(' ')

  await keyboard.swipe('اصبحت')
  await expect(keyboard.field).toHaveValue('كيف أصبحت ')
})
