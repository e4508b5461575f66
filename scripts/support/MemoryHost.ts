import { MemoryField } from '@/engine/field/MemoryField'
import type { FieldCommand } from '@/engine/field/protocol'
import type { HostEnvironment, HostListener, KeyboardHost, StickerOutcome } from '@/keyboard/host/KeyboardHost'
import type { FileArea } from '@/sharing/files'

import { readAsset } from './assets'

/** A host for Node, with a field, files and a clipboard in memory, and the real packed data. */
export class MemoryHost implements KeyboardHost {
  readonly field = new MemoryField()
  readonly files = new Map<string, string>()
  readonly loadedAssets: string[] = []
  clipboard = ''
  vibrations = 0
  environment: HostEnvironment = {
    visible: true,
    fullAccess: true,
    needsNextKeyboardKey: false,
    scheme: 'light',
    screenHeight: 844,
    clipboardStamp: 0,
  }
  private listener: HostListener | null = null

  constructor(readonly platform: KeyboardHost['platform'] = 'android') {}

  connect(listener: HostListener): () => void {
    this.listener = listener
    this.changeEnvironment({})
    return () => (this.listener = null)
  }

  changeEnvironment(patch: Partial<HostEnvironment>): void {
    this.environment = { ...this.environment, ...patch }
    this.listener?.onEnvironment(this.environment)
    if (this.environment.visible) this.reportField()
  }

  reportField(): void {
    this.listener?.onField(this.field.report())
  }

  send(command: FieldCommand): void {
    this.field.apply(command)
    this.reportField()
  }

  setHeight(): void {}

  nextKeyboard(): void {}

  vibrate(): void {
    this.vibrations++
  }

  async loadAsset(name: string): Promise<ArrayBuffer> {
    this.loadedAssets.push(name)
    return readAsset(name)
  }

  async readFile(area: FileArea, name: string): Promise<string | null> {
    return this.files.get(`${area}/${name}`) ?? null
  }

  async writeFile(area: FileArea, name: string, text: string): Promise<void> {
    if (area === 'shared' && !this.environment.fullAccess) throw new Error('The shared area needs Full Access.')
    this.files.set(`${area}/${name}`, text)
  }

  async readClipboard(): Promise<string> {
    return this.clipboard
  }

  async pictureUri(fileName: string): Promise<string> {
    return fileName
  }

  async sendSticker(): Promise<StickerOutcome> {
    return 'copied'
  }
}
