import { createSelector } from '@reduxjs/toolkit'

import { type TextShortcut, triggerKey } from '@/engine/shortcuts/triggers'
import type { Shortcut } from '@/sharing/records'
import { withValues } from '@/sharing/stamped'
import { BUILT_IN_SHORTCUTS, creationTime, shortcutsOf } from '@/sharing/views'

import type { AppThunk, RootState } from '../types'
import { createSavedSlice } from './savedSlice'

export const shortcutsSlice = createSavedSlice('shortcuts')

export const selectShortcuts = createSelector((state: RootState) => state.shortcuts, shortcutsOf)

function storeShortcuts(byId: Record<string, Omit<Shortcut, 'id'> | null>): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(shortcutsSlice.edited(withValues(getState().shortcuts, byId, now())))
  }
}

/** Saves an edit, or brings back a deleted shortcut. Returns false, and changes nothing, if another has its trigger. */
export function putShortcut({ id, ...shortcut }: Shortcut): AppThunk<boolean> {
  return (dispatch, getState) => {
    const key = triggerKey(shortcut.trigger)
    if (selectShortcuts(getState()).some((other) => other.id !== id && triggerKey(other.trigger) === key)) return false
    dispatch(storeShortcuts({ [id]: shortcut }))
    return true
  }
}

export function addShortcut({ trigger, expansion }: TextShortcut): AppThunk<boolean> {
  return (dispatch, getState, { now, newId }) => {
    const createdAt = creationTime(selectShortcuts(getState()), now())
    return dispatch(putShortcut({ id: newId(), trigger, expansion, isDefault: false, createdAt }))
  }
}

export function deleteShortcut(id: string): AppThunk {
  return storeShortcuts({ [id]: null })
}

/** Brings back each built-in shortcut as it first was, unless one of the user's own has taken its trigger. */
export function restoreDefaultShortcuts(): AppThunk {
  return (dispatch, getState) => {
    const own = selectShortcuts(getState()).filter(({ isDefault }) => !isDefault)
    const taken = new Set(own.map(({ trigger }) => triggerKey(trigger)))
    const restored = BUILT_IN_SHORTCUTS.filter(({ id }) => id in getState().shortcuts).map(
      ({ id, ...shortcut }) => [id, taken.has(triggerKey(shortcut.trigger)) ? null : shortcut] as const,
    )
    dispatch(storeShortcuts(Object.fromEntries(restored)))
  }
}

export function resetShortcuts(): AppThunk {
  return (dispatch, getState) => {
    const own = Object.entries(getState().shortcuts).filter(([, entry]) => entry?.value?.isDefault === false)
    dispatch(storeShortcuts(Object.fromEntries(own.map(([id]) => [id, null]))))
    dispatch(restoreDefaultShortcuts())
  }
}
