import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/Toasts'
import { isolate } from '@/i18n/direction'
import { deleteWord, useAppDispatch } from '@/store'

const DOUBLE_TAP_MS = 300

/** Ignores the second half of a double tap, which lands on the row that has just moved up. */
export function useDeleteWord() {
  const { t } = useTranslation('words')
  const dispatch = useAppDispatch()
  const deletedAt = useRef(-Infinity)

  return useCallback(
    (word: string, tappedAt: number) => {
      if (Math.abs(tappedAt - deletedAt.current) < DOUBLE_TAP_MS) return
      deletedAt.current = tappedAt
      dispatch(deleteWord(word))
      showToast(t('deleted', { word: isolate(word) }))
    },
    [dispatch, t],
  )
}
