import { createSelector } from '@reduxjs/toolkit'

import type { Phrase } from '@/sharing/records'
import { withValues } from '@/sharing/stamped'
import { phrasesOf } from '@/sharing/views'

import type { AppThunk, RootState } from '../types'
import { createSavedSlice } from './savedSlice'

export const phrasesSlice = createSavedSlice('phrases')

export const selectPhrases = createSelector((state: RootState) => state.phrases, phrasesOf)

function storePhrases(phrases: Phrase[]): AppThunk {
  return (dispatch, getState, { now }) => {
    const places = Object.fromEntries(phrases.map(({ id, order, visible }) => [id, { order, visible }]))
    dispatch(phrasesSlice.edited(withValues(getState().phrases, places, now())))
  }
}

export function movePhrase({ id, toIndex }: { id: string; toIndex: number }): AppThunk {
  return (dispatch, getState) => {
    const phrases = selectPhrases(getState())
    const reordered = phrases.filter((phrase) => phrase.id !== id)
    reordered.splice(Math.max(0, toIndex), 0, ...phrases.filter((phrase) => phrase.id === id))
    dispatch(storePhrases(reordered.map((phrase, order) => ({ ...phrase, order }))))
  }
}

export function setPhraseVisible({ id, visible }: { id: string; visible: boolean }): AppThunk {
  return (dispatch, getState) => {
    const phrase = selectPhrases(getState()).find((other) => other.id === id)
    if (phrase) dispatch(storePhrases([{ ...phrase, visible }]))
  }
}

export function resetPhrases(): AppThunk {
  return storePhrases(phrasesOf({}))
}
