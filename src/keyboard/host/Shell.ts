import type { FileArea } from '@/sharing/files'

import type { StickerOutcome } from './KeyboardHost'

export type ShellEvent = 'field' | 'environment' | 'sharedFilesChanged'

/** What both native shells offer. Commands and events cross as JSON, and calls that edit run in order. */
export interface Shell {
  addListener(event: ShellEvent, listener: (body: { json: string }) => void): { remove(): void }
  /** Asks for the current environment and field. A shell is silent until then. */
  connect(): Promise<void>
  send(command: string): Promise<void>
  setHeight(points: number): Promise<void>
  vibrate(): Promise<void>
  nextKeyboard(): Promise<void>
  readClipboard(): Promise<string>
  pictureUri(fileName: string): Promise<string>
  sendSticker(fileName: string): Promise<StickerOutcome>
  readFile(area: FileArea, name: string): Promise<string | null>
  writeFile(area: FileArea, name: string, text: string): Promise<void>
  loadAsset(name: string): Promise<ArrayBuffer>
}
