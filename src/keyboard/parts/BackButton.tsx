import { StyleSheet } from 'react-native'

import { IconButton } from './IconButton'
import { PANEL_HEADER_HEIGHT } from './metrics'
import { useKeyboardText } from './useKeyboardText'
import { useLang } from './useText'

export function BackButton({ onPress }: { onPress(): void }) {
  const icon = useLang() === 'ar' ? 'arrow-right' : 'arrow-left'
  const label = useKeyboardText().panel.back
  return <IconButton icon={icon} label={label} testID='panel-back' style={styles.button} onPress={onPress} />
}

const styles = StyleSheet.create({
  button: { height: PANEL_HEADER_HEIGHT },
})
