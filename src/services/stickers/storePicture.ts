import uuid from 'react-native-uuid'

import type { Sticker } from '@/sharing/records'

import { pictureFiles } from './pictureFiles'
import { removeStickerFiles } from './removeStickerFiles'
import type { Picture } from './types'

/** What a sticker was made from. */
export type StickerSource = Pick<Sticker, 'kind' | 'text' | 'strokes' | 'animation' | 'color'>

/** Writes a picture's two files and returns the record that names them. A failure leaves neither behind. */
export async function storePicture(
  { extension, bytes, thumbnail }: Picture,
  source: StickerSource,
): Promise<Omit<Sticker, 'createdAt'>> {
  const id = uuid.v4()
  const files = { filePath: `sticker-${id}.${extension}`, thumbnailPath: `sticker-${id}-small.${extension}` }
  try {
    await pictureFiles.write(files.filePath, bytes)
    await pictureFiles.write(files.thumbnailPath, thumbnail)
  } catch (error) {
    await removeStickerFiles(files)
    throw error
  }
  return { id, ...source, ...files }
}
