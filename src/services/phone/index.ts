import { requireNativeModule } from 'expo'

import type { KeyboardStatus, Phone } from './types'

import type { FileArea } from '@/sharing/files'

/** The app's own native module, in `modules/keyboard`. */
interface PhoneModule {
  readStatus(): Promise<KeyboardStatus>
  openKeyboardSettings(): Promise<void>
  readFile(area: FileArea, name: string): Promise<string | null>
  writeFile(area: FileArea, name: string, text: string): Promise<void>
  loadAsset(name: string): Promise<ArrayBuffer>
  sharedFolderUri(): string
  copyPicture(fileName: string): Promise<void>
}

const native = requireNativeModule<PhoneModule>('Phone')

export const phone: Phone = native
