import { StyleSheet, View } from 'react-native'

import { Icon, Label, useFlow } from '../parts'
import { useKeyboardText } from '../parts/useKeyboardText'

/** Takes the bar's place in a password field, so that the keys stay where the fingers expect them. */
export function PasswordNote() {
  const text = useKeyboardText()
  return (
    <View style={[useFlow().row, styles.note]}>
      <Icon name='lock' size={15} color='secondaryText' />
      <Label size={13} color='secondaryText'>
        {text.bar.password}
      </Label>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
})
