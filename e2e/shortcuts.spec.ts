import { expect, type Locator, type Page, test } from '@playwright/test'

import { DEFAULT_SHORTCUTS } from '../src/engine/shortcuts/defaults'
import { addShortcut, answer, button, fillShortcut, openTab, openWithShortcuts } from './app/pages'
import { Fingers, Keyboard } from './support'

const row = (page: Page, trigger: string) => button(page, new RegExp(`^${trigger} `))

async function openShortcuts(page: Page, tab = 'Shortcuts') {
  await page.goto('/')
  await openTab(page, tab)
}

async function swipe(page: Page, target: Locator, distance: number) {
  await expect(target).toBeVisible()
  const box = await target.boundingBox()
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  const fingers = await Fingers.on(page)
  await fingers.trace([from, { ...from, x: from.x + distance }], 10)
  // The finger comes to rest, since Chromium swallows a tap that follows a flick at once.
  await page.waitForTimeout(200)
  await fingers.up()
}

test('each mistake is named under its field, and nothing is saved', async ({ page }) => {
  await openShortcuts(page)
  await button(page, 'Add').tap()
  const trigger = page.getByRole('textbox', { name: 'Trigger' })
  const expansion = page.getByRole('textbox', { name: 'Expands to' })
  await trigger.fill(';')
  await expect(trigger).toHaveAttribute('aria-invalid', 'false')
  await answer(page, 'Save')
  await expect(trigger).toHaveAccessibleDescription(/Add at least one character/)
  await expect(expansion).toHaveAccessibleDescription(/Type the text/)

  await fillShortcut(page, '؛IA', '😀'.repeat(501))
  await answer(page, 'Save')
  await expect(trigger).toHaveAccessibleDescription(/;ia.* already expands to .*إن شاء الله/)
  await expect(expansion).toHaveAccessibleDescription('Use at most 500 characters 501 / 500')
})

test('a trigger is cleaned, and an expansion of several lines is typed exactly', async ({ page }) => {
  const expansion = ' Flat 2, <b>teh</b> 🤲🏽\nشارع النور'
  const keyboard = await Keyboard.open(page)
  await openTab(page, 'Shortcuts')
  await addShortcut(page, ' \u200F؛Ad ', expansion)
  await expect(row(page, ';Ad')).toBeVisible()
  await openTab(page, 'Home')
  await keyboard.type(';ad ')
  await expect(keyboard.field).toHaveValue(`${expansion} `)
})

test('typed text is not lost without a question', async ({ page }) => {
  await openShortcuts(page)
  await button(page, 'Add').tap()
  await answer(page, 'Cancel')
  await expect(page.getByRole('dialog')).toBeHidden()

  await button(page, 'Add').tap()
  await fillShortcut(page, ';x', 'Half a thought')
  for (const leave of [() => page.keyboard.press('Escape'), () => page.touchscreen.tap(5, 5)]) {
    await leave()
    await answer(page, 'Keep editing')
    await expect(page.getByRole('textbox', { name: 'Expands to' })).toHaveValue('Half a thought')
  }
  await answer(page, 'Cancel')
  await answer(page, 'Discard')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(row(page, ';x')).toBeHidden()
})

for (const { locale, tab, remove, undo, distance } of [
  { locale: 'en', tab: 'Shortcuts', remove: 'Delete', undo: 'Undo', distance: -140 },
  { locale: 'ar', tab: 'الاختصارات', remove: 'حذف', undo: 'تراجع', distance: 140 },
]) {
  test.describe(locale, () => {
    test.use({ locale })

    test('a swipe uncovers Delete, and Undo brings the shortcut back', async ({ page }) => {
      await openShortcuts(page, tab)
      await expect(button(page, remove)).toHaveCount(0)
      await swipe(page, row(page, ';sa'), distance)
      await button(page, remove).tap()
      await expect(row(page, ';sa')).toBeHidden()
      await expect(button(page, remove)).toHaveCount(0)
      await button(page, undo).tap()
      await row(page, ';sa').tap()
      await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue(';sa')
    })

    test('long text stays in its row, a number reads from the left, and a swipe moves no other row', async ({
      page,
    }) => {
      await openWithShortcuts(page, { ';web': `https://example.org/${'a'.repeat(200)}`, ';tel': '+44 7700 900123' })
      await openTab(page, tab)
      await expect(page.getByText('+44 7700')).toHaveCSS('direction', 'ltr')
      expect(await row(page, ';web').evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0)

      const below = await row(page, ';sa').boundingBox()
      for (const trigger of [';web', ';tel']) {
        await swipe(page, row(page, trigger), distance)
        await expect(button(page, remove)).toHaveCount(1)
        await page.waitForTimeout(300)
        expect(await row(page, ';sa').boundingBox()).toEqual(below)
      }
    })
  })
}

test('Undo does not overwrite a shortcut that has taken the trigger since', async ({ page }) => {
  await openShortcuts(page)
  await row(page, ';sa').tap()
  await answer(page, 'Delete shortcut')
  await addShortcut(page, ';sa', 'Mine')
  await button(page, 'Undo').tap()
  await expect(page.getByText(/Not restored: another shortcut now uses/)).toBeVisible()
  await expect(row(page, ';sa')).toHaveText(/Mine/)
})

test('Restore defaults undoes edits and deletions, and keeps the user’s own', async ({ page }) => {
  await openShortcuts(page)
  await addShortcut(page, ';omw', 'On my way')
  await row(page, ';ia').tap()
  await fillShortcut(page, ';IA', 'God willing')
  await answer(page, 'Save')
  await row(page, ';sa').tap()
  await answer(page, 'Delete shortcut')
  await page.reload()
  await openTab(page, 'Shortcuts')
  await expect(row(page, ';IA')).toHaveText(/God willing/)
  await expect(row(page, ';sa')).toBeHidden()

  await page.getByRole('searchbox').fill('my WAY')
  await expect(row(page, ';IA')).toBeHidden()
  await button(page, 'Restore defaults').tap()
  await answer(page, 'Restore')
  await button(page, 'Clear search').tap()
  await expect(row(page, ';ia')).toHaveText(/إن شاء الله/)
  await expect(row(page, ';sa')).toBeVisible()
  await expect(row(page, ';omw')).toBeVisible()
})

test('with every shortcut deleted, the list says what to do', async ({ page }) => {
  await openShortcuts(page)
  for (const { trigger } of DEFAULT_SHORTCUTS) {
    await row(page, trigger).press('Enter')
    await button(page, 'Delete shortcut').press('Enter')
  }
  await expect(page.getByText('No shortcuts. Add one.')).toBeVisible()
  await expect(button(page, 'Restore defaults')).toBeVisible()
})
