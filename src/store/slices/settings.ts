import { createSelector } from '@reduxjs/toolkit'

import type { InterfaceLanguage, SettingValues } from '@/sharing/snapshot'
import { withValues } from '@/sharing/stamped'
import { settingsOf } from '@/sharing/views'

import type { AppThunk, RootState } from '../types'
import { createSavedSlice } from './savedSlice'

export const settingsSlice = createSavedSlice('settings')
export const personalSlice = createSavedSlice('personal')

export const selectSettings = createSelector((state: RootState) => state.settings, settingsOf)

export const selectInterfaceLanguage = (state: RootState): InterfaceLanguage =>
  state.personal.interfaceLanguage?.value ?? 'system'

export function updateSettings(patch: Partial<SettingValues>): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(settingsSlice.edited(withValues(getState().settings, patch, now())))
  }
}

export function setInterfaceLanguage(interfaceLanguage: InterfaceLanguage): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(personalSlice.edited(withValues(getState().personal, { interfaceLanguage }, now())))
  }
}
