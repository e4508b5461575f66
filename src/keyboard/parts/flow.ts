import { Platform, StyleSheet, type ViewProps } from 'react-native'

import type { Lang } from '@/engine/language'

import { useLang } from './useText'

// The keyboard is always laid out left to right, so each row and text states its own direction.
export const LEFT_TO_RIGHT = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { textAlign: 'left', writingDirection: 'ltr' },
})

export const RIGHT_TO_LEFT = StyleSheet.create({
  row: { flexDirection: 'row-reverse' },
  text: { textAlign: 'right', writingDirection: 'rtl' },
})

export function flowOf(lang: Lang) {
  return lang === 'ar' ? RIGHT_TO_LEFT : LEFT_TO_RIGHT
}

/** Props that lay a view out in a language's direction. A phone is told by a style, a browser by an attribute. */
export function flowing(lang: Lang, style: ViewProps['style']): ViewProps {
  const direction = lang === 'ar' ? 'rtl' : 'ltr'
  return Platform.OS === 'web' ? { style, ...{ dir: direction } } : { style: [style, { direction }] }
}

/** The direction of the current layout's language. */
export function useFlow() {
  return flowOf(useLang())
}
