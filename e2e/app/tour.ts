import { readFileSync } from 'node:fs'

import { expect, type Page } from '@playwright/test'

import { draw } from '../support/pictures'
import { answer, button, choose, openTab, openWithWords, setStorageFull, toggle } from './pages'

/** Visits every screen and dialog of the app, and calls `inspect` at each. */
export async function tour(page: Page, lang: string, inspect: (name: string) => Promise<void>) {
  const [common, shortcuts, words, stickers, settings, privacy, credits, home] =
    'common shortcuts words stickers settings privacy credits home'
      .split(' ')
      .map((topic) => JSON.parse(readFileSync(`src/i18n/locales/${lang}/${topic}.json`, 'utf8')))

  async function visit(name: string, heading: string) {
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible()
    await inspect(name)
  }

  await openWithWords(page, [
    { word: 'Taraweeh', lang: 'en', count: 12 },
    { word: 'شلونكم', lang: 'ar', count: 5 },
    { word: 'Abdurrahmaniyyahsupercalifragilisticexpialid', lang: 'en', count: 2 },
  ])
  await visit('home', home.title)
  await page.getByTestId('field-kind').tap()
  await expect(page.getByRole('radiogroup')).toBeVisible()
  await inspect('kinds of field')
  await page.getByTestId('field-kind').tap()

  await openTab(page, common.tabs.Shortcuts)
  await button(page, shortcuts.add).tap()
  await page.getByRole('textbox', { name: shortcuts.form.trigger }).fill(';ia')
  await page.getByRole('textbox', { name: shortcuts.form.expansion }).fill('On my way')
  await visit('new shortcut', shortcuts.form.newTitle)
  await answer(page, common.cancel)
  await visit('discard', shortcuts.discard.title)
  await answer(page, shortcuts.discard.keep)
  await page.getByRole('textbox', { name: shortcuts.form.trigger }).fill(';omw')
  await answer(page, common.save)
  await expect(page.getByRole('dialog')).toBeHidden()
  await visit('shortcuts', common.tabs.Shortcuts)
  await button(page, /^;omw/).tap()
  await visit('edit shortcut', shortcuts.form.editTitle)
  await answer(page, shortcuts.form.delete)
  await page.getByRole('searchbox').fill('zzz')
  await visit('no match, with undo', common.tabs.Shortcuts)
  await button(page, common.undo).tap()
  await button(page, shortcuts.restore.action).tap()
  await visit('restore', shortcuts.restore.title)
  await answer(page, common.cancel)

  await openTab(page, common.tabs.Words)
  await visit('words', common.tabs.Words)
  await button(page, words.deleteAll.action).tap()
  await visit('delete all', words.deleteAll.title)
  await answer(page, words.deleteAll.action)
  await expect(page.getByText(words.empty)).toBeVisible()
  await inspect('no words')
  await openTab(page, common.tabs.Home)
  await toggle(page, home.fullAccess.switch).tap()
  await openTab(page, common.tabs.Words)
  await visit('words without Full Access', common.tabs.Words)

  await openTab(page, common.tabs.Stickers)
  await visit('no stickers', common.tabs.Stickers)
  await draw(page, [[0.4, 0.2]], [[0.6, 0.3]])
  await inspect('drawing')
  await button(page, stickers.save).tap()
  await page.getByRole('listitem').getByRole('button').tap()
  await visit('delete sticker', stickers.deleteTitle)
  await answer(page, common.cancel)
  await choose(page, stickers.ways.typed)
  await page.getByRole('textbox', { name: stickers.words }).fill('🎉')
  await expect(page.getByRole('alert')).toBeVisible()
  await inspect('refused words, with a saved sticker')

  await openTab(page, common.tabs.Settings)
  await visit('settings', common.tabs.Settings)
  for (const [name, { title }] of Object.entries({
    phrases: settings.phrases,
    translation: settings.translation,
    privacy,
    credits,
  })) {
    await button(page, new RegExp(`^${title}`)).tap()
    await visit(name, title)
    await button(page, common.back).tap()
  }
  await button(page, settings.reset.action).tap()
  await visit('reset', settings.reset.title)
  await answer(page, common.cancel)
  await toggle(page, settings.ai.title).tap()
  await visit('AI disclosure', settings.ai.disclosureTitle)
  await setStorageFull(page, true)
  await answer(page, settings.ai.turnOn)
  await expect(page.getByText(common.saveFailed)).toBeVisible()
  await inspect('failed save')
}
