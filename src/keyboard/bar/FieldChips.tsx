import { StyleSheet, View } from 'react-native'

import { useKeyboard } from '../context'
import { Chip } from '../parts'

interface Props {
  pieces: readonly string[]
}

/** Takes the place of words and phrases in a field that has no use for them, with the pieces that it often needs. */
export function FieldChips({ pieces }: Props) {
  const runtime = useKeyboard()
  const insert = (piece: string) => {
    runtime.vibrate()
    runtime.session.insertSymbol(piece)
  }
  return (
    <View style={styles.row}>
      {pieces.map((piece) => (
        <Chip
          key={piece}
          label={piece}
          size={piece.length === 1 ? 20 : undefined}
          style={styles.chip}
          onPress={() => insert(piece)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 3, paddingTop: 4 },
  chip: { flexGrow: 1, height: 42, maxHeight: '100%', paddingHorizontal: 0 },
})
