/**
 * Takes the builds of fontkit and its packages that a phone gets, not those for Node.
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import * as fc from 'fast-check'

import { decodeGif } from '../../../../scripts/support/decodeGif'
import { hatching, readStickerFonts, scribbles } from '../../../../scripts/support/stickerSamples'
import { INKS } from '../art/art'
import { drawingArt, MAX_STROKES, PAD, strokeOf } from '../art/drawing'
import { LOOP_MS } from '../art/motion'
import { textArt } from '../lettering/textArt'
import { Typesetter } from '../lettering/Typesetter'
import { exportGif } from './exportGif'

const typesetter = new Typesetter(readStickerFonts())
const typed = (text) => textArt(text, typesetter)
const ANIMATIONS = ['pulse', 'bounce', 'writeOn'] as const
const CLEAR_AFTER_FRAME = 2

const exported = async (art, animation, ink = INKS.teal) => decodeGif((await exportGif(art, animation, ink)).bytes)

/** Each pixel that is not clear, with its colour as #RRGGBB. */
function painted({ pixels, width }) {
  const view = new DataView(pixels.buffer)
  const found = []
  for (let at = 0; at < pixels.length / 4; at++) {
    if (pixels[at * 4 + 3] === 0) continue
    const color = `#${(view.getUint32(at * 4) >>> 8).toString(16).padStart(6, '0').toUpperCase()}`
    found.push({ x: at % width, y: Math.floor(at / width), color })
  }
  return found
}

describe.each([
  ['200 long strokes', () => drawingArt(scribbles(MAX_STROKES, 300))],
  ['dense hatching', () => drawingArt(hatching())],
  ['one dot', () => drawingArt([[{ x: 5, y: 5 }]])],
  ['20 Latin letters', () => typed('WWWWWW MMMMMM @@@@@@')],
  ['20 Arabic letters with marks', () => typed('جَزَاكُمُ اللّٰهُ كُلَّ خَيْرٍ!!')],
])('%s', (_, makeArt) => {
  test.each(ANIMATIONS)('%s loops, moves and stays under 500 KB', async (animation) => {
    const { bytes, thumbnail } = await exportGif(makeArt(), animation, INKS.blue)
    const gif = decodeGif(bytes)

    expect(bytes.length).toBeLessThanOrEqual(500_000)
    expect(gif.loopsForEver).toBe(true)
    expect(gif.distinctFrames).toBeGreaterThan(1)
    expect(gif.frames.reduce((sum, { delay }) => sum + delay * 10, 0)).toBe(LOOP_MS)
    expect(gif.frames.every(({ disposal }) => disposal === CLEAR_AFTER_FRAME)).toBe(true)

    const still = decodeGif(thumbnail)
    expect([still.width, still.frames.length]).toEqual([160, 1])
    expect(painted(still.frames[0]).length).toBeGreaterThan(100)
  })
})

test.each(Object.values(INKS))('%s ink sits inside a white border, on a clear ground', async (ink) => {
  const pixels = painted((await exported(typed('Salam'), 'pulse', ink)).frames[0])
  const isPainted = new Set(pixels.map(({ x, y }) => `${x},${y}`))
  const rim = pixels.filter(({ x, y }) => !isPainted.has(`${x - 1},${y}`) || !isPainted.has(`${x},${y - 1}`))

  expect(pixels.filter(({ color }) => color === ink).length).toBeGreaterThan(3000)
  expect([...new Set(rim.map(({ color }) => color))]).toEqual(['#FFFFFF'])
})

test('a letter is filled and its hole is not', async () => {
  const [frame] = (await exported(typed('O'), 'pulse')).frames
  const row = painted(frame).filter(({ y, color }) => y === 160 && color === INKS.teal)
  expect(row.length).toBeGreaterThan(50)
  expect(row.some(({ x }) => Math.abs(x - 160) < 30)).toBe(false)
})

test.each([
  ['English from the left', () => typed('Welcome'), 'left'],
  ['Arabic from the right', () => typed('مرحبا'), 'right'],
  [
    'a stroke from where it began',
    () =>
      drawingArt([
        [
          { x: 300, y: 50 },
          { x: 20, y: 50 },
        ],
      ]),
    'right',
  ],
])('write-on opens whole, then writes %s', async (_, makeArt, side) => {
  const frames = (await exported(makeArt(), 'writeOn')).frames.map(painted)
  const writing = frames.slice(frames.findIndex(({ length }) => length === 0))
  const areas = writing.map(({ length }) => length)

  expect(writing[4].length).toBeGreaterThan(0)
  expect(writing[4].every(({ x }) => (side === 'left' ? x < 120 : x > 200))).toBe(true)
  expect(areas).toEqual([...areas].sort((a, b) => a - b))
  expect(frames[0].length).toBeGreaterThanOrEqual(Math.max(...areas))
})

test('no frame of any drawing touches the edge of the picture', async () => {
  const touch = fc.record({
    x: fc.integer({ min: -50, max: PAD.width + 50 }),
    y: fc.integer({ min: -50, max: PAD.height + 50 }),
  })
  const drawing = fc.array(fc.array(touch, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 3 })
  await fc.assert(
    fc.asyncProperty(drawing, fc.constantFrom(...ANIMATIONS), async (paths, animation) => {
      const { frames } = await exported(drawingArt(paths.map(strokeOf)), animation)
      const isInside = ({ x, y }) => Math.min(x, y) > 0 && Math.max(x, y) < 319
      expect(painted(frames[0]).length).toBeGreaterThan(0)
      expect(frames.every((frame) => painted(frame).every(isInside))).toBe(true)
    }),
    { seed: 7, numRuns: 12 },
  )
})

test('other work runs during an export', async () => {
  let turns = 0
  const heartbeat = setInterval(() => turns++)
  await exportGif(drawingArt(scribbles(MAX_STROKES, 300)), 'pulse', INKS.teal)
  clearInterval(heartbeat)
  expect(turns).toBeGreaterThan(1)
})
