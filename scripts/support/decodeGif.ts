import { GifReader } from 'omggif'

/** Reads a GIF with a decoder that shares nothing with our encoder. Frames are RGBA. */
export function decodeGif(bytes: Uint8Array) {
  const reader = new GifReader(bytes)
  const { width, height } = reader
  const frames = Array.from({ length: reader.numFrames() }, (_, index) => {
    const pixels = new Uint8Array(width * height * 4)
    reader.decodeAndBlitFrameRGBA(index, pixels)
    return { pixels, ...reader.frameInfo(index) }
  })
  const distinctFrames = new Set(frames.map(({ pixels }) => Buffer.from(pixels).toString('latin1'))).size
  return { width, height, frames, distinctFrames, loopsForEver: reader.loopCount() === 0 }
}
