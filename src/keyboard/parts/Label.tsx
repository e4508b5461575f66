import { Platform, Text, type TextProps, type TextStyle } from 'react-native'

import { FONTS, type FontWeight } from '@/theme/fonts'
import type { Palette } from '@/theme/palette'

import { usePalette } from './usePalette'

export interface LabelProps extends TextProps {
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

function typeface({ font, weight = 'regular', children }: LabelProps): TextStyle {
  if (font === 'dua' || font === 'quran') return { fontFamily: FONTS[font] }
  // A browser has no phone's system font to match, but it has the app's fonts, and can fall from one to the next.
  if (Platform.OS === 'web') return { fontFamily: `${FONTS.latin[weight]}, ${FONTS.arabic[weight]}, sans-serif` }
  const isSystem = font === 'system' || (typeof children === 'string' && hasArabic(children))
  return isSystem ? { fontWeight: SYSTEM_WEIGHTS[weight] } : { fontFamily: FONTS.latin[weight] }
}

/** All text in the keyboard. It never scales, because an iOS extension reports a font scale of zero. */
export function Label(props: LabelProps) {
  const { size = 16, color = 'text', weight, font, style, ...rest } = props
  const palette = usePalette()
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[{ fontSize: size, color: palette[color] }, typeface(props), style]}
    />
  )
}
