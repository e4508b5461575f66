import type { TypingMemory } from '@/engine/learning/types'
import { Observable } from '@/engine/Observable'
import type { TextFiles } from '@/sharing/files'
import { deletionsOnly, withBoundedDeletions, withoutAnyWords, withoutWord } from '@/sharing/learned'
import { localDate, quotaOn, withQuota } from '@/sharing/quota'
import type { AiCheckQuota, Phrase, Settings, Shortcut, Sticker } from '@/sharing/records'
import { EMPTY_SNAPSHOT, merge, type SettingValues, type Snapshot } from '@/sharing/snapshot'
import { withValues } from '@/sharing/stamped'
import { TaskQueue } from '@/sharing/TaskQueue'
import { phrasesOf, settingsOf, shortcutsOf, stickersOf } from '@/sharing/views'

import { KeyboardFiles } from './KeyboardFiles'
import { updateMemory, withMemory } from './memorySync'

/** Typing is saved after a pause of between one and two of these. */
export const IDLE_MS = 1000
const MAX_RECENT_EMOJI = 32
const NO_EMOJI: readonly string[] = []

export interface KeyboardState {
  settings: Settings
  shortcuts: readonly Shortcut[]
  /** In the user's order, hidden ones too. */
  phrases: readonly Phrase[]
  stickers: readonly Sticker[]
  aiQuota: AiCheckQuota
  recentEmoji: readonly string[]
  saveFailed: boolean
}

/** The keyboard's saved state. It works from defaults until the first `refresh`, and failing files never stop it. */
export class KeyboardStore extends Observable<KeyboardState> {
  private readonly files: KeyboardFiles
  private readonly queue = new TaskQueue()
  private snapshot = EMPTY_SNAPSHOT
  /** The memory's revision when it last held exactly the snapshot's words. */
  private storedRevision: number | null = null
  private idleTimer: ReturnType<typeof setTimeout> | null = null
  private hasTypedLately = false

  constructor(
    files: TextFiles,
    private readonly memory: TypingMemory,
    private readonly now: () => number,
  ) {
    super({
      settings: settingsOf({}),
      shortcuts: shortcutsOf({}),
      phrases: phrasesOf({}),
      stickers: [],
      aiQuota: quotaOn({}, localDate(now())),
      recentEmoji: NO_EMOJI,
      saveFailed: false,
    })
    this.files = new KeyboardFiles(files)
  }

  /** Takes in what the other writers have changed, then saves. Unchanged files are neither parsed nor written. */
  refresh(fullAccess: boolean): Promise<void> {
    this.takeMemory()
    return this.queue.run(async () => {
      // Own files first: the single uses that they hold must be known before a "delete all" can remove them.
      this.absorb(await this.files.readOwn())
      this.absorb(await this.files.readOthers(fullAccess))
      await this.save()
    })
  }

  updateSettings(patch: Partial<SettingValues>): void {
    this.saveNow({ settings: withValues(this.snapshot.settings, patch, this.now()) })
  }

  forgetWord(word: string): void {
    this.memory.forget(word)
    this.saveNow({ learned: withoutWord(this.snapshot.learned, word, this.now()) })
  }

  forgetAllWords(): void {
    this.memory.forgetAll()
    const { learned, personal } = this.snapshot
    const now = this.now()
    // A mark that no copy needs would wipe the other keyboard's words on the day that Full Access is granted.
    const emptied = this.files.holdsOnlyCopy ? deletionsOnly(learned) : withoutAnyWords(learned, now)
    this.saveNow({ learned: emptied, personal: withValues(personal, { seenOnce: [] }, now) })
  }

  setAiQuota(quota: AiCheckQuota): void {
    this.saveNow({ aiChecks: withQuota(this.snapshot.aiChecks, this.files.writer, quota) })
  }

  noteEmoji(emoji: string): void {
    const others = this.getState().recentEmoji.filter((other) => other !== emoji)
    const recentEmoji = [emoji, ...others].slice(0, MAX_RECENT_EMOJI)
    this.change({ personal: withValues(this.snapshot.personal, { recentEmoji }, this.now()) })
    this.noteTyping()
  }

  /** Called on every key, so it only sets a flag: restarting a timer is a native call on a phone. */
  noteTyping(): void {
    if (this.idleTimer === null) this.waitForPause()
    else this.hasTypedLately = true
  }

  /** Saves now. A failure shows as `saveFailed`, and the next save tries again. */
  flush(): Promise<void> {
    if (this.idleTimer !== null) clearTimeout(this.idleTimer)
    this.idleTimer = null
    return this.queue.run(async () => {
      this.absorb(await this.files.readOwn())
      await this.save()
    })
  }

  private waitForPause(): void {
    this.hasTypedLately = false
    this.idleTimer = setTimeout(() => (this.hasTypedLately ? this.waitForPause() : void this.flush()), IDLE_MS)
  }

  private saveNow(sections: Partial<Snapshot>): void {
    this.change(sections)
    void this.flush()
  }

  private async save(): Promise<void> {
    this.takeMemory()
    this.snapshot = { ...this.snapshot, learned: withBoundedDeletions(this.snapshot.learned) }
    const saveFailed = !(await this.files.write(this.snapshot)) || this.hasWordsWaitingForOwnFile()
    if (saveFailed !== this.getState().saveFailed) this.setState({ ...this.getState(), saveFailed })
  }

  private hasWordsWaitingForOwnFile(): boolean {
    return !this.files.hasReadOwnWords && this.memory.toData().words.length > 0
  }

  /** Waits for the keyboard's own file, since a deletion recorded there would void words that were taken before. */
  private takeMemory(): void {
    if (!this.files.hasReadOwnWords || this.memory.revision === this.storedRevision) return
    this.snapshot = withMemory(this.snapshot, this.memory, this.now())
    this.storedRevision = this.memory.revision
  }

  private absorb(found: Snapshot[]): void {
    const before = this.snapshot
    const after = found.reduce(merge, before)
    if (after.learned !== before.learned || after.personal.seenOnce !== before.personal.seenOnce) {
      updateMemory(this.memory, before, after)
      this.storedRevision = null
    }
    this.change(after)
  }

  /** Keeps each part of the state that has not changed, so that nothing is redrawn or indexed again. */
  private change(sections: Partial<Snapshot>): void {
    const before = this.snapshot
    const after = (this.snapshot = { ...before, ...sections })
    const state = this.getState()
    const aiQuota = quotaOn(after.aiChecks, localDate(this.now()))
    const next: KeyboardState = {
      settings: after.settings === before.settings ? state.settings : settingsOf(after.settings),
      shortcuts: after.shortcuts === before.shortcuts ? state.shortcuts : shortcutsOf(after.shortcuts),
      phrases: after.phrases === before.phrases ? state.phrases : phrasesOf(after.phrases),
      stickers: after.stickers === before.stickers ? state.stickers : stickersOf(after.stickers),
      aiQuota: aiQuota.date === state.aiQuota.date && aiQuota.used === state.aiQuota.used ? state.aiQuota : aiQuota,
      recentEmoji: after.personal.recentEmoji?.value ?? NO_EMOJI,
      saveFailed: state.saveFailed,
    }
    const names = Object.keys(next) as (keyof KeyboardState)[]
    if (names.some((name) => next[name] !== state[name])) this.setState(next)
  }
}
