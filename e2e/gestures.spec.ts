import { expect, test } from '@playwright/test'

import { Keyboard } from './support'

test('fifteen keys a second with overlapping fingers lose and reorder nothing', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const sentence = 'The quick brown fox jumps over the lazy dog and we will see you all after the prayer'
  const ids = [...sentence.toLowerCase()].map((letter) => (letter === ' ' ? 'space' : letter))
  const places = await Promise.all(ids.map((id) => keyboard.centreOf(id)))
  const { fingers } = keyboard
  const interval = 1000 / 15

  // Nothing waits for the page: each finger lands on time, skids, and lifts only after the next has landed.
  const sent = []
  const start = Date.now()
  for (const [index, { x, y }] of places.entries()) {
    const at = start + index * interval
    await new Promise((resolve) => setTimeout(resolve, at - Date.now()))
    sent.push(fingers.down({ x, y }, index % 2, at))
    if (index > 0) sent.push(fingers.up((index + 1) % 2, at + 20))
    sent.push(fingers.move({ x: x + (x < 195 ? 24 : -24), y }, index % 2, at + 40))
  }
  await Promise.all([...sent, fingers.up((places.length + 1) % 2, start + places.length * interval)])
  await expect(keyboard.field).toHaveValue(sentence)
})

test('a suggestion is taken even if the next finger lands before the first lifts', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const { fingers } = keyboard
  await keyboard.type('See you tomor')
  await fingers.down(await keyboard.centreOf(keyboard.view.getByText('tomorrow', { exact: true })), 0)
  await fingers.down(await keyboard.centreOf('a'), 1)
  await fingers.up(0)
  await fingers.up(1)
  await expect(keyboard.field).toHaveValue('See you tomorrow a')
})

test('a pressed key shows a preview, and types when the finger lifts', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.fingers.down(await keyboard.centreOf('k'))
  await expect(page.getByTestId('key-preview')).toHaveText('K')
  await expect(page.getByTestId('touch-feedback')).toHaveCSS('opacity', '1')
  await expect(keyboard.field).toHaveValue('')
  await keyboard.fingers.up()
  await expect(page.getByTestId('touch-feedback')).toHaveCSS('opacity', '0')
  await expect(keyboard.field).toHaveValue('K')
})

test('a touch just above the top row is a letter in mid-flow, and a phrase after a pause', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const { y } = await page.getByTestId('key-surface').boundingBox()
  const tooHigh = { x: (await keyboard.centreOf('w')).x, y: y - 8 }
  await keyboard.tap(...'no')
  await keyboard.fingers.tap(tooHigh)
  await expect(keyboard.field).toHaveValue('Now')
  await expect(page.getByTestId('high-touches')).toHaveCSS('pointer-events', 'none')
  const phrase = await page.getByTestId('phrase-row').getByRole('button').first().innerText()
  await keyboard.fingers.tap(tooHigh)
  await expect(keyboard.field).toHaveValue(`Now ${phrase} `)
})

test('long presses give the semicolon, hamza, lam-alef and vowel marks', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.longPress(',')
  await keyboard.tap('space', 'language')
  await keyboard.longPress('ا')
  await keyboard.choose('.', '\u064F')
  await keyboard.choose('ل', 'لآ')
  await expect(keyboard.field).toHaveValue('; أ\u064F\u0644\u0622')
})

test('a held backspace goes on to whole words, and stops when it is let go', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const text = 'peace be upon you '.repeat(40)
  await keyboard.setText(text)
  await keyboard.fingers.down(await keyboard.centreOf('backspace'))
  await expect.poll(async () => (await keyboard.field.inputValue()).length).toBeLessThan(text.length - 50)
  await keyboard.fingers.up()
  const left = await keyboard.field.inputValue()
  expect(text.startsWith(left)).toBe(true)
  expect(text.slice(left.length - 1, left.length + 1)).toContain(' ')
  await page.waitForTimeout(600)
  await expect(keyboard.field).toHaveValue(left)
})

for (const { lang, text, towardsStart } of [
  { lang: 'en', text: 'peace be upon you', towardsStart: -1 },
  { lang: 'ar', text: 'السلام عليكم جميعا', towardsStart: 1 },
] as const) {
  test(`dragging the space bar moves the caret with the finger in ${lang}`, async ({ page }) => {
    const keyboard = await Keyboard.open(page)
    await keyboard.setText(text)
    await keyboard.useLang(lang)
    const { x, y } = await keyboard.centreOf('space')
    await keyboard.fingers.trace([
      { x, y },
      { x: x + towardsStart * 70, y },
    ])
    await keyboard.fingers.up()
    await expect(keyboard.field).toHaveJSProperty('selectionStart', text.length - 6)
    await expect(keyboard.field).toHaveValue(text)
  })
}

test('a swipe leaves a trail while the finger is down', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.fingers.trace(await Promise.all([...'helo'].map((letter) => keyboard.centreOf(letter))))
  await expect(page.getByTestId('swipe-trail')).toBeVisible()
  await keyboard.fingers.up()
  await expect(page.getByTestId('touch-feedback')).toHaveCSS('opacity', '0')
})

test('a long stroke on the phrases does not go back in the browser', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const { y } = await keyboard.centreOf(page.getByTestId('phrase-row'))
  await keyboard.fingers.trace(
    [
      { x: 20, y },
      { x: 380, y },
    ],
    20,
  )
  await keyboard.fingers.up()
  await page.waitForTimeout(500)
  await keyboard.tap(...'ok')
  await expect(keyboard.field).toHaveValue('Ok')
})

test('a screen reader finds and presses every key by name', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  for (const name of ['H', 'i', 'Comma', 'Space', 'Switch to Arabic', 'س']) {
    await keyboard.view.getByRole('button', { name, exact: true }).evaluate((key: HTMLElement) => key.click())
  }
  await expect(keyboard.field).toHaveValue('Hi, س')
  await expect(page.getByTestId('key-surface').locator('button:not([aria-label])')).toHaveCount(0)
})

test.describe('on a computer', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 1280, height: 800 } })

  test('the mouse types, holds and picks, and the field keeps its caret', async ({ page }) => {
    const keyboard = await Keyboard.open(page)
    for (const id of [...'teh', 'space']) await keyboard.key(id).click()
    await keyboard.key(',').click({ delay: 800 })
    for (const id of 'ia') await keyboard.key(id).click()
    await keyboard.suggestion(0).click()
    await expect(keyboard.field).toHaveValue('The إن شاء الله ')
    await expect(keyboard.field).toBeFocused()
  })
})
