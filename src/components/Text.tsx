import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { Lang } from '@/engine/language'
import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { usePalette } from '@/hooks/usePalette'
import { DIRECTIONS } from '@/i18n/direction'
import type { FontWeight } from '@/theme/fonts'
import type { Palette } from '@/theme/palette'

import { sizeClass, type TextSize, typeFace } from './typography'

// On phones, left and right already swap in a right-to-left layout. In a browser they are physical sides.
const ALIGNMENTS = {
  ltr: { start: 'text-left', center: 'text-center', end: 'text-right' },
  rtl: { start: 'text-left web:text-right', center: 'text-center', end: 'text-right web:text-left' },
}

interface TextProps extends NativeTextProps {
  size?: TextSize
  weight?: FontWeight
  tone?: keyof Palette
  /** Relative to the interface's direction, whatever the text's own. */
  align?: 'start' | 'center' | 'end'
  /** The text's language, where it may differ from the interface's. */
  lang?: Lang
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  align = 'start',
  lang,
  className = '',
  style,
  ...props
}: TextProps) {
  const ui = useInterfaceLang()
  const color = usePalette()[tone]
  const textLang = lang ?? ui.lang

  return (
    <NativeText
      {...props}
      {...{ lang: textLang }}
      className={`${sizeClass(size, textLang)} ${ALIGNMENTS[ui.direction][align]} ${className}`}
      style={[{ color, fontFamily: typeFace(weight, textLang), writingDirection: DIRECTIONS[textLang] }, style]}
    />
  )
}
