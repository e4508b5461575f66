import { createSelector } from '@reduxjs/toolkit'

import type { Sticker } from '@/sharing/records'
import { withValues } from '@/sharing/stamped'
import { creationTime, stickersOf } from '@/sharing/views'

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

export function deleteSticker(id: string): AppThunk {
  return (dispatch, getState, { now, deletedStickers }) => {
    const sticker = selectStickers(getState()).find((other) => other.id === id)
    if (!sticker) return
    deletedStickers.push(sticker)
    dispatch(stickersSlice.edited(withValues(getState().stickers, { [id]: null }, now())))
  }
}
