import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { CORNER, PRESSED, usePalette } from '../../parts'

/** The space around and between cards. */
export const GUTTER = 6

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** Something that a tap inserts. */
export function Card({ style, ...rest }: Props) {
  const palette = usePalette()
  return (
    <Pressable
      role='button'
      {...rest}
      style={({ pressed }) => [styles.card, { backgroundColor: palette.card }, style, pressed && PRESSED]}
    />
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, paddingHorizontal: 12 },
})
