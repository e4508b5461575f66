import { expect, test } from '@playwright/test'

import { Keyboard } from './support'

const LOCAL_ONLY = 'Changes here stay in the keyboard only.'

test('without Full Access, changes work, stay in the keyboard and are kept', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const { view } = keyboard
  const place = await view.boundingBox()
  await keyboard.tap('settings')
  await expect(view.getByText(LOCAL_ONLY)).toBeVisible()
  await expect(view.getByRole('switch', { name: /Key vibration|AI check/ })).toHaveCount(0)
  for (const name of ['Autocorrect', 'Capitalise Islamic terms', 'Phrase row'])
    await view.getByRole('switch', { name }).tap()
  for (const name of ['العربية', '123']) await view.getByRole('tab', { name }).tap()
  await view.getByRole('radio', { name: 'Français' }).tap()
  const later = view.getByRole('button', { name: /One day later|زيادة يوم/ })
  await later.tap()
  await later.tap()
  await expect(later).toBeDisabled()

  await keyboard.reload()
  expect(await keyboard.lang()).toBe('ar')
  await expect(keyboard.key('symbols')).toHaveText('123')
  await keyboard.type('teh ramadan ')
  await expect(keyboard.field).toHaveValue('teh ramadan ')
  await expect(view.getByText('Alhamdulillah')).toHaveCount(0)
  expect(await view.boundingBox()).toEqual(place)
  await keyboard.tap('settings')
  await expect(view.getByTestId('hijri-offset')).toHaveText('+2')
  await expect(view.getByRole('radio', { name: 'Français' })).toBeChecked()
})

test('the AI check turns on only after its disclosure is accepted', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const { view } = keyboard
  await keyboard.tap('settings')
  await expect(view.getByText(LOCAL_ONLY)).toHaveCount(0)
  const aiCheck = view.getByRole('switch', { name: 'AI check' })
  await aiCheck.tap()
  await expect(view.getByText(/outside AI provider/)).toBeVisible()
  await view.getByRole('button', { name: 'Cancel' }).tap()
  await expect(aiCheck).not.toBeChecked()
  await aiCheck.tap()
  await view.getByRole('button', { name: 'Turn on' }).tap()
  await expect(aiCheck).toBeChecked()
  await expect(aiCheck).toContainText('20 left today')
})

test('"Forget all words" asks first, and then the words are gone', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.type('a zorblat or zorblat is a zorb')
  for (const [answer, isKept] of [
    ['Cancel', true],
    ['Forget all', false],
  ] as const) {
    await keyboard.tap('settings')
    await keyboard.view.getByRole('button', { name: 'Forget all words' }).tap()
    await keyboard.view.getByRole('button', { name: answer, exact: true }).tap()
    await page.getByTestId('panel-back').tap()
    await keyboard.key('space').waitFor()
    expect((await keyboard.suggestions()).includes('zorblat')).toBe(isKept)
  }
})

test('a failed save is shown, and can be tried again', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const setItem = await page.evaluateHandle(() => {
    const working = Storage.prototype.setItem
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full.')
    }
    return working
  })
  await keyboard.tap('settings')
  await keyboard.view.getByRole('switch', { name: 'Swipe typing' }).tap()
  await expect(keyboard.view.getByRole('alert')).toContainText('Changes could not be saved.')
  await setItem.evaluate((working) => void (Storage.prototype.setItem = working))
  await keyboard.view.getByRole('button', { name: 'Try again' }).tap()
  await expect(keyboard.view.getByRole('alert')).toHaveCount(0)
})

test('a panel closes when the keyboard hides', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.tap('settings')
  await page.getByRole('tab', { name: 'Shortcuts' }).tap()
  await page.getByRole('tab', { name: 'Home' }).tap()
  await expect(keyboard.key('space')).toBeVisible()
})
