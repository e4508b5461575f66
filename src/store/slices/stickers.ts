import { createSelector } from '@reduxjs/toolkit'

import type { Sticker } from '@/sharing/records'
import { withValues } from '@/sharing/stamped'
import { creationTime, stickersOf } from '@/sharing/views'

import { saveChanges } from '../sync'
import type { AppThunk, RootState } from '../types'
import { createSavedSlice } from './savedSlice'

export const stickersSlice = createSavedSlice('stickers')

export const selectStickers = createSelector((state: RootState) => state.stickers, stickersOf)

/** Takes a sticker whose pictures are already in the shared container. */
export function addSticker({ id, ...sticker }: Omit<Sticker, 'createdAt'>): AppThunk {
  return (dispatch, getState, { now }) => {
    const createdAt = creationTime(selectStickers(getState()), now())
    dispatch(stickersSlice.edited(withValues(getState().stickers, { [id]: { ...sticker, createdAt } }, now())))
  }
}

/** The pictures go only once the deletion is saved, so that no record is ever left without them. */
export function deleteSticker(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now, removeStickerFiles }) => {
    const sticker = selectStickers(getState()).find((other) => other.id === id)
    if (!sticker) return
    dispatch(stickersSlice.edited(withValues(getState().stickers, { [id]: null }, now())))
    // A picture that cannot be removed only wastes space: nothing refers to it any more.
    if (await dispatch(saveChanges())) await removeStickerFiles(sticker).catch(() => undefined)
  }
}
