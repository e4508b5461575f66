import type { KeyAreaSize } from './geometry'
import type { LayoutChoice } from './keys'

/** The commonest layout and size, for tests to vary. */
export const A_MESSAGE: LayoutChoice = {
  lang: 'en',
  page: 'letters',
  fieldKind: 'text',
  action: 'newline',
  rowStyle: 'android',
  arabicDigits: true,
  hasNextKeyboardKey: false,
  hasPicturesKey: true,
  isSearch: false,
}

export const PHONE_KEYS: KeyAreaSize = { width: 390, height: 240, slimRowHeight: 36, headroom: 74 }
