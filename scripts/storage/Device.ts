import { langOfWord } from '@/engine/language'
import { UserMemory } from '@/engine/learning/UserMemory'
import { KeyboardStore } from '@/keyboard/store/KeyboardStore'
import type { KeyValueStorage } from '@/services/longText'
import type { KeyboardWriter, TextFiles } from '@/sharing/files'
import { type AppStore, createAppStore } from '@/store/createAppStore'
import { refreshFromKeyboard } from '@/store/sync'

const ANDROID_ROW_BYTES = 2 * 1024 * 1024

/** A phone's storage for tests and benches, with the app and both keyboards as separate processes on top of it. */
export class Device {
  /** By path: `shared/NAME`, `local/NAME`, or `async/KEY` for the app's AsyncStorage. */
  readonly disk = new Map<string, string>()
  /** The paths that each process has written, in order. */
  readonly writes: { by: string; path: string }[] = []
  readonly removedPictures: string[] = []
  fullAccess = true
  /** Apple documents that a keyboard can read the shared container without Full Access. Devices may disagree. */
  canReadWithoutAccess = true
  time = new Date(2027, 0, 6, 12).getTime()
  /** Runs before each access. It may wait, or throw to make the access fail. */
  onAccess: (kind: 'read' | 'write', path: string, text?: string) => void | Promise<void> = () => {}
  private lastId = 0

  readonly storage: KeyValueStorage = {
    getItem: async (key) => {
      const row = await this.read(`async/${key}`)
      if (row !== null && Buffer.byteLength(row) > ANDROID_ROW_BYTES) throw new Error('Row too big')
      return row
    },
    setItem: (key, value) => this.write('app', `async/${key}`, value),
    getAllKeys: async () => [...this.disk.keys()].flatMap((path) => /^async\/(.*)/.exec(path)?.[1] ?? []),
    multiRemove: async (keys) => keys.forEach((key) => this.disk.delete(`async/${key}`)),
  }

  async openApp(): Promise<AppStore> {
    const store = createAppStore({
      storage: this.storage,
      phone: {
        readFile: (area, name) => this.read(`${area}/${name}`),
        writeFile: (area, name, text) => this.write('app', `${area}/${name}`, text),
        readStatus: async () => ({ keyboardAdded: true, fullAccess: this.fullAccess }),
      },
      now: () => this.time,
      newId: () => `id-${++this.lastId}`,
      onSharedFileWritten: () => {},
      removeStickerFiles: async ({ filePath }) => void this.removedPictures.push(filePath),
    })
    await store.dispatch(refreshFromKeyboard())
    return store
  }

  /** A keyboard whose process has started, and which has not read anything yet. */
  startKeyboard(writer: KeyboardWriter = 'keyboard') {
    const files: TextFiles = {
      writer,
      readFile: async (area, name) => {
        if (area === 'shared' && !this.fullAccess && !this.canReadWithoutAccess) throw new Error('Not permitted')
        return this.read(`${area}/${name}`)
      },
      writeFile: async (area, name, text) => {
        if (area === 'shared' && !this.fullAccess) throw new Error('Not permitted')
        return this.write(writer, `${area}/${name}`, text)
      },
    }
    const memory = new UserMemory()
    const store = new KeyboardStore(files, memory, () => this.time)
    const type = (word: string, before = '') =>
      memory.record({ word, lang: langOfWord(word) ?? 'en', before, isNew: true, time: this.time })
    return {
      store,
      memory,
      type,
      learn: (word: string, before = '') => [1, 2].forEach(() => type(word, before)),
      show: () => store.refresh(this.fullAccess),
    }
  }

  async openKeyboard(writer?: KeyboardWriter) {
    const keyboard = this.startKeyboard(writer)
    await keyboard.show()
    return keyboard
  }

  pathsHolding(text: string): string[] {
    return [...this.disk].filter(([, held]) => held.toLowerCase().includes(text.toLowerCase())).map(([path]) => path)
  }

  private async read(path: string): Promise<string | null> {
    await this.onAccess('read', path)
    return this.disk.get(path) ?? null
  }

  private async write(by: string, path: string, text: string): Promise<void> {
    await this.onAccess('write', path, text)
    this.disk.set(path, text)
    this.writes.push({ by, path })
  }
}

/** Lets every read and write that is under way finish. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}
