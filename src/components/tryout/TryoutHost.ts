import type { FieldCommand } from '@/engine/field/protocol'
import type { HostEnvironment, HostListener, KeyboardHost, StickerOutcome } from '@/keyboard/host/KeyboardHost'
import { fileEvents } from '@/services/fileEvents'
import { phone } from '@/services/phone'
import { previewFiles } from '@/services/previewFiles'
import { pictureFiles } from '@/services/stickers/pictureFiles'

import { device } from './device'
import type { TryoutField } from './TryoutField'

/** The part of the environment that the app's screen knows. */
type Surroundings = Pick<HostEnvironment, 'visible' | 'fullAccess' | 'scheme' | 'screenHeight'>

/** `action` is the return key of a one-line field, and `nextKeyboard` a wish for the system's keyboard. */
export type LeaveReason = 'action' | 'nextKeyboard'

/** Hosts the keyboard inside the app, where it types into the test field. */
export class TryoutHost implements KeyboardHost {
  readonly platform = device.platform
  readonly writer = previewFiles.writer
  readonly readFile = previewFiles.readFile
  readonly writeFile = previewFiles.writeFile
  readonly vibrate = device.vibrate
  readonly readClipboard = device.readClipboard
  readonly loadAsset = (name: string) => phone.loadAsset(name)
  readonly pictureUri = (fileName: string) => pictureFiles.uri(fileName)

  private environment: HostEnvironment
  private listener: HostListener | null = null
  private isReportDue = false

  constructor(
    private readonly field: TryoutField,
    surroundings: Surroundings,
    private readonly onLeave: (reason: LeaveReason) => void,
  ) {
    this.environment = { ...surroundings, needsNextKeyboardKey: false, clipboardStamp: 0 }
  }

  connect(listener: HostListener): () => void {
    this.listener = listener
    listener.onEnvironment(this.environment)
    listener.onField(this.field.report())
    const stops = [
      this.field.subscribe(() => this.reportSoon()),
      fileEvents.on('appWrote', () => listener.onSharedFilesChanged()),
      device.onCopy(() => this.update({ clipboardStamp: this.environment.clipboardStamp + 1 })),
    ]
    return () => {
      this.listener = null
      stops.forEach((stop) => stop())
    }
  }

  update(change: Partial<HostEnvironment>): void {
    const comesBack = change.visible && !this.environment.visible
    this.environment = { ...this.environment, ...change }
    this.listener?.onEnvironment(this.environment)
    // A hidden keyboard forgets the text.
    if (comesBack) this.reportSoon()
  }

  send(command: FieldCommand): void {
    this.field.apply(command)
    if (command.type === 'enter' && this.field.report().traits.action !== 'newline') this.onLeave('action')
  }

  /** The screen's own layout makes room for the keyboard. */
  setHeight(): void {}

  nextKeyboard(): void {
    this.onLeave('nextKeyboard')
  }

  async sendSticker(fileName: string): Promise<StickerOutcome> {
    await phone.copyPicture(fileName)
    return 'copied'
  }

  /** As on a phone, the commands of one key are answered together, and never from inside `send`. */
  private reportSoon(): void {
    if (this.isReportDue) return
    this.isReportDue = true
    queueMicrotask(() => {
      this.isReportDue = false
      if (this.environment.visible) this.listener?.onField(this.field.report())
    })
  }
}
