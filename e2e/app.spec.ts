import { expect, test } from '@playwright/test'

import { addShortcut, answer, button, openTab, openWithWords, setStorageFull, toggle } from './app/pages'
import { Keyboard } from './support'

const NO_WORDS = "The keyboard hasn't learned any words yet."
const NEW_WORDS = ['zubrakh', 'qwolmith', 'vexjarud']

async function suggestionsFor(keyboard: Keyboard, word: string) {
  await keyboard.setText('')
  await keyboard.type(word.slice(0, -2))
  await expect(keyboard.field).toHaveValue(word.slice(0, -2))
  await expect.poll(() => keyboard.suggestions()).not.toEqual([])
  return keyboard.suggestions()
}

async function teachNewWords(keyboard: Keyboard) {
  await keyboard.type(`${[...NEW_WORDS, ...NEW_WORDS].join(' ')} ok `)
  for (const word of NEW_WORDS) expect(await suggestionsFor(keyboard, word)).toContain(word)
}

test('acceptance 4: a shortcut added in the app expands at once, and after a reload', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await openTab(page, 'Shortcuts')
  await addShortcut(page, ';jk', 'JazakAllahu khairan')
  await openTab(page, 'Home')
  await keyboard.type(';jk ')
  await expect(keyboard.field).toHaveValue('JazakAllahu khairan ')

  await keyboard.reload()
  await keyboard.type(';jk ')
  await expect(keyboard.field).toHaveValue('JazakAllahu khairan ')
})

test('acceptance 12: Delete all empties My Words and the suggestions, also after a reload', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await teachNewWords(keyboard)
  await openTab(page, 'My Words')
  await expect(page.getByText('Words: 3')).toBeVisible()
  await button(page, 'Delete all').tap()
  await answer(page, 'Delete all')

  async function expectForgotten() {
    await expect(page.getByText(NO_WORDS)).toBeVisible()
    await openTab(page, 'Home')
    for (const word of NEW_WORDS) expect(await suggestionsFor(keyboard, word)).not.toContain(word)
  }
  await expectForgotten()
  await keyboard.reload()
  await openTab(page, 'My Words')
  await expectForgotten()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(NEW_WORDS.join('|'), 'i'))
})

test('deleting one word, even by a double tap, takes only that word out of the suggestions', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await teachNewWords(keyboard)
  await openTab(page, 'My Words')
  await button(page, 'Delete qwolmith').dblclick()
  await expect(page.getByText('Words: 2')).toBeVisible()
  await openTab(page, 'Home')
  expect(await suggestionsFor(keyboard, 'qwolmith')).not.toContain('qwolmith')
  expect(await suggestionsFor(keyboard, 'zubrakh')).toContain('zubrakh')
})

test('My Words shows language and count, searches loosely, and keeps all on Cancel', async ({ page }) => {
  await openWithWords(page, [
    { word: 'Taraweeh', lang: 'en', count: 12 },
    { word: 'إزيكم', lang: 'ar', count: 3 },
  ])
  await openTab(page, 'My Words')
  await expect(page.getByText('English · Uses: 12')).toBeVisible()
  await page.getByRole('searchbox').fill('ازي')
  await expect(page.getByText('Arabic · Uses: 3')).toBeVisible()
  await expect(page.getByText('Taraweeh')).toBeHidden()
  await button(page, 'Clear search').tap()
  await button(page, 'Delete all').tap()
  await answer(page, 'Cancel')
  await expect(page.getByText('Words: 2')).toBeVisible()
})

test('a long list scrolls to its last word, and a search reaches words far down', async ({ page }) => {
  await openWithWords(
    page,
    Array.from({ length: 300 }, (_, index) => ({ word: `word${index}x`, lang: 'en', count: 400 - index })),
  )
  await openTab(page, 'My Words')
  await page.getByRole('searchbox').fill('word250')
  await expect(page.getByText('word250x')).toBeVisible()
  await button(page, 'Clear search').tap()
  await page.getByText('word0x').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(page.getByText('word299x')).toBeInViewport({ timeout: 500 })
  }).toPass()
})

test('without Full Access, My Words says that it cannot see the words', async ({ page }) => {
  await page.goto('/')
  await openTab(page, 'My Words')
  await expect(page.getByText(/cannot see the words.*“Forget all words”/)).toBeVisible()
  await expect(page.getByText(NO_WORDS)).toBeHidden()
})

test('Home opens on the keyboard, with the Full Access switch in sight and no dead link', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await expect(keyboard.view).toBeInViewport({ ratio: 1 })
  await expect(toggle(page, 'Full Access')).toBeInViewport()
  await expect(page.getByRole('link')).toHaveCount(process.env.EXPO_PUBLIC_DONATION_URL ? 1 : 0)
})

test('a toast covers neither the storage alert nor the keys on Home', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await openTab(page, 'Shortcuts')
  await setStorageFull(page, true)
  await button(page, /^;sa /).tap()
  await answer(page, 'Delete shortcut')
  await button(page, 'Undo').tap({ trial: true })
  const [toast, alert] = [await page.getByRole('status').boundingBox(), await page.getByRole('alert').boundingBox()]
  expect(toast.y + toast.height).toBeLessThan(alert.y)

  await openTab(page, 'Home')
  await expect(keyboard.view).toBeVisible()
  expect(await button(page, 'Undo').count()).toBe(0)
})

test('a failed save is shown until a retry works, and nothing is lost', async ({ page }) => {
  await page.goto('/')
  await openTab(page, 'Shortcuts')
  await setStorageFull(page, true)
  await addShortcut(page, ';omw', 'On my way')
  const alert = page.getByText(/Your changes are not saved yet/)
  await button(page, 'Try again').tap()
  await expect(alert).toBeVisible()

  await setStorageFull(page, false)
  await button(page, 'Try again').tap()
  await expect(alert).toBeHidden()
  await page.reload()
  await openTab(page, 'Shortcuts')
  await expect(button(page, ';omw On my way')).toBeVisible()
})
