import type { Page } from '@playwright/test'

import type { LearnedWord } from '../../src/engine/learning/types'
import { fileOf } from '../../src/sharing/files'
import { encode } from '../../src/sharing/format'
import { NOTHING_LEARNED } from '../../src/sharing/learned'

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })
export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true })
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).tap()
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap()
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).tap()

export async function fillShortcut(page: Page, trigger: string, expansion: string) {
  await page.getByRole('textbox', { name: 'Trigger' }).fill(trigger)
  await page.getByRole('textbox', { name: 'Expands to' }).fill(expansion)
}

export async function addShortcut(page: Page, trigger: string, expansion: string) {
  await button(page, 'Add').tap()
  await fillShortcut(page, trigger, expansion)
  await answer(page, 'Save')
}

async function openWithStorage(page: Page, rows: Record<string, string>) {
  await page.addInitScript((rows) => void Object.assign(localStorage, rows), rows)
  await page.goto('/')
}

/** Starts the app with Full Access, and with words that the system keyboard has already learned. */
export function openWithWords(page: Page, words: Omit<LearnedWord, 'lastUsed'>[]) {
  const file = encode({ learned: { ...NOTHING_LEARNED, words: words.map((word) => ({ ...word, lastUsed: 1 })) } })
  return openWithStorage(page, { 'browser/fullAccess': 'true', [`shared/${fileOf('keyboard')}`]: file })
}

/** Starts the app with the user's own shortcuts, given by trigger. */
export function openWithShortcuts(page: Page, expansions: Record<string, string>) {
  const stored = Object.entries(expansions).map(([trigger, expansion]) => [
    trigger,
    { at: 1, value: { trigger, expansion, isDefault: false, createdAt: 1 } },
  ])
  return openWithStorage(page, { [fileOf('app')]: encode({ shortcuts: Object.fromEntries(stored) }) })
}

/** Makes every write to the browser's storage fail, as on a full disk, or work again. */
export function setStorageFull(page: Page, isFull: boolean) {
  return page.evaluate((isFull) => {
    const storage = Storage.prototype
    storage.realSetItem ??= storage.setItem
    storage.setItem = isFull
      ? () => {
          throw new DOMException('Full', 'QuotaExceededError')
        }
      : storage.realSetItem
  }, isFull)
}
