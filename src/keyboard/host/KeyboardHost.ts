import type { FieldCommand, FieldReport } from '@/engine/field/protocol'
import type { Lang } from '@/engine/language'
import type { TextFiles } from '@/sharing/files'

export interface HostEnvironment {
  visible: boolean
  /** Always true on Android, which has no such permission. */
  fullAccess: boolean
  /** The platform asks for a key that leads to the next system keyboard. */
  needsNextKeyboardKey: boolean
  scheme: 'light' | 'dark'
  /** The height of the screen as it is now held, in points. */
  screenHeight: number
  /** Changes whenever text is copied; 0 while the clipboard holds none. Known without reading the clipboard. */
  clipboardStamp: number
  /** The language picked in the system's keyboard switcher. Only Android has one. */
  systemLang?: Lang
}

export interface HostListener {
  onField(report: FieldReport): void
  onEnvironment(environment: HostEnvironment): void
  /** The app has written a shared file while the keyboard is showing. */
  onSharedFilesChanged(): void
}

/** `inserted` means that the chat took the picture directly, as some Android apps do. */
export type StickerOutcome = 'copied' | 'inserted'

/** Everything that the keyboard needs from what is around it: the iOS shell, the Android shell or the app. */
export interface KeyboardHost extends TextFiles {
  readonly platform: 'ios' | 'android' | 'web'
  /** Starts the events, with the current environment and field first. Returns a function that stops them. */
  connect(listener: HostListener): () => void
  /** Fire and forget: the result comes back as a field report. */
  send(command: FieldCommand): void
  /** The keyboard's height in points. The host adds the system's bottom inset. */
  setHeight(points: number): void
  vibrate(): void
  nextKeyboard(): void
  /** A packed file of `public/data`, mapped where the platform allows. It must never be written to. */
  loadAsset(name: string): Promise<ArrayBuffer>
  /** May prompt the user, so it is called only on a tap. */
  readClipboard(): Promise<string>
  /** An address that `Image` can show, for a picture in the shared container. */
  pictureUri(fileName: string): Promise<string>
  sendSticker(fileName: string): Promise<StickerOutcome>
}
