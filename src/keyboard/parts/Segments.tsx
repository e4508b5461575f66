import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { Palette } from '@/theme/palette'

import { useFlow } from './flow'
import { Label } from './Label'
import { CORNER, PRESSED, TOUCH_SIZE } from './metrics'
import { usePalette } from './usePalette'

interface Props<Value> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
  /** On a card, use `tray`. */
  track?: keyof Palette
  style?: StyleProp<ViewStyle>
}

/** A choice between a few values, side by side. Each is a thumb high, though it is drawn slimmer. */
export function Segments<Value>({ options, value, onChange, track = 'functionKey', style }: Props<Value>) {
  const palette = usePalette()
  const flow = useFlow()
  return (
    <View role='tablist' style={[styles.segments, flow.row, style]}>
      <View style={[styles.track, { backgroundColor: palette[track] }]} />
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.label}
            role='tab'
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && !isChosen && PRESSED]}
          >
            <View style={[styles.pill, isChosen && { backgroundColor: palette.accent }]}>
              <Label
                size={14}
                weight={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? 'onAccent' : 'text'}
                numberOfLines={1}
              >
                {option.label}
              </Label>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  segments: { height: TOUCH_SIZE, paddingHorizontal: 2 },
  track: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: CORNER + 2 },
  segment: { flex: 1, paddingVertical: 7 },
  pill: { flex: 1, borderRadius: CORNER, alignItems: 'center', justifyContent: 'center' },
})
