import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { KeyboardStatus } from '@/services/phone/types'

import type { RootState } from '../types'

const initialState: KeyboardStatus = { keyboardAdded: false, fullAccess: false }

export const keyboardStatusSlice = createSlice({
  name: 'keyboardStatus',
  initialState,
  reducers: {
    found: (state, { payload }: PayloadAction<KeyboardStatus>) => void Object.assign(state, payload),
  },
})

export const selectKeyboardStatus = (state: RootState): KeyboardStatus => state.keyboardStatus
