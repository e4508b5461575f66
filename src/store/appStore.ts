import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppState } from 'react-native'
import uuid from 'react-native-uuid'

import { fileEvents } from '@/services/fileEvents'
import { phone } from '@/services/phone'
import { removeStickerFiles } from '@/services/stickers/removeStickerFiles'

import { createAppStore } from './createAppStore'
import { refreshFromKeyboard } from './sync'

export const store = createAppStore({
  storage: AsyncStorage,
  phone,
  now: () => Date.now(),
  newId: () => uuid.v4(),
  onSharedFileWritten: () => fileEvents.emit('appWrote'),
  removeStickerFiles,
})

/** Loads the saved state and keeps it up to date. Call it once, before the first screen. */
export function startStore(): Promise<void> {
  const refresh = () => store.dispatch(refreshFromKeyboard())
  fileEvents.on('previewWrote', refresh)
  AppState.addEventListener('change', (state) => state === 'active' && refresh())
  return refresh()
}
