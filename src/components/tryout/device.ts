import Clipboard from '@react-native-clipboard/clipboard'
import { selectionAsync } from 'expo-haptics'
import { Platform } from 'react-native'

import type { KeyboardHost } from '@/keyboard/host/KeyboardHost'

export interface Device extends Pick<KeyboardHost, 'platform' | 'vibrate' | 'readClipboard'> {
  /** Tells of copied text without reading it. Returns a function that stops. */
  onCopy(listener: () => void): () => void
}

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  vibrate: () => void selectionAsync(),
  readClipboard: () => Clipboard.getString(),
  onCopy(listener) {
    const subscription = Clipboard.addListener(async () => (await Clipboard.hasString()) && listener())
    return () => subscription.remove()
  },
}
