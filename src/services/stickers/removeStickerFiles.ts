import type { Sticker } from '@/sharing/records'

import { pictureFiles } from './pictureFiles'

export async function removeStickerFiles(sticker: Pick<Sticker, 'filePath' | 'thumbnailPath'>): Promise<void> {
  await Promise.all([sticker.filePath, sticker.thumbnailPath].map(pictureFiles.remove))
}
