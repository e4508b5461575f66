import { GIFEncoder } from 'gifenc'

import type { StickerAnimation } from '@/sharing/records'

import { type Art, BORDER, STICKER_SIZE } from '../art/art'
import { AT_REST, LOOP_MS, poseAt } from '../art/motion'
import { MAX_PICTURE_BYTES, type Picture, THUMBNAIL_SIZE } from '../types'
import { BORDER_LEVEL, INK_LEVEL, Sheet } from './Sheet'

const FRAME_COUNT = 24
/** From the border's white to the ink, to smooth the edges. With the clear entry, a pixel takes three bits. */
const SHADE_COUNT = 7
const SLICE_MS = 24

/** Work that yields wherever it may be paused. */
type Pausable<Result> = Generator<void, Result, void>

/** A looping GIF with a clear background, and its still thumbnail. `ink` is written as #RRGGBB. */
export async function exportGif(art: Art, animation: StickerAnimation, ink: string): Promise<Picture> {
  const picture = await inSlices(render(art, animation, shadesOf(ink)))
  if (picture.bytes.length > MAX_PICTURE_BYTES) throw new Error('The sticker is too detailed for its size limit.')
  return picture
}

/** Lets the screen draw and answer between slices of the work. */
async function inSlices<Result>(work: Pausable<Result>): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve))
    const deadline = performance.now() + SLICE_MS
    do {
      const step = work.next()
      if (step.done) return step.value
    } while (performance.now() < deadline)
  }
}

function shadesOf(ink: string): number[][] {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16)
  return Array.from({ length: SHADE_COUNT }, (_, shade) => {
    const share = shade / (SHADE_COUNT - 1)
    return [1, 3, 5].map((at) => Math.round(channel(BORDER.color, at) * (1 - share) + channel(ink, at) * share))
  })
}

function* render({ parts, penWidth }: Art, animation: StickerAnimation, shades: number[][]): Pausable<Picture> {
  const indexOfLevel = Uint8Array.from({ length: INK_LEVEL + 1 }, (_, level) => {
    const inkShare = Math.max(0, level - BORDER_LEVEL) / (INK_LEVEL - BORDER_LEVEL)
    return level < BORDER_LEVEL / 2 ? 0 : 1 + Math.round(inkShare * (shades.length - 1))
  })
  const poses = Array.from({ length: FRAME_COUNT }, (_, index) => poseAt(animation, index / FRAME_COUNT))
  const sheet = new Sheet()
  const frames: Uint8Array[] = []

  // Each part is painted once, and each frame is taken when the parts that it shows are there.
  for (let painted = 0; painted <= parts.length; painted++) {
    for (const [index, pose] of poses.entries()) {
      if (pose.partsShown !== painted) continue
      frames[index] = sheet.frame(pose, STICKER_SIZE, indexOfLevel)
      yield
    }
    if (painted === parts.length) break
    sheet.fill(parts[painted].areas)
    for (const line of parts[painted].lines) {
      for (let index = 1; index < line.length; index++) {
        sheet.stroke(line[index - 1], line[index], penWidth)
        yield
      }
    }
  }

  // The clear entry is white too, for viewers that ignore transparency.
  const palette = [shades[0], ...shades]
  const bytes = yield* encode(frames, STICKER_SIZE, palette)
  const thumbnail = yield* encode([sheet.frame(AT_REST, THUMBNAIL_SIZE, indexOfLevel)], THUMBNAIL_SIZE, palette)
  return { extension: 'gif', bytes, thumbnail }
}

function* encode(frames: Uint8Array[], size: number, palette: number[][]): Pausable<Uint8Array<ArrayBuffer>> {
  const encoder = GIFEncoder()
  const options = {
    colorDepth: Math.ceil(Math.log2(palette.length)),
    transparent: true,
    delay: LOOP_MS / FRAME_COUNT,
    repeat: frames.length > 1 ? 0 : -1,
  }
  for (const [index, frame] of frames.entries()) {
    encoder.writeFrame(frame, size, size, index === 0 ? { ...options, palette } : options)
    yield
  }
  encoder.finish()
  return encoder.bytes()
}
