import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { RootState, StorageErrors } from '../types'

const initialState: StorageErrors = { saveFailed: false, loadFailed: false }

export const storageErrorsSlice = createSlice({
  name: 'storageErrors',
  initialState,
  reducers: {
    found: (state, { payload }: PayloadAction<Partial<StorageErrors>>) => void Object.assign(state, payload),
  },
})

export const selectSaveFailed = (state: RootState): boolean => state.storageErrors.saveFailed
export const selectLoadFailed = (state: RootState): boolean => state.storageErrors.loadFailed
