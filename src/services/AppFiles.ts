import { lruMemoize } from '@reduxjs/toolkit'

import { fileOf, KEYBOARD_WRITERS, type TextFiles } from '@/sharing/files'
import { type Learned, NOTHING_LEARNED } from '@/sharing/learned'
import type { Snapshot } from '@/sharing/snapshot'
import { StoredFile } from '@/sharing/StoredFile'

import { type KeyValueStorage, readLongText, writeLongText } from './longText'

/** The app's records in AsyncStorage, their mirror in the shared container, and the keyboards' files. */
export class AppFiles {
  private readonly own: StoredFile
  private readonly mirror: StoredFile
  private readonly keyboards: StoredFile[]
  private hasLoaded = false
  // Memoised, because a file skips encoding when it is given the very sections that it last saved.
  private readonly withoutStrokes = lruMemoize(withoutStrokes)
  private readonly deletionsOf = lruMemoize((clearedAt: number, deletions: Learned['deletions']): Learned => ({
    ...NOTHING_LEARNED,
    clearedAt,
    deletions,
  }))

  constructor(storage: KeyValueStorage, phone: TextFiles, onMirrorWritten: () => void) {
    const files: TextFiles = {
      readFile: (area, name) => (area === 'local' ? readLongText(storage, name) : phone.readFile(area, name)),
      writeFile: (area, name, text) =>
        area === 'local' ? writeLongText(storage, name, text) : phone.writeFile(area, name, text).then(onMirrorWritten),
    }
    this.own = new StoredFile(files, 'local', fileOf('app'))
    this.mirror = new StoredFile(files, 'shared', fileOf('app'))
    this.keyboards = KEYBOARD_WRITERS.map((writer) => new StoredFile(files, 'shared', fileOf(writer)))
  }

  /** True while saved records exist and neither copy of them has been usable. */
  get loadFailed(): boolean {
    const conditions = [this.own.condition, this.mirror.condition]
    return !this.hasLoaded && !conditions.includes('good') && !conditions.every((found) => found === 'missing')
  }

  /** Reads what is new in the app's two copies. Each restores the other, and a second browser tab writes both. */
  async readOwn(): Promise<Snapshot[]> {
    const found = [await this.own.read(), await this.mirror.read(this.own)]
    this.hasLoaded = !this.loadFailed
    return found.filter((snapshot) => snapshot !== null)
  }

  async readKeyboards(): Promise<Snapshot[]> {
    const found = await Promise.all(this.keyboards.map((file) => file.read()))
    return found.filter((snapshot) => snapshot !== null)
  }

  /** Resolves to whether both copies were saved. Words are left out, so that a forgotten one cannot linger here. */
  async write(snapshot: Snapshot): Promise<boolean> {
    const { clearedAt, deletions } = snapshot.learned
    const own = { ...snapshot, learned: this.deletionsOf(clearedAt, deletions) }
    const results = await Promise.all([
      this.mirror.write({ ...own, stickers: this.withoutStrokes(own.stickers) }),
      this.own.write(own),
    ])
    return results.every(Boolean)
  }
}

/** The keyboard shows only a sticker's picture, and cannot spare the memory for its drawing. */
function withoutStrokes(stickers: Snapshot['stickers']): Snapshot['stickers'] {
  return Object.fromEntries(
    Object.entries(stickers).map(([id, entry]) => [
      id,
      entry?.value ? { ...entry, value: { ...entry.value, strokes: null } } : entry,
    ]),
  )
}
