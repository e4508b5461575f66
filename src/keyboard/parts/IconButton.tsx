import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import type { Palette } from '@/theme/palette'

import { Icon, type KeyboardIconName } from './Icon'
import { PRESSED, TOUCH_SIZE } from './metrics'

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: KeyboardIconName
  /** What a screen reader says. */
  label: string
  size?: number
  color?: keyof Palette
  style?: StyleProp<ViewStyle>
}

/** An icon that is a thumb wide and as high as the row that holds it. */
export function IconButton({ icon, label, size, color, style, ...rest }: Props) {
  return (
    <Pressable
      role='button'
      aria-label={label}
      {...rest}
      style={({ pressed }) => [styles.button, style, (pressed || rest.disabled) && PRESSED]}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
})
