import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import type { Palette } from '@/theme/palette'

import { Icon, type KeyboardIconName } from './Icon'
import { Label } from './Label'
import { CORNER, PRESSED } from './metrics'
import { usePalette } from './usePalette'

type Color = keyof Palette

const TONES = {
  tint: { fill: 'chip', edge: 'chip', text: 'onTint' },
  solid: { fill: 'accent', edge: 'accent', text: 'onAccent' },
  danger: { fill: null, edge: 'error', text: 'error' },
  outline: { fill: null, edge: 'rule', text: 'text' },
  selected: { fill: 'chip', edge: 'accent', text: 'onTint' },
} satisfies Record<string, { fill: Color | null; edge: Color; text: Color }>

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  label: string
  tone?: keyof typeof TONES
  icon?: KeyboardIconName
  size?: number
  style?: StyleProp<ViewStyle>
}

/** A small text button, 30 high. One of a set of choices is `selected`, and the others `outline`. */
export function Chip({ label, tone = 'tint', icon, size = 14, style, ...rest }: Props) {
  const palette = usePalette()
  const { fill, edge, text } = TONES[tone]
  const colors = { backgroundColor: fill ? palette[fill] : undefined, borderColor: palette[edge] }
  return (
    <Pressable
      role='button'
      hitSlop={{ top: 7, bottom: 7 }}
      {...rest}
      style={({ pressed }) => [styles.chip, colors, style, (pressed || rest.disabled) && PRESSED]}
    >
      {icon && <Icon name={icon} size={16} color={text} />}
      <Label
        size={size}
        weight={tone === 'tint' || tone === 'outline' ? 'medium' : 'semibold'}
        color={text}
        numberOfLines={1}
      >
        {label}
      </Label>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  chip: {
    height: 30,
    paddingHorizontal: 10,
    borderRadius: CORNER,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
})
