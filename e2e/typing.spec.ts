import { expect, test } from '@playwright/test'

import { Keyboard } from './support'

test('acceptance 1: without Full Access, "teh " becomes "the" and backspace restores it', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('teh')
  expect((await keyboard.suggestions()).slice(0, 2)).toEqual(['the', 'teh'])
  await keyboard.tap('space')
  await expect(keyboard.field).toHaveValue('the ')
  await keyboard.tap('backspace')
  await expect(keyboard.field).toHaveValue('teh')
})

test('acceptance 3: ";ia" and space gives إن شاء الله', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type(';ia')
  await expect(keyboard.suggestion(0)).toContainText('إن شاء الله')
  await keyboard.tap('space')
  await expect(keyboard.field).toHaveValue('إن شاء الله ')
})

test('acceptance 5: "ramadan " becomes "Ramadan"', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('ramadan ')
  await expect(keyboard.field).toHaveValue('Ramadan ')
})

test('Arabic is typed from the right, and its suggestions run from the right', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('أراك بعد الصل')
  await expect(keyboard.field).toHaveValue('أراك بعد الصل')
  await expect(keyboard.field).toHaveCSS('direction', 'rtl')
  const [second, third] = await Promise.all([1, 2].map((rank) => keyboard.centreOf(keyboard.suggestion(rank))))
  expect(second.x).toBeGreaterThan(third.x)
  const [best] = await keyboard.suggestions()
  await keyboard.tap(keyboard.suggestion(0))
  await expect(keyboard.field).toHaveValue(`أراك بعد ${best} `)
})

test('gear and mosque open from the Arabic layout, at the same height', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const place = await keyboard.view.boundingBox()
  await keyboard.tap('language', 'settings')
  await expect(keyboard.view.getByRole('switch', { name: 'التصحيح التلقائي' })).toBeChecked()
  expect(await keyboard.view.boundingBox()).toEqual(place)
  await keyboard.tap(page.getByTestId('panel-back'), 'symbols', 'islamic')
  await expect(keyboard.view.getByRole('tab', { name: /القرآن/ })).toBeVisible()
  expect(await keyboard.view.boundingBox()).toEqual(place)
})

test('a sentence starts with a capital, and a double tap on shift locks it', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.tap(...'go', 'space', 'space', ...'on', 'space')
  const shift = await keyboard.centreOf('shift')
  await Promise.all([keyboard.fingers.tap(shift), keyboard.fingers.tap(shift)])
  await keyboard.tap(...'now')
  await expect(keyboard.field).toHaveValue('Go. On NOW')
})

test('typing goes where the caret was put, and replaces a selection', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.setText('good day')
  await keyboard.field.press('Shift+ArrowLeft')
  await keyboard.tap('d')
  await expect(keyboard.field).toHaveValue('good dad')
  const box = await keyboard.field.boundingBox()
  await keyboard.fingers.tap({ x: box.x + 6, y: box.y + box.height / 2 })
  await expect(keyboard.field).toHaveJSProperty('selectionStart', 0)
  await keyboard.type('a ')
  await expect(keyboard.field).toHaveValue('a good dad')
})

test('typing follows a caret that moved with no click or key, as by its handle', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.setText('a day')
  await keyboard.field.evaluate((box: HTMLTextAreaElement) => box.setSelectionRange(2, 2))
  await keyboard.type('good ')
  await expect(keyboard.field).toHaveValue('a good day')
})

test('a visit to a panel ends the chance to restore a correction', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('teh ')
  await keyboard.tap('settings', page.getByTestId('panel-back'), 'backspace')
  await expect(keyboard.field).toHaveValue('the')
})

test('each kind of field gets its own keys and no unwanted help', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const { height } = await keyboard.view.boundingBox()

  await keyboard.chooseField('email')
  await keyboard.tap(...'teh.ali@x')
  await keyboard.choose('.', '.org')
  await expect(keyboard.field).toHaveValue('teh.ali@x.org')

  await keyboard.chooseField('url')
  await expect(keyboard.key('enter')).toHaveText('Go')
  await keyboard.tap(...'quran.com/', 'language')

  await keyboard.chooseField('number')
  await keyboard.tap(...'+120')
  await expect(keyboard.field).toHaveValue('+120')

  await keyboard.chooseField('password')
  await keyboard.type('teh ;ia ')
  await expect(keyboard.field).toHaveValue('teh ;ia ')
  await expect(page.getByTestId('suggestion-bar')).toHaveCount(0)
  await expect(keyboard.view.getByText('Alhamdulillah')).toHaveCount(0)
  expect((await keyboard.view.boundingBox()).height).toBe(height)

  await keyboard.chooseField('url')
  await expect(keyboard.field).toHaveValue('quran.com/')
})

test('a word kept twice is learned, survives a restart, and is forgotten by holding it', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('see zorblat and zorblat again ')
  await page.getByRole('button', { name: 'Put the keyboard away' }).click()
  await page.waitForFunction(() => Object.values(localStorage).some((file) => file.includes('zorblat')))
  await keyboard.reload()

  await keyboard.type('a zorb')
  const rank = (await keyboard.suggestions()).indexOf('zorblat')
  expect(rank).toBeGreaterThanOrEqual(0)
  await keyboard.longPress(keyboard.suggestion(rank))
  await expect(keyboard.view).not.toContainText('zorblat')
  await keyboard.type('l')
  await expect(keyboard.view).not.toContainText('Forgotten')
  expect(await keyboard.suggestions()).not.toContain('zorblat')
  await expect(keyboard.field).toHaveValue('a zorbl')
})

test('a private field teaches nothing', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.chooseField('private')
  await keyboard.type('teh zorblat and zorblat a zorb')
  await expect(keyboard.field).toHaveValue('the zorblat and zorblat a zorb')
  expect(await keyboard.suggestions()).not.toContain('zorblat')
})

for (const [fault, answer] of Object.entries({ missing: { status: 404 }, damaged: { body: 'not a dictionary' } })) {
  test(`with a ${fault} dictionary the keys and shortcuts still work`, async ({ page }) => {
    await page.route('**/*.lex', (route) => route.fulfill(answer))
    const keyboard = await Keyboard.open(page)
    await keyboard.type('teh ;ia سلام')
    await expect(keyboard.field).toHaveValue('teh إن شاء الله سلام')
  })
}

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar' })

  test('the keyboard is not mirrored', async ({ page }) => {
    const keyboard = await Keyboard.open(page)
    const places = ['settings', 'islamic', page.getByTestId('check-button')].map((each) => keyboard.centreOf(each))
    const [gear, mosque, check] = await Promise.all(places)
    expect(gear.x).toBeLessThan(mosque.x)
    expect(mosque.x).toBeLessThan(check.x)
  })
})

test('the field grows for a long message and shrinks again, and the keys stay put', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const place = await keyboard.view.boundingBox()
  const height = async () => (await keyboard.field.boundingBox()).height
  const oneLine = await height()
  await keyboard.type('a\nb')
  await expect.poll(height).toBeGreaterThan(oneLine)
  expect(await keyboard.view.boundingBox()).toEqual(place)
  await keyboard.tap('backspace', 'backspace')
  await expect.poll(height).toBe(oneLine)
})
