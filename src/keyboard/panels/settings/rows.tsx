import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { Label, PRESSED, TOUCH_SIZE, useFlow, usePalette } from '../../parts'

interface RowProps {
  label: string
  detail?: string
  children: ReactNode
}

/** A setting's name with its control at the far end, which is the left in Arabic. */
export function Row({ label, detail, children }: RowProps) {
  const palette = usePalette()
  const flow = useFlow()
  return (
    <View style={[styles.row, { borderColor: palette.divider }, flow.row]}>
      <View style={styles.words}>
        <Label size={15} style={flow.text}>
          {label}
        </Label>
        {detail && (
          <Label size={12} color='secondaryText' style={flow.text}>
            {detail}
          </Label>
        )}
      </View>
      {children}
    </View>
  )
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  isOn: boolean
  onChange(isOn: boolean): void
}

/** The whole row is the switch. It is drawn here, as Android's own needs an app's theme. */
export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps) {
  const palette = usePalette()
  const flow = useFlow()
  return (
    <Pressable
      role='switch'
      aria-label={words.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && PRESSED}
    >
      <Row {...words}>
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? palette.accent : palette.outline },
            flow.row,
            isOn && styles.switchedOn,
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.onBanner }]} />
        </View>
      </Row>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  // The negative margin tucks the first row's rule out of sight, above the card's edge.
  row: {
    minHeight: TOUCH_SIZE + 1,
    marginTop: -1,
    marginHorizontal: 12,
    borderTopWidth: 1,
    alignItems: 'center',
    gap: 8,
  },
  words: { flex: 1, paddingVertical: 4 },
  track: { width: 44, height: 26, padding: 3, borderRadius: 13 },
  switchedOn: { justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
})
