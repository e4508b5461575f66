import type { FileArea, TextFiles } from './files'
import { decode, encode, FORMAT_VERSION } from './format'
import type { Snapshot } from './snapshot'

const NOTHING_TO_SAVE = encode({})

type Condition = 'unread' | 'unreadable' | 'missing' | 'damaged' | 'good'

/**
 * One file in the shared format. Read it and merge before each write: another instance of its writer may have changed
 * it, or the last write may have been cut short. Neither method rejects.
 */
export class StoredFile {
  condition: Condition = 'unread'
  private text: string | null = null
  private saved: Partial<Snapshot> | null = null

  constructor(
    private readonly files: TextFiles,
    private readonly area: FileArea,
    private name: string,
  ) {}

  /** Whether what the file held is known, so that writing it can lose nothing. */
  get isRead(): boolean {
    return this.condition !== 'unread' && this.condition !== 'unreadable'
  }

  /** The contents, or null if there is nothing usable or new. A `twin` that holds the same text counts as not new. */
  async read(twin?: StoredFile): Promise<Snapshot | null> {
    let text: string | null
    try {
      text = await this.files.readFile(this.area, this.name)
    } catch {
      return this.found('unreadable', null)
    }
    if (text === null) return this.found('missing', null)
    if (text === this.text) return null
    if (text === twin?.text) return this.found(twin.condition, twin.text)

    const contents = decode(text)
    if (contents === 'newer') return this.readBesideNewerFile()
    this.found(contents === 'damaged' ? 'damaged' : 'good', text)
    return contents === 'damaged' ? null : contents
  }

  /**
   * Resolves to whether the file now holds these sections. Writes only if they differ from what it holds, and never
   * puts mere defaults in place of a file that it could not use. A `twin` that holds them spares encoding them again.
   */
  async write(sections: Partial<Snapshot>, twin?: StoredFile): Promise<boolean> {
    if (this.holds(sections)) return true
    const text = (twin?.holds(sections) && twin.text) || encode(sections)
    if (text !== this.text && (text !== NOTHING_TO_SAVE || this.condition === 'good')) {
      if (!this.isRead) return false
      try {
        await this.files.writeFile(this.area, this.name, text)
      } catch {
        return false
      }
      this.found('good', text)
    }
    if (text === this.text) this.saved = sections
    return true
  }

  private holds(sections: Partial<Snapshot>): boolean {
    const { saved } = this
    const names = Object.keys(sections) as (keyof Snapshot)[]
    return saved !== null && names.every((name) => saved[name] === sections[name])
  }

  /** A later release owns this file. It is left whole, and this release carries on under another name. */
  private async readBesideNewerFile(): Promise<Snapshot | null> {
    const suffix = `.v${FORMAT_VERSION}`
    if (this.name.endsWith(suffix)) return this.found('unreadable', null)
    this.name += suffix
    return this.read()
  }

  private found(condition: Condition, text: string | null): null {
    this.condition = condition
    this.text = text
    this.saved = null
    return null
  }
}
