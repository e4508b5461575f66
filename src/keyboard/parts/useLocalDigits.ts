import { toArabicDigits } from '@/engine/text/arabic'

import { useKeyboard, useObserved } from '../context'
import { useLang } from './useText'

/** Rewrites the numbers in a label in the digits that the current layout types. */
export function useLocalDigits(): (words: string) => string {
  const arabicDigits = useObserved(useKeyboard().store, (state) => state.settings.arabicDigits)
  return useLang() === 'ar' && arabicDigits ? toArabicDigits : (words) => words
}
