import { expect, type Page, test } from '@playwright/test'

import { TANZIL_NOTICE, TRANSLATIONS } from '../src/content/quran/translations'
import { addShortcut, answer, button, openTab, toggle } from './app/pages'
import { Keyboard } from './support'

const SWITCHES = ['Autocorrect', 'Capitalise Islamic terms', 'Swipe typing', 'Key vibration', 'Phrase row']
const CHOICES = {
  'Hijri day adjustment': '−2',
  'Default keyboard language': 'العربية',
  'Digits on the Arabic layout': '123',
}

const choice = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name })

async function openSettings(page: Page) {
  await page.goto('/')
  await openTab(page, 'Settings')
}

test('every setting survives a reload, and Reset all puts each back', async ({ page }) => {
  async function expectChanged(isChanged: boolean) {
    for (const name of SWITCHES) await expect(toggle(page, name)).toBeChecked({ checked: !isChanged })
    for (const [group, name] of Object.entries(CHOICES)) {
      await expect(choice(page, group, name)).toBeChecked({ checked: isChanged })
    }
    await expect(button(page, /^Quran translation/)).toContainText(isChanged ? 'Hamidullah' : 'Saheeh')
    await openTab(page, 'Shortcuts')
    await expect(button(page, /^;ia /)).toBeVisible()
    await expect(button(page, /^;omw/)).toHaveCount(isChanged ? 1 : 0)
    await openTab(page, 'Settings')
  }

  await openSettings(page)
  for (const name of SWITCHES) await toggle(page, name).tap()
  for (const [group, name] of Object.entries(CHOICES)) await choice(page, group, name).tap()
  await button(page, /^Quran translation/).tap()
  await choice(page, 'Quran translation', 'Français').tap()
  await openTab(page, 'Shortcuts')
  await addShortcut(page, ';omw', 'On my way')
  await openSettings(page)
  await expectChanged(true)

  await button(page, 'Reset all').tap()
  await answer(page, 'Reset all')
  await expectChanged(false)
})

test('a switch and the phrase list change the keyboard', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await openTab(page, 'Settings')
  await toggle(page, 'Autocorrect').tap()
  await button(page, /^Edit phrases/).tap()
  await page.getByRole('checkbox', { name: /Assalamu alaikum$/ }).tap()
  await button(page, 'Move Alhamdulillah up').tap()
  await button(page, 'Back').tap()
  await expect(page.getByText('18 of 19 shown')).toBeVisible()

  await openTab(page, 'Home')
  await expect(keyboard.view).toContainText(/(Alhamdulillah|الحمد لله)\s*(InshaAllah|إن شاء الله)/)
  await expect(keyboard.view).not.toContainText(/Assalamu alaikum|السلام عليكم/)
  await keyboard.type('teh ')
  await expect(keyboard.field).toHaveValue('teh ')
})

test('a moved phrase keeps the focus, so that it can be moved again', async ({ page }) => {
  await openSettings(page)
  await button(page, /^Edit phrases/).tap()
  for (const way of ['down', 'up']) {
    const arrow = button(page, `Move Alhamdulillah ${way}`)
    await arrow.press('Enter')
    await expect(arrow).toBeFocused()
  }
})

test('the AI check turns on only after its disclosure is accepted', async ({ page }) => {
  await openSettings(page)
  const ai = toggle(page, 'AI check')
  await expect(page.getByText('20 of 20 checks left today')).toBeVisible()
  await ai.tap()
  await expect(page.getByRole('dialog')).toContainText(/outside AI provider.*does not train on it.*within 30 days/)
  await answer(page, 'Keep off')
  await expect(ai).not.toBeChecked()

  await ai.tap()
  await answer(page, 'Turn on')
  await expect(page.getByText('It runs only with Full Access, which is off.')).toBeVisible()
  await button(page, 'What leaves this device').tap()
  await expect(page.getByText('Only a message that you check')).toBeVisible()
  await ai.tap()
  await expect(page.getByText('Nothing you type')).toBeVisible()
  await button(page, 'Back').tap()
  await expect(ai).not.toBeChecked()
})

test('the Hijri preview follows the adjustment, and midnight', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 1, 7, 23, 30) })
  await openSettings(page)
  await choice(page, 'Hijri day adjustment', '+1').tap()
  await expect(page.getByText(/Today is 1 Ramadan 1448/)).toBeVisible()
  await page.clock.fastForward('31:00')
  await expect(page.getByText(/Today is 2 Ramadan 1448/)).toBeVisible()
})

test('choosing Arabic mirrors the app at once, and lasts until Reset all', async ({ page }) => {
  const leftOf = async (name: string) => (await page.getByRole('tab', { name }).boundingBox()).x
  await openSettings(page)
  expect(await leftOf('Home')).toBeLessThan(await leftOf('Settings'))
  await choice(page, 'App language', 'العربية').tap()
  expect(await leftOf('الرئيسية')).toBeGreaterThan(await leftOf('الإعدادات'))
  await page.reload()
  expect(await leftOf('الرئيسية')).toBeGreaterThan(await leftOf('الإعدادات'))

  await openTab(page, 'الإعدادات')
  await button(page, 'إعادة ضبط الكل').tap()
  await answer(page, 'إعادة ضبط الكل')
  await expect(page.getByRole('status')).toHaveText('Reset to defaults')
})

test('the credits carry Tanzil’s notice and links, and name each translator', async ({ page }) => {
  await openSettings(page)
  await button(page, 'Credits and licences').tap()
  const credits = page.getByRole('main')
  await expect(credits).toContainText(TANZIL_NOTICE)
  for (const { translator } of TRANSLATIONS) await expect(credits).toContainText(translator)
  await expect(page.getByRole('link', { name: /tanzil\.net/ })).toHaveCount(2)
})
