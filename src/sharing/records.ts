import type { PhraseText } from '@/content/phrases'
import type { Point } from '@/engine/layout/letterRows'
import { DEFAULT_TYPING_SETTINGS, type TypingSettings } from '@/engine/settings'
import type { TextShortcut } from '@/engine/shortcuts/triggers'

// Times are Unix milliseconds.

export interface Settings extends TypingSettings {
  haptics: boolean
  phraseRowEnabled: boolean
  translationLang: string
  /** Days added to the Hijri date, from −2 to 2. */
  hijriOffset: number
  aiCheckEnabled: boolean
  updatedAt: number
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_TYPING_SETTINGS,
  haptics: true,
  phraseRowEnabled: true,
  translationLang: 'en',
  hijriOffset: 0,
  aiCheckEnabled: false,
  updatedAt: 0,
}

export interface Shortcut extends TextShortcut {
  id: string
  isDefault: boolean
  createdAt: number
}

export interface Phrase extends PhraseText {
  order: number
  visible: boolean
}

export type StickerAnimation = 'pulse' | 'bounce' | 'writeOn'

export interface Sticker {
  id: string
  kind: 'drawn' | 'typed' | 'photo'
  text: string | null
  strokes: Point[][] | null
  /** Null for a photo, as is `color`. */
  animation: StickerAnimation | null
  color: string | null
  /** File names inside the shared container, whose own path changes between installs. */
  filePath: string
  /** A small still picture, which is all that the keyboard can afford to show. */
  thumbnailPath: string
  createdAt: number
}

export interface AiCheckQuota {
  /** The local date, as YYYY-MM-DD. */
  date: string
  used: number
}
