import type { TypingSession } from '@/engine/editing/TypingSession'
import { type KeyAreaSize, type KeyLayout, layOutKeys } from '@/engine/layout/geometry'
import type { Key, LayoutChoice, PanelName } from '@/engine/layout/keys'
import type { PathPoint, Point } from '@/engine/layout/letterRows'
import { runsRightToLeft } from '@/engine/touch/direction'
import type { KeyTarget } from '@/engine/touch/types'

import type { KeyboardRuntime } from '../KeyboardRuntime'

export interface KeyHandlers {
  /** Keys without it are those of a search inside a panel. */
  onOpenPanel?(panel: PanelName): void
  /** Takes the return key in place of the session. */
  onEnter?(): void
}

function hasSameValues<Shape extends object>(wanted: Shape, actual: Shape): boolean {
  return (Object.keys(wanted) as (keyof Shape)[]).every((name) => wanted[name] === actual[name])
}

/** Joins a set of keys to the session that they type into. */
export class KeyController implements KeyTarget {
  private latest: KeyLayout

  constructor(
    private readonly runtime: KeyboardRuntime,
    private readonly session: TypingSession,
    size: KeyAreaSize,
    private handlers: KeyHandlers,
  ) {
    this.latest = layOutKeys(this.choice(), size)
  }

  setHandlers(handlers: KeyHandlers): void {
    this.handlers = handlers
  }

  /** Tells of anything that may change the layout. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const stops = [this.session, this.runtime, this.runtime.store].map((source) => source.subscribe(listener))
    return () => stops.forEach((stop) => stop())
  }

  /** Keeps its identity until the keys or their size change, so that typing redraws none of them. */
  layout(size: KeyAreaSize = this.latest.size): KeyLayout {
    const choice = this.choice()
    if (!hasSameValues(choice, this.latest.choice) || !hasSameValues(size, this.latest.size)) {
      this.latest = layOutKeys(choice, size)
    }
    return this.latest
  }

  press(key: Key, time: number, touch?: Point): void {
    const { session, handlers } = this
    if (key.kind === 'text') return session.type(key.text, time, touch)
    if (key.kind === 'page') return session.showPage(key.id)
    switch (key.id) {
      case 'space':
        return session.type(' ', time)
      case 'backspace':
        return session.backspace()
      case 'shift':
        return session.pressShift(time)
      case 'language':
        return session.switchLanguage()
      case 'enter':
        return handlers.onEnter ? handlers.onEnter() : session.enter()
      case 'nextKeyboard':
        return this.runtime.host.nextKeyboard()
      default:
        session.endRestore()
        return handlers.onOpenPanel?.(key.id)
    }
  }

  deleteWord(): void {
    this.session.deleteWord()
  }

  moveCaret(steps: number): void {
    this.session.moveCaret(steps)
  }

  isRightToLeft(): boolean {
    return runsRightToLeft(this.session.visibleText(), this.session.getState().lang)
  }

  acceptsSwipe(): boolean {
    return this.session === this.runtime.session && this.session.acceptsSwipe()
  }

  swipe(path: PathPoint[]): void {
    this.session.swipe(path)
  }

  vibrate(): void {
    this.runtime.vibrate()
  }

  private choice(): LayoutChoice {
    const { host, rowStyle, store } = this.runtime
    const { lang, page, traits } = this.session.getState()
    const { fullAccess, needsNextKeyboardKey } = this.runtime.getState()
    const isSearch = !this.handlers.onOpenPanel
    return {
      lang,
      page,
      fieldKind: traits.kind,
      action: isSearch ? 'search' : traits.action,
      rowStyle,
      arabicDigits: store.getState().settings.arabicDigits,
      hasNextKeyboardKey: needsNextKeyboardKey && !isSearch,
      // iOS has an emoji keyboard of its own, and stickers need Full Access.
      hasPicturesKey: !isSearch && (host.platform !== 'ios' || fullAccess),
      isSearch,
    }
  }
}
