import { merge, type Snapshot } from '@/sharing/snapshot'

import { keyboardStatusSlice } from './slices/keyboardStatus'
import { filesMerged } from './slices/savedSlice'
import { storageErrorsSlice } from './slices/storageErrors'
import type { AppThunk, RootState } from './types'

function snapshotOf({ keyboardStatus, storageErrors, ...snapshot }: RootState): Snapshot {
  return snapshot
}

/** Merges into the state as it is now, so that edits made while the files were being read are kept. */
function absorb(found: Snapshot[]): AppThunk {
  return (dispatch, getState) => {
    if (found.length > 0) dispatch(filesMerged(found.reduce(merge, snapshotOf(getState()))))
  }
}

/** Resolves to whether everything is saved. A failure also shows in `selectSaveFailed`, until a save succeeds. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { files, queue, deletedStickers, removeStickerFiles }) =>
    queue.run(async () => {
      dispatch(absorb(await files.readOwn()))
      const deletionsInSave = deletedStickers.length
      const isSaved = await files.write(snapshotOf(getState()))
      dispatch(storageErrorsSlice.actions.found({ saveFailed: !isSaved, loadFailed: files.loadFailed }))
      // A picture that cannot be removed only wastes space: nothing refers to it any more.
      if (isSaved) await Promise.allSettled(deletedStickers.splice(0, deletionsInSave).map(removeStickerFiles))
      return isSaved
    })
}

/** Loads the saved state the first time, and after that whatever the keyboards have changed. Never rejects. */
export function refreshFromKeyboard(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files, phone, queue }) => {
    await queue.run(async () => {
      const [own, keyboards, status] = await Promise.all([
        files.readOwn(),
        files.readKeyboards(),
        phone.readStatus().catch(() => getState().keyboardStatus),
      ])
      dispatch(absorb([...own, ...keyboards]))
      dispatch(keyboardStatusSlice.actions.found(status))
      dispatch(storageErrorsSlice.actions.found({ loadFailed: files.loadFailed }))
    })
    // Saving what the keyboards hold would replace the damaged files before the user has heard of them.
    if (!files.loadFailed) await dispatch(saveChanges())
  }
}

/** Flips the browser's stand-in for the system's switch. */
export function setFullAccess(granted: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _, { phone }) => {
    try {
      await phone.setFullAccess?.(granted)
      await dispatch(refreshFromKeyboard())
    } catch {
      dispatch(storageErrorsSlice.actions.found({ saveFailed: true }))
    }
  }
}
