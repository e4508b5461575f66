import { expect, type Page } from '@playwright/test'

import { Fingers } from './Fingers'

/** The files in the browser's stand-in for the shared container, by name. */
export async function storedPictures(page: Page): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async () => {
    const result = (request: IDBRequest) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const store = (await result(indexedDB.open('pictures'))).transaction('files').objectStore('files')
    const [names, blobs] = await Promise.all([result(store.getAllKeys()), result(store.getAll())])
    return Promise.all(names.map(async (name, at) => [name, new Uint8Array(await blobs[at].arrayBuffer())]))
  })
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes)]))
}

/** The one sticker that has been saved, without its thumbnail. */
export async function onlyPicture(page: Page): Promise<Buffer> {
  await expect(page.getByRole('listitem')).toHaveCount(1)
  const files = Object.entries(await storedPictures(page))
  expect(files).toHaveLength(2)
  return files.find(([name]) => !name.includes('-small'))[1]
}

/** Draws strokes on the pad. Each is a list of [x, y], as shares of the pad's width and height. */
export async function draw(page: Page, ...strokes: number[][][]): Promise<void> {
  const pad = await page.getByRole('img', { name: /^(Drawing area|مساحة الرسم)$/ }).boundingBox()
  const fingers = await Fingers.on(page)
  for (const stroke of strokes) {
    await fingers.trace(stroke.map(([x, y]) => ({ x: pad.x + x * pad.width, y: pad.y + y * pad.height })))
    // Chromium takes a lift in mid-movement for a fling, and spends the next tap on stopping it.
    if (stroke.length > 1) await page.waitForTimeout(150)
    await fingers.up()
  }
}

/** A grainy picture, which compresses badly. Its left half is clear in a PNG. */
export async function grainyPicture(page: Page, width: number, height: number, type: string): Promise<Buffer> {
  const bytes = await page.evaluate(
    async ({ width, height, type }) => {
      const grain = new ImageData(width, height)
      for (let at = 0, seed = 1; at < grain.data.length; at++) {
        seed = (seed * 48271) % 0x7fffffff
        const isOpaque = type !== 'image/png' || (at >> 2) % width >= width / 2
        grain.data[at] = at % 4 < 3 ? seed % 256 : isOpaque ? 255 : 0
      }
      const canvas = new OffscreenCanvas(width, height)
      canvas.getContext('2d').putImageData(grain, 0, 0)
      return new Uint8Array(await (await canvas.convertToBlob({ type })).arrayBuffer())
    },
    { width, height, type },
  )
  return Buffer.from(bytes)
}

/** Adds EXIF data to a JPEG: a description, and that the camera was held upright (orientation 6). */
export function withExif(jpeg: Buffer, description: string): Buffer {
  const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0')
  const text = Buffer.from(`${description}\0`)
  const tags = `010e0002${hex(text.length, 8)}00000026` + '011200030000000100060000'
  const exif = Buffer.concat([Buffer.from('Exif\0\0MM'), Buffer.from(`002a000000080002${tags}00000000`, 'hex'), text])
  return Buffer.concat([Buffer.from(`ffd8ffe1${hex(exif.length + 2, 4)}`, 'hex'), exif, jpeg.subarray(2)])
}
