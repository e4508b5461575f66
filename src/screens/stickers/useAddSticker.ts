import { showToast } from '@/components/Toasts'
import { type StickerSource, storePicture } from '@/services/stickers/storePicture'
import type { Picture } from '@/services/stickers/types'
import { addSticker, saveChanges, useAppDispatch } from '@/store'

/** Rejects if the picture cannot be written. If only its record cannot, the app's storage alert offers a retry. */
export function useAddSticker() {
  const dispatch = useAppDispatch()
  return async (picture: Picture, source: StickerSource, confirmation: string): Promise<void> => {
    dispatch(addSticker(await storePicture(picture, source)))
    if (await dispatch(saveChanges())) showToast(confirmation)
  }
}
