import { createAction, type Reducer } from '@reduxjs/toolkit'

import { EMPTY_SNAPSHOT, type Snapshot } from '@/sharing/snapshot'

/** Carries the state as merged with what was read from files. */
export const filesMerged = createAction<Snapshot>('files/merged')

/**
 * A slice for one section of the stored format. Its edits are the pure functions that the keyboard uses too, so it
 * needs no Immer, which would walk 10,000 words to freeze them.
 */
export function createSavedSlice<Name extends keyof Snapshot>(name: Name) {
  const edited = createAction(`${name}/edited`, (section: Snapshot[Name]) => ({ payload: section }))
  const reducer: Reducer<Snapshot[Name]> = (state = EMPTY_SNAPSHOT[name], action) => {
    if (edited.match(action)) return action.payload
    return filesMerged.match(action) ? action.payload[name] : state
  }
  return { reducer, edited }
}
