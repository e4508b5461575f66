import { Platform, Text, type TextProps, type TextStyle } from 'react-native'

import { FONTS, type FontWeight } from '@/theme/fonts'
import type { Palette } from '@/theme/palette'

import { usePalette } from './usePalette'

interface Props extends TextProps {
  size?: number
  weight?: FontWeight
  color?: keyof Palette
  /** By default Inter, or the system font for text with Arabic in it, which Inter lacks. */
  font?: 'system' | 'dua' | 'quran'
}

const SYSTEM_WEIGHTS = { regular: '400', medium: '500', semibold: '600' } as const

export function hasArabic(text: string): boolean {
  return /[\u0600-\u06FF]/.test(text)
}

/** Arabic dots and marks reach past the usual line, where a label of limited lines would clip them. */
const ARABIC_LINE = 1.7

function typeface({ font, weight = 'regular' }: Props, isArabic: boolean): TextStyle {
  if (font === 'dua' || font === 'quran') return { fontFamily: FONTS[font] }
  // A browser has no phone's system font to match, but it has the app's fonts, and can fall from one to the next.
  if (Platform.OS === 'web') return { fontFamily: `${FONTS.latin[weight]}, ${FONTS.arabic[weight]}, sans-serif` }
  const isSystem = font === 'system' || isArabic
  return isSystem ? { fontWeight: SYSTEM_WEIGHTS[weight] } : { fontFamily: FONTS.latin[weight] }
}

/** All text in the keyboard. It never scales, because an iOS extension reports a font scale of zero. */
export function Label(props: Props) {
  const { size = 16, color = 'text', weight, font, style, ...rest } = props
  const palette = usePalette()
  const isArabic = typeof props.children === 'string' && hasArabic(props.children)
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[
        { fontSize: size, color: palette[color] },
        typeface(props, isArabic),
        isArabic && !font && { lineHeight: Math.round(size * ARABIC_LINE) },
        style,
      ]}
    />
  )
}
