import type { Lang } from './language'

/** The settings that change how typing behaves. */
export interface TypingSettings {
  autocorrect: boolean
  capitaliseIslamic: boolean
  swipe: boolean
  defaultLang: Lang
  /** Whether the Arabic layout types ١٢٣ rather than 123. */
  arabicDigits: boolean
}

export const DEFAULT_TYPING_SETTINGS: TypingSettings = {
  autocorrect: true,
  capitaliseIslamic: true,
  swipe: true,
  defaultLang: 'en',
  arabicDigits: true,
}
