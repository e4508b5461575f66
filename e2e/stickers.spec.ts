import { readFileSync } from 'node:fs'

import { expect, type Page, type Route, test } from '@playwright/test'
import { PNG } from 'pngjs'

import { decodeGif } from '../scripts/support/decodeGif'
import { answer, button, choose, openTab } from './app/pages'
import { addPhoto, save, saveTyped, tiles, words } from './app/stickers'
import { Keyboard } from './support'
import { axeFaults } from './support/axe'
import { draw, grainyPicture, onlyPicture, storedPictures, withExif } from './support/pictures'

const TICK = [
  [0.2, 0.5],
  [0.4, 0.9],
  [0.8, 0.1],
]

async function openStickers(page: Page) {
  await page.goto('/')
  await openTab(page, 'Stickers')
}

const shownSize = (page: Page) =>
  tiles(page)
    .locator('img')
    .evaluate((img) => [img.naturalWidth, img.naturalHeight])

test.describe('in the app', () => {
  test.beforeEach(({ page }) => openStickers(page))

  test('a drawing becomes a looping GIF that outlives a reload, until it is deleted', async ({ page }) => {
    await expect(page.getByText('No stickers yet.')).toBeVisible()
    await draw(page, TICK, [[0.9, 0.9]])
    await expect(page.getByText('Strokes: 2 of 200')).toBeVisible()
    await choose(page, 'Red')
    await choose(page, 'Bounce')
    await button(page, 'Save sticker').dblclick()

    const gif = decodeGif(await onlyPicture(page))
    expect(gif.loopsForEver).toBe(true)
    expect(gif.distinctFrames).toBeGreaterThan(4)
    expect(Buffer.from(gif.frames[0].pixels).includes(Buffer.from('C62839FF', 'hex'))).toBe(true)
    await expect(page.getByText('Strokes: 0 of 200')).toBeVisible()

    await openStickers(page)
    await expect.poll(() => shownSize(page)).toEqual([320, 320])
    await button(page, /^Delete/).tap()
    await answer(page, 'Cancel')
    await expect(tiles(page)).toHaveCount(1)
    await button(page, /^Delete/).tap()
    await answer(page, 'Delete')
    await expect(page.getByText('No stickers yet.')).toBeVisible()
    await expect.poll(() => storedPictures(page)).toEqual({})
  })

  test('drawing does not scroll the page, and can be undone and cleared', async ({ page }) => {
    const title = page.getByRole('heading', { name: 'Stickers', exact: true })
    const before = await title.boundingBox()
    await draw(
      page,
      [
        [0.5, 0.95],
        [0.5, -0.4],
      ],
      TICK,
      TICK,
    )
    expect(await title.boundingBox()).toEqual(before)

    await button(page, 'Undo the last stroke').tap()
    await expect(page.getByText('Strokes: 2 of 200')).toBeVisible()
    await button(page, 'Clear the drawing').tap()
    await expect(page.getByText('Strokes: 0 of 200')).toBeVisible()
    await button(page, 'Undo').tap()
    await expect(page.getByText('Strokes: 2 of 200')).toBeVisible()
  })

  test('the pad takes 200 strokes and no more', async ({ page }) => {
    await draw(
      page,
      ...Array.from({ length: 203 }, (_, dot) => [[0.05 + (dot % 20) / 22, 0.08 + Math.floor(dot / 20) / 12]]),
    )
    await expect(page.getByText('A drawing holds 200 strokes. Undo one to draw more.')).toBeVisible()
    await button(page, 'Undo the last stroke').tap()
    await expect(page.getByText('Strokes: 199 of 200')).toBeVisible()
  })

  test('typed Arabic is previewed in motion and saved', async ({ page }) => {
    await choose(page, 'Type')
    await words(page).fill('بارَكَ اللّٰهُ فيك')
    const preview = page.getByRole('img', { name: 'Preview' })
    for (const animation of ['Pulse', 'Bounce', 'Write-on']) {
      await choose(page, animation)
      const looks = new Set()
      await expect.poll(async () => looks.add(await preview.innerHTML()).size, { intervals: [50] }).toBeGreaterThan(5)
    }
    await save(page)
    expect(decodeGif(await onlyPicture(page)).distinctFrames).toBeGreaterThan(10)
    await expect(page.getByRole('img', { name: 'بارَكَ اللّٰهُ فيك' })).toBeVisible()
  })

  test('text that cannot be a sticker is told why', async ({ page }) => {
    await choose(page, 'Type')
    for (const [text, message] of [
      ['  ', 'Type a word first.'],
      ['a'.repeat(21), 'Use 20 characters or fewer.'],
      ['Eid 🎉', /A sticker cannot show .🎉./u],
    ]) {
      await words(page).fill(text)
      await save(page)
      await expect(page.getByText(message)).toBeVisible()
    }
    await expect(tiles(page)).toHaveCount(0)
  })

  test('text typed before the fonts arrive is checked, and its error follows the language', async ({ page }) => {
    const font = new Promise<Route>((resolve) => void page.route(/Inter_600/, resolve))
    await choose(page, 'Type')
    await words(page).fill('🎉')
    await (await font).continue()
    await expect(page.getByRole('alert')).toContainText('A sticker cannot show')

    await openTab(page, 'Settings')
    await page.getByRole('radiogroup', { name: 'App language' }).getByText('العربية').tap()
    await openTab(page, 'الملصقات')
    await expect(page.getByRole('alert')).toContainText('لا يمكن عرض')
  })

  test('on a small screen, Save brings what is missing into sight', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    for (const [way, message] of Object.entries({ Draw: 'Draw something first.', Type: 'Type a word first.' })) {
      await choose(page, way)
      await page.getByText('Save one above').scrollIntoViewIfNeeded()
      await save(page)
      await expect(page.getByRole('alert')).toHaveText(message)
      await expect(page.getByRole('alert')).toBeInViewport()
    }
  })

  test('a failed save is shown, and the drawing is kept for another try', async ({ page }) => {
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype
      IDBObjectStore.prototype.put = () => {
        IDBObjectStore.prototype.put = put
        throw new DOMException('Full', 'QuotaExceededError')
      }
    })
    await draw(page, TICK)
    await save(page)
    await expect(page.getByRole('alert')).toContainText('save the sticker')
    await save(page)
    await expect(tiles(page)).toHaveCount(1)
  })

  test('a photo is turned upright, shrunk to 500 KB and stripped of its metadata', async ({ page }) => {
    const photo = withExif(await grainyPicture(page, 1600, 1200, 'image/jpeg'), 'Taken at 12 Secret Street')
    expect(photo.length).toBeGreaterThan(1_000_000)
    await addPhoto(page, 'image/jpeg', photo)

    const stored = await onlyPicture(page)
    expect(stored.length).toBeLessThanOrEqual(500_000)
    for (const file of Object.values(await storedPictures(page)))
      expect(file.toString('latin1')).not.toMatch(/Exif|Secret/)
    await expect.poll(() => shownSize(page).then(([width, height]) => width / height)).toBe(3 / 4)
  })

  test('a PNG keeps its clear parts, and a broken file is refused', async ({ page }) => {
    await addPhoto(page, 'image/png', Buffer.from('not a picture'))
    await expect(page.getByRole('alert')).toContainText('read that photo')

    await addPhoto(page, 'image/png', await grainyPicture(page, 900, 900, 'image/png'))
    const stored = await onlyPicture(page)
    const { data } = PNG.sync.read(stored)
    expect(stored.length).toBeLessThanOrEqual(500_000)
    expect([data[3], data.at(-1)]).toEqual([0, 255])
  })

  test('"Reset all" removes the files', async ({ page }) => {
    await saveTyped(page, 'Salam')
    await onlyPicture(page)
    await openTab(page, 'Settings')
    await button(page, 'Reset all').tap()
    await answer(page, 'Reset all')
    await expect.poll(() => storedPictures(page)).toEqual({})
  })
})

test.describe('in the keyboard', () => {
  async function openWithSticker(page: Page) {
    const keyboard = await Keyboard.open(page, { fullAccess: true })
    await openTab(page, 'Stickers')
    await saveTyped(page, 'Eid Mubarak')
    const gif = await onlyPicture(page)
    await openTab(page, 'Home')
    await keyboard.tap('pictures')
    return { keyboard, gif, sticker: button(keyboard.view, 'Eid Mubarak') }
  }

  test('a tap copies the sticker with its animation, and only Full Access shows it', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    const { keyboard, gif, sticker } = await openWithSticker(page)
    await sticker.tap()
    await expect(keyboard.view.getByText('Copied – paste in chat')).toBeVisible()
    const { types, html } = await page.evaluate(async () => {
      const [item] = await navigator.clipboard.read()
      return { types: item.types, html: await (await item.getType('text/html')).text() }
    })
    expect(types).toContain('image/png')
    expect(html).toContain(`data:image/gif;base64,${gif.toString('base64')}`)
    await expect(keyboard.field).toHaveValue('')

    await keyboard.setFullAccess(false)
    await expect(button(keyboard.view, '😀')).toBeVisible()
    await expect(sticker).toBeHidden()
    await expect(keyboard.view.getByRole('tab', { name: 'Stickers' })).toBeHidden()
  })

  test('a refused copy says so', async ({ page }) => {
    const { keyboard, sticker } = await openWithSticker(page)
    await page.evaluate(() => void (navigator.clipboard.write = () => Promise.reject(new Error('Not allowed'))))
    await sticker.tap()
    await expect(keyboard.view.getByRole('status')).toContainText('copy the sticker')
  })

  test('emoji go in by category, and come back as recents unless the field is private', async ({ page }) => {
    const keyboard = await Keyboard.open(page)
    const emoji = keyboard.view.getByRole('button', { name: /^\p{Extended_Pictographic}/u })
    await keyboard.tap('pictures')
    await button(keyboard.view, '😂').tap()
    await openTab(page, 'Animals and nature')
    await button(keyboard.view, '🐶').tap()
    await expect(keyboard.field).toHaveValue('😂🐶')
    await page.getByTestId('panel-backspace').tap()
    await expect(keyboard.field).toHaveValue('😂')
    await openTab(page, 'People')
    await expect(emoji.first()).toHaveText('👋')
    expect(await emoji.count()).toBeLessThan(120)
    await page.getByTestId('panel-back').tap()

    await keyboard.chooseField('private')
    await keyboard.tap('pictures')
    await openTab(page, 'Smileys')
    await button(keyboard.view, '😀').tap()
    await expect(keyboard.field).toHaveValue(/😀$/u)
    await openTab(page, 'Recent')
    await expect(emoji).toHaveText(['🐶', '😂'])

    // Leaving Home saves what the keyboard holds.
    await openTab(page, 'Settings')
    await keyboard.reload()
    await keyboard.tap('pictures')
    await expect(emoji).toHaveText(['🐶', '😂'])
  })
})

for (const [locale, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme })

    test('the panel passes axe, with and without a sticker', async ({ page }) => {
      const [{ tabs }, text] = ['common', 'stickers'].map((topic) =>
        JSON.parse(readFileSync(`src/i18n/locales/${locale}/${topic}.json`, 'utf8')),
      )
      const audit = async () => expect.soft(await axeFaults(page)).toEqual([])
      const keyboard = await Keyboard.open(page, { fullAccess: true })
      await keyboard.tap('pictures')
      await audit()
      await page.getByTestId('panel-back').tap()

      await openTab(page, tabs.Stickers)
      await draw(page, TICK)
      await button(page, text.save).tap()
      await onlyPicture(page)

      await openTab(page, tabs.Home)
      await keyboard.tap('pictures')
      await expect(button(keyboard.view, /^(Drawn sticker|ملصق مرسوم)$/)).toBeVisible()
      await audit()
    })
  })
}
