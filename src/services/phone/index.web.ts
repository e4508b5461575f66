import AsyncStorage from '@react-native-async-storage/async-storage'

import { copyInBrowser } from '@/services/stickers/copyInBrowser'
import { pictureFiles } from '@/services/stickers/pictureFiles'

import type { Phone } from './types'

const FULL_ACCESS_KEY = 'browser/fullAccess'

/** The browser's stand-in for a phone. Its files are AsyncStorage rows, which are replaced atomically. */
export const phone: Phone = {
  readFile: (area, name) => AsyncStorage.getItem(`${area}/${name}`),
  writeFile: (area, name, text) => AsyncStorage.setItem(`${area}/${name}`, text),
  readStatus: async () => ({
    keyboardAdded: false,
    fullAccess: (await AsyncStorage.getItem(FULL_ACCESS_KEY)) === 'true',
  }),
  setFullAccess: (granted) => AsyncStorage.setItem(FULL_ACCESS_KEY, String(granted)),
  openKeyboardSettings: () => Promise.reject(new Error('A browser has no keyboard settings.')),
  async loadAsset(name) {
    const response = await fetch(`/data/${name}`)
    if (!response.ok) throw new Error(`Could not load ${name}: status ${response.status}.`)
    return response.arrayBuffer()
  },
  sharedFolderUri: () => null,
  copyPicture: (fileName) => copyInBrowser(pictureFiles.uri(fileName)),
}
