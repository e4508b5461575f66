import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip, CORNER, Label, TOUCH_SIZE, useFlow, usePalette } from '../../parts'
import { useKeyboardText } from '../../parts/useKeyboardText'

interface Props {
  explanation: string
  acceptLabel: string
  /** Makes cancelling the solid button. */
  destroys?: boolean
  onAccept(): void
  onCancel(): void
}

/** Asks before a step, inside the panel: a keyboard cannot open a dialog. */
export function Question({ explanation, acceptLabel, destroys = false, onAccept, onCancel }: Props) {
  const palette = usePalette()
  const { cancel } = useKeyboardText().settings
  const flow = useFlow()
  return (
    <View role='alert' style={[styles.card, { backgroundColor: palette.card }]}>
      <ScrollView>
        <Label size={15} style={[styles.explanation, flow.text]}>
          {explanation}
        </Label>
      </ScrollView>
      <View style={[styles.buttons, flow.row]}>
        <Chip label={cancel} tone={destroys ? 'solid' : 'outline'} style={styles.button} onPress={onCancel} />
        <Chip label={acceptLabel} tone={destroys ? 'danger' : 'solid'} style={styles.button} onPress={onAccept} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: 8, marginBottom: 8, padding: 12, gap: 12, borderRadius: CORNER },
  explanation: { lineHeight: 23 },
  buttons: { gap: 8 },
  button: { flex: 1, height: TOUCH_SIZE },
})
