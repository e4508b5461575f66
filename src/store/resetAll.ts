import { DEFAULT_SETTINGS } from '@/sharing/records'

import { resetPhrases } from './slices/phrases'
import { setInterfaceLanguage, updateSettings } from './slices/settings'
import { resetShortcuts } from './slices/shortcuts'
import { deleteSticker, selectStickers } from './slices/stickers'
import { deleteAllWords } from './slices/words'
import { saveChanges } from './sync'
import type { AppThunk } from './types'

const { updatedAt, ...DEFAULT_VALUES } = DEFAULT_SETTINGS

/** Puts everything back as it was on the first day, except the count of AI checks used. */
export function resetAll(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(updateSettings(DEFAULT_VALUES))
    dispatch(setInterfaceLanguage('system'))
    dispatch(resetShortcuts())
    dispatch(resetPhrases())
    // Without Full Access the keyboard might hear of this only much later, and would lose all it had learned by then.
    if (getState().keyboardStatus.fullAccess) dispatch(deleteAllWords())
    for (const { id } of selectStickers(getState())) dispatch(deleteSticker(id))
    return dispatch(saveChanges())
  }
}
