import { MemoryField } from '../field/MemoryField'
import type { Lang } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { Observable } from '../Observable'
import type { WordSource } from '../suggest/types'
import { TypingSession } from './TypingSession'

const NO_WORDS: WordSource = {
  rank: () => ({ words: [], correction: null, standing: 'unknown' }),
  isKnown: () => false,
  hamzaBefore: () => null,
  islamicCapital: () => null,
  transliterate: () => null,
}

/** A search field inside the keyboard. It has a session of its own, so its keys never reach the other app. */
export class QueryField extends Observable<string> {
  readonly session: TypingSession
  private readonly field = new MemoryField({ kind: 'literal', incognito: true, capitals: 'none', action: 'search' })

  constructor(lang: Lang) {
    super('')
    this.session = new TypingSession({
      send: (command) => {
        this.field.apply(command)
        this.announce()
      },
      words: NO_WORDS,
      swipes: { read: () => [] },
      memory: new UserMemory(),
      now: () => 0,
    })
    this.session.setLanguage(lang)
    this.announce()
  }

  clear(): void {
    this.field.setText('')
    this.announce()
  }

  private announce(): void {
    this.session.receive(this.field.report())
    if (this.field.text !== this.getState()) this.setState(this.field.text)
  }
}
