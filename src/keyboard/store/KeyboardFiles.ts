import { fileOf, KEYBOARD_WRITERS, type KeyboardWriter, type TextFiles } from '@/sharing/files'
import { deletionsOnly } from '@/sharing/learned'
import { EMPTY_SNAPSHOT, type Snapshot } from '@/sharing/snapshot'
import { StoredFile } from '@/sharing/StoredFile'

/** Which files a keyboard reads and writes, and what it takes from each, with and without Full Access. */
export class KeyboardFiles {
  readonly writer: KeyboardWriter
  private readonly local: StoredFile
  private readonly shared: StoredFile
  /** The app's shortcuts, phrases and stickers as last seen, apart so that typing does not rewrite them. */
  private readonly synced: StoredFile
  private readonly personal: StoredFile
  private others: StoredFile[] = []
  private fullAccess: boolean | null = null

  constructor(private readonly files: TextFiles) {
    this.writer = files.writer ?? 'keyboard'
    this.local = new StoredFile(files, 'local', fileOf(this.writer))
    this.shared = new StoredFile(files, 'shared', fileOf(this.writer))
    this.synced = new StoredFile(files, 'local', `${this.writer}-synced.json`)
    this.personal = new StoredFile(files, 'local', `${this.writer}-personal.json`)
  }

  get hasReadOwnWords(): boolean {
    return this.local.isRead
  }

  /** True if this keyboard's words have never left its own file, and that file is sound. */
  get holdsOnlyCopy(): boolean {
    return !this.fullAccess && this.shared.condition === 'missing' && ['good', 'missing'].includes(this.local.condition)
  }

  /** Reads what is new in the keyboard's own files, which a second instance of it may have written. */
  async readOwn(): Promise<Snapshot[]> {
    const found = await Promise.all([this.local, this.synced, this.personal].map((file) => file.read()))
    found.push(await this.shared.read(this.local))
    return found.filter((snapshot) => snapshot !== null)
  }

  /** Reads what the other writers have changed. iOS may allow this without Full Access, so it is always tried. */
  async readOthers(fullAccess: boolean): Promise<Snapshot[]> {
    if (fullAccess !== this.fullAccess) {
      // What is taken from a file depends on the access, so unchanged files must be read afresh.
      const keyboards = fullAccess ? KEYBOARD_WRITERS.filter((writer) => writer !== this.writer) : []
      this.others = ['app' as const, ...keyboards].map((writer) => new StoredFile(this.files, 'shared', fileOf(writer)))
      this.fullAccess = fullAccess
    }
    const found = await Promise.all(this.others.map((file) => file.read()))
    return found
      .filter((snapshot) => snapshot !== null)
      .map((snapshot) => (fullAccess ? { ...snapshot, personal: {} } : takenWithoutAccess(snapshot)))
  }

  /** Resolves to whether everything was saved. */
  async write({ settings, learned, aiChecks, shortcuts, phrases, stickers, personal }: Snapshot): Promise<boolean> {
    const own = { settings, learned, aiChecks }
    const isLocalSaved = await this.local.write(own)
    const results = await Promise.all([
      this.synced.write({ shortcuts, phrases, stickers }),
      this.personal.write({ personal }),
      !this.fullAccess || this.shared.write(own, this.local),
    ])
    return isLocalSaved && results.every(Boolean)
  }
}

/** Deletions are taken too: the app cannot see that access was withdrawn, and still offers to delete words. */
function takenWithoutAccess({ shortcuts, phrases, stickers, learned }: Snapshot): Snapshot {
  return { ...EMPTY_SNAPSHOT, shortcuts, phrases, stickers, learned: deletionsOnly(learned) }
}
