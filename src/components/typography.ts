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
  return FONTS[lang === 'ar' ? 'arabic' : 'latin'][weight]
}
