import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { CORNER, Icon, Label, useFlow, usePalette } from '../../parts'

type Tone = 'success' | 'failure'

const READING_MS = 3000

export function showNotice(message: string, tone: Tone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({ type: 'note', text1: message, props: { tone }, visibilityTime: READING_MS })
}

function Notice({ text1, isVisible, props: { tone } }: ToastConfigParams<{ tone?: Tone }>) {
  const palette = usePalette()
  const flow = useFlow()
  if (!isVisible) return null
  return (
    <View
      role='status'
      style={[styles.notice, flow.row, { backgroundColor: palette.banner, borderColor: palette.accent }]}
    >
      <Icon name={tone === 'success' ? 'check' : 'circle-alert'} size={18} color='onBanner' />
      <Label size={14} weight='medium' color='onBanner' style={styles.message}>
        {text1}
      </Label>
    </View>
  )
}

// The library sends every toast to the view mounted last. Inside the app that may be this one, so the app's toasts
// and these must share the name of their type.
const CONFIG: ToastConfig = { note: (params) => <Notice {...params} /> }

/** Toasts inside the keyboard, which can draw nothing outside itself. */
export function Notices() {
  return <Toast config={CONFIG} position='bottom' bottomOffset={12} avoidKeyboard={false} swipeable={false} />
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 16,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
})
