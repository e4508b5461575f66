import ar from '@/i18n/locales/ar/keyboard.json'
import en from '@/i18n/locales/en/keyboard.json'

import { useText } from './useText'

export type KeyboardText = typeof en

export const KEYBOARD_TEXT = { en, ar }

/** The wording of the keys, the bar and the gear panel. */
export function useKeyboardText(): KeyboardText {
  return useText(KEYBOARD_TEXT)
}
