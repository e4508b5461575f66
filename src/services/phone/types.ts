import type { TextFiles } from '@/sharing/files'

export interface KeyboardStatus {
  keyboardAdded: boolean
  /** On iOS, what the keyboard found the last time that it opened. */
  fullAccess: boolean
}

/** What the app needs from the phone in order to work with its keyboard. The browser has a stand-in. */
export interface Phone extends TextFiles {
  readStatus(): Promise<KeyboardStatus>
  /** Only in the browser, where a switch stands in for the system's. */
  setFullAccess?(granted: boolean): Promise<void>
  openKeyboardSettings(): Promise<void>
  /** A packed file of `public/data`. */
  loadAsset(name: string): Promise<ArrayBuffer>
  /** The shared container as a `file://` address, for sticker files. Null in the browser. */
  sharedFolderUri(): string | null
  /** Puts a picture from the shared container on the clipboard, with its animation. */
  copyPicture(fileName: string): Promise<void>
}
