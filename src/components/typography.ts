import type { Lang } from '@/engine/language'
import { FONTS, type FontWeight } from '@/theme/fonts'

// In rem, so that a browser's text size applies as a phone's does. Arabic needs taller lines for its marks.
const SIZES = {
  title: { en: 'text-[1.75rem]/[2.25rem]', ar: 'text-[1.75rem]/[3rem]' },
  heading: { en: 'text-[1.25rem]/[1.75rem]', ar: 'text-[1.25rem]/[2.125rem]' },
  body: { en: 'text-[1rem]/[1.5rem]', ar: 'text-[1rem]/[1.75rem]' },
  small: { en: 'text-[0.875rem]/[1.25rem]', ar: 'text-[0.875rem]/[1.5rem]' },
  caption: { en: 'text-[0.75rem]/[1rem]', ar: 'text-[0.75rem]/[1.25rem]' },
}

export type TextSize = keyof typeof SIZES

export function sizeClass(size: TextSize, lang: Lang): string {
  return SIZES[size][lang]
}

export function typeFace(weight: FontWeight, lang: Lang): string {
  return FONTS[lang === 'ar' ? 'arabic' : 'latin'][weight]
}
