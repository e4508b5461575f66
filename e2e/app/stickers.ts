import { expect, type Page } from '@playwright/test'

import { button, choose } from './pages'

export const words = (page: Page) => page.getByRole('textbox', { name: 'Words' })
export const save = (page: Page) => button(page, 'Save sticker').tap()
export const tiles = (page: Page) => page.getByRole('listitem')

export async function saveTyped(page: Page, text: string) {
  await choose(page, 'Type')
  await words(page).fill(text)
  await save(page)
  await expect(words(page)).toHaveValue('')
}

export async function addPhoto(page: Page, mimeType: string, buffer: Buffer) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').tap()])
  await picker.setFiles({ name: 'photo', mimeType, buffer })
}
