import { MemoryField } from '@/engine/field/MemoryField'
import type { Shell, ShellEvent } from '@/keyboard/host/Shell'

import { readAsset } from '../support/assets'

type Listener = Parameters<Shell['addListener']>[1]

/** Stands in for either native shell, over a field in memory. */
export class ModelShell implements Shell {
  readonly field = new MemoryField()
  /** What a phone maps from disk rather than allocates. */
  readonly mapped = new Map<string, ArrayBuffer>()
  /** Replace this to hold the data back. */
  dataReady = Promise.resolve()
  private readonly files = new Map<string, string>()
  private readonly listeners = new Map<ShellEvent, Listener>()

  addListener = (event: ShellEvent, listener: Listener) => {
    this.listeners.set(event, listener)
    return { remove: () => void this.listeners.delete(event) }
  }
  connect = async () => this.setVisible(true)
  send = async (command: string) => {
    this.field.apply(JSON.parse(command))
    this.emit('field', this.field.report())
  }
  setHeight = async () => {}
  vibrate = async () => {}
  nextKeyboard = async () => {}
  readClipboard = async () => ''
  pictureUri = async (name: string) => `file:///shared/${name}`
  sendSticker = async () => 'copied' as const
  readFile = async (area: string, name: string) => this.files.get(`${area}/${name}`) ?? null
  writeFile = async (area: string, name: string, text: string) => void this.files.set(`${area}/${name}`, text)
  loadAsset = (name: string) => this.dataReady.then(() => this.map(name))

  map(name: string): ArrayBuffer {
    const buffer = this.mapped.get(name) ?? readAsset(name)
    this.mapped.set(name, buffer)
    return buffer
  }

  setVisible(visible: boolean): void {
    const fixed = { fullAccess: true, needsNextKeyboardKey: false, scheme: 'light', screenHeight: 844 }
    this.emit('environment', { ...fixed, visible, clipboardStamp: 0 })
    this.emit('field', this.field.report())
  }

  private emit(event: ShellEvent, body: object): void {
    setImmediate(() => this.listeners.get(event)?.({ json: JSON.stringify(body) }))
  }
}
