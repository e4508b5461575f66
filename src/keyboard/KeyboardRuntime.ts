import { createTypingEngine } from '@/engine/createTypingEngine'
import type { TypingSession } from '@/engine/editing/TypingSession'
import { type Lang, LANGS } from '@/engine/language'
import type { RowStyle } from '@/engine/layout/letterRows'
import type { UserMemory } from '@/engine/learning/UserMemory'
import { Observable } from '@/engine/Observable'
import type { Suggester } from '@/engine/suggest/Suggester'

import type { HostEnvironment, KeyboardHost } from './host/KeyboardHost'
import { type KeyboardState, KeyboardStore } from './store/KeyboardStore'

const BEFORE_CONNECTING: HostEnvironment = {
  visible: false,
  fullAccess: false,
  needsNextKeyboardKey: false,
  scheme: 'light',
  screenHeight: 844,
  clipboardStamp: 0,
}

/** Joins the engine, the saved state and the host. Its own state is the host's environment. */
export class KeyboardRuntime extends Observable<HostEnvironment> {
  readonly rowStyle: RowStyle
  readonly session: TypingSession
  readonly suggester: Suggester
  readonly memory: UserMemory
  readonly store: KeyboardStore
  private readonly requestedLangs = new Set<Lang>()
  private applied: KeyboardState | null = null

  constructor(readonly host: KeyboardHost) {
    super(BEFORE_CONNECTING)
    this.rowStyle = host.platform === 'ios' ? 'ios' : 'android'
    const engine = createTypingEngine(this.rowStyle, {
      send: (command) => {
        host.send(command)
        this.store.noteTyping()
      },
      now: Date.now,
    })
    this.session = engine.session
    this.suggester = engine.suggester
    this.memory = engine.memory
    this.store = new KeyboardStore(host, engine.memory, Date.now)
    this.store.subscribe(() => this.applyStore())
    this.applyStore()
  }

  /** Connects to the host. The result disconnects and saves. */
  start(): () => void {
    const disconnect = this.host.connect({
      onField: (report) => this.session.receive(report),
      onEnvironment: (environment) => this.enter(environment),
      onSharedFilesChanged: () => void this.readFiles(),
    })
    return () => {
      disconnect()
      this.enter({ ...this.getState(), visible: false })
    }
  }

  vibrate(): void {
    if (this.getState().fullAccess && this.store.getState().settings.haptics) this.host.vibrate()
  }

  forgetWord(word: string): void {
    this.store.forgetWord(word)
    this.session.refresh()
  }

  forgetAllWords(): void {
    this.store.forgetAllWords()
    this.session.refresh()
  }

  private enter(next: HostEnvironment): void {
    const last = this.getState()
    this.setState(next)
    if (next.visible && (!last.visible || next.fullAccess !== last.fullAccess)) {
      for (const lang of LANGS) void this.loadDictionary(lang)
      void this.readFiles()
    } else if (last.visible && !next.visible) {
      this.session.suspend()
      void this.store.flush()
    }
    // The first value is only where the system starts, and must not override the user's default language.
    if (last.systemLang && next.systemLang && next.systemLang !== last.systemLang) {
      this.session.setLanguage(next.systemLang)
    }
  }

  private async loadDictionary(lang: Lang): Promise<void> {
    if (this.requestedLangs.has(lang)) return
    this.requestedLangs.add(lang)
    try {
      this.suggester.load(lang, await this.host.loadAsset(`${lang}.lex`))
    } catch {
      // The keys work without a dictionary, and the next showing tries again.
      this.requestedLangs.delete(lang)
      return
    }
    this.session.refresh()
  }

  private async readFiles(): Promise<void> {
    await this.store.refresh(this.getState().fullAccess)
    this.session.refresh()
  }

  private applyStore(): void {
    const last = this.applied
    const next = (this.applied = this.store.getState())
    if (next.settings !== last?.settings) this.session.configure(next.settings)
    if (next.shortcuts !== last?.shortcuts) this.session.setShortcuts(next.shortcuts)
  }
}
