import { createSelector } from '@reduxjs/toolkit'

import type { LearnedWord } from '@/engine/learning/types'
import { withoutAnyWords, withoutWord } from '@/sharing/learned'

import type { AppThunk, RootState } from '../types'
import { createSavedSlice } from './savedSlice'

export const wordsSlice = createSavedSlice('learned')

/** Most used first. Empty without Full Access, since a file left from before would show a stale list. */
export const selectWords = createSelector(
  [(state: RootState) => state.learned.words, (state: RootState) => state.keyboardStatus.fullAccess],
  (words, fullAccess): LearnedWord[] =>
    fullAccess ? [...words].sort((a, b) => b.count - a.count || b.lastUsed - a.lastUsed) : [],
)

export function deleteWord(word: string): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(wordsSlice.edited(withoutWord(getState().learned, word, now())))
  }
}

export function deleteAllWords(): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(wordsSlice.edited(withoutAnyWords(getState().learned, now())))
  }
}
