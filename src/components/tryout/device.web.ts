import type { Device } from './device'

const TICK_MS = 8
const COPY_EVENTS = ['copy', 'cut']

export const device: Device = {
  platform: 'web',
  // Safari and desktop Firefox have no vibration.
  vibrate: () => void navigator.vibrate?.(TICK_MS),
  readClipboard: () => navigator.clipboard.readText(),
  onCopy(listener) {
    COPY_EVENTS.forEach((name) => document.addEventListener(name, listener))
    return () => COPY_EVENTS.forEach((name) => document.removeEventListener(name, listener))
  },
}
