import { Platform } from 'react-native'

import type { Lang } from '@/engine/language'
import { FONTS, type FontWeight } from '@/theme/fonts'

// Written out, because Tailwind finds its classes by reading the source.
const SIZES = {
  title: { en: 'text-title', ar: 'text-title-ar' },
  heading: { en: 'text-heading', ar: 'text-heading-ar' },
  body: { en: 'text-body', ar: 'text-body-ar' },
  small: { en: 'text-small', ar: 'text-small-ar' },
  caption: { en: 'text-caption', ar: 'text-caption-ar' },
}

export type TextSize = keyof typeof SIZES

export function sizeClass(size: TextSize, lang: Lang): string {
  return SIZES[size][lang]
}

export function typeFace(weight: FontWeight, lang: Lang): string {
  const [own, other] = lang === 'ar' ? [FONTS.arabic, FONTS.latin] : [FONTS.latin, FONTS.arabic]
  // A phone takes one family. A browser would set the letters that it lacks in a serif.
  return Platform.OS === 'web' ? `${own[weight]}, ${other[weight]}, sans-serif` : own[weight]
}
