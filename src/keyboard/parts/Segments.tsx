import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { Palette } from '@/theme/palette'

import { Label } from './Label'
import { CORNER, PRESSED } from './metrics'
import { usePalette } from './usePalette'

interface Props<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
  /** On a card, use `tray`. */
  track?: keyof Palette
  style?: StyleProp<ViewStyle>
}

/** A choice between a few values, side by side. */
export function Segments<Value>({ options, value, onChange, track = 'functionKey', style }: Props<Value>) {
  const palette = usePalette()
  return (
    <View role='tablist' style={[styles.track, { backgroundColor: palette[track] }, style]}>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.label}
            role='tab'
            aria-selected={isChosen}
            hitSlop={{ top: 7, bottom: 7 }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isChosen ? { backgroundColor: palette.accent } : pressed && PRESSED,
            ]}
          >
            <Label
              size={14}
              weight={isChosen ? 'semibold' : 'medium'}
              color={isChosen ? 'onAccent' : 'text'}
              numberOfLines={1}
            >
              {option.label}
            </Label>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 34, padding: 2, borderRadius: CORNER + 2, flexDirection: 'row' },
  segment: { flex: 1, borderRadius: CORNER, alignItems: 'center', justifyContent: 'center' },
})
