import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'

import { pictureFiles } from './pictureFiles'
import { MAX_PICTURE_BYTES, type Picture, THUMBNAIL_SIZE } from './types'

/** Longer sides to try. The last fits even as a PNG that does not compress at all. */
const SIDES = [1280, 960, 720, 512, 320]
const JPEG_QUALITY = 0.8
/** These may have clear parts, which a JPEG would turn black. */
const KEPT_AS_PNG = ['image/png', 'image/gif', 'image/webp']

/**
 * Lets the user choose a photo in the system's picker, which needs no permission. Null if they cancel. Only its
 * pixels are encoded anew, so its place, its time and the rest of its metadata stay behind.
 */
export async function pickPhoto(): Promise<Picture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' })
  if (!assets) return null
  const [{ uri, mimeType = '' }] = assets
  try {
    return await withImage(uri, null, (photo) => shrink(photo, KEPT_AS_PNG.includes(mimeType) ? 'png' : 'jpg'))
  } finally {
    pictureFiles.removeTemporary(uri)
  }
}

async function shrink(photo: ImageRef, extension: 'png' | 'jpg'): Promise<Picture> {
  const format = extension === 'png' ? SaveFormat.PNG : SaveFormat.JPEG
  for (const side of SIDES) {
    const bytes = await encode(photo, side, format)
    if (bytes.length > MAX_PICTURE_BYTES) continue
    return { extension, bytes, thumbnail: await encode(photo, THUMBNAIL_SIZE, format) }
  }
  throw new Error('The photo does not fit its size limit.')
}

async function encode(photo: ImageRef, longerSide: number, format: SaveFormat): Promise<Uint8Array<ArrayBuffer>> {
  const scale = Math.min(1, longerSide / Math.max(photo.width, photo.height))
  const size = { width: Math.ceil(photo.width * scale), height: Math.ceil(photo.height * scale) }
  const { uri } = await withImage(photo, size, (image) => image.saveAsync({ format, compress: JPEG_QUALITY }))
  return pictureFiles.readTemporary(uri).finally(() => pictureFiles.removeTemporary(uri))
}

/** Decoded photos are large, so each is released as soon as its work is done. */
async function withImage<Result>(
  source: string | ImageRef,
  size: { width: number; height: number } | null,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source)
  if (size) context.resize(size)
  const image = await context.renderAsync()
  return work(image).finally(() => {
    image.release()
    context.release()
  })
}
