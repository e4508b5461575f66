import { expect, type Page, test } from '@playwright/test'

import { addShortcut, answer, button, openTab, toggle } from './app/pages'
import { Keyboard } from './support'

const ownRows = (page: Page) => button(page, /^;my/)

async function openShortcuts(page: Page) {
  await page.goto('/')
  await openTab(page, 'Shortcuts')
}

test('two tabs keep each other’s shortcuts, deletions and settings', async ({ page, context }) => {
  const other = await context.newPage()
  await openShortcuts(page)
  await openShortcuts(other)
  await addShortcut(other, ';my1', 'First')
  await button(other, /^;sa /).tap()
  await answer(other, 'Delete shortcut')
  await expect(button(other, 'Undo')).toBeVisible()
  await openTab(other, 'Settings')
  await toggle(other, 'Autocorrect').tap()
  await other.close()
  await addShortcut(page, ';my2', 'Second')

  await openShortcuts(page)
  await expect(ownRows(page)).toHaveCount(2)
  await expect(button(page, /^;sa /)).toBeHidden()
  await openTab(page, 'Settings')
  await expect(toggle(page, 'Autocorrect')).not.toBeChecked()
})

test('two tabs keep each other’s learned words, though each reloads right after its last key', async ({
  page,
  context,
}) => {
  const [first, second] = [await Keyboard.open(page), await Keyboard.open(await context.newPage())]
  await first.type('zorbquix zorbquix ')
  await first.reload()
  await second.type('vextrulo vextrulo ')
  await second.reload()

  await second.setFullAccess(true)
  await openTab(second.page, 'My Words')
  await expect(button(second.page, /^Delete (zorbquix|vextrulo)$/i)).toHaveCount(2)
})

test('one damaged copy loses nothing; with both damaged the app says so and works on', async ({ page }) => {
  const cutShort = (...keys: string[]) =>
    page.evaluate((keys) => keys.forEach((key) => (localStorage[key] = localStorage[key].slice(0, 60))), keys)
  const alert = page.getByText(/could not be read/)
  await openShortcuts(page)
  await addShortcut(page, ';my1', 'First')
  for (const key of ['app.json', 'shared/app.json']) {
    await cutShort(key)
    await openShortcuts(page)
    await expect(ownRows(page)).toHaveCount(1)
    await expect(alert).toBeHidden()
  }

  await cutShort('app.json', 'shared/app.json')
  await openShortcuts(page)
  await expect(alert).toBeVisible()
  await addShortcut(page, ';my2', 'Second')
  await expect(alert).toBeHidden()
  await openShortcuts(page)
  await expect(ownRows(page)).toHaveText([/Second/])
})

test('with the clock set back, a later edit still wins and a new shortcut heads the list', async ({ page }) => {
  await openShortcuts(page)
  await addShortcut(page, ';my1', 'First')
  await page.clock.setSystemTime(new Date(2001, 0, 1))
  await addShortcut(page, ';my2', 'Second')
  await button(page, /^;my1/).tap()
  await page.getByRole('textbox', { name: 'Expands to' }).fill('Edited')
  await answer(page, 'Save')

  await openShortcuts(page)
  await expect(ownRows(page)).toHaveText([/Second/, /Edited/])
})
