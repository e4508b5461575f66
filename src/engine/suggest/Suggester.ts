import type { Lang } from '../language'
import type { RowStyle } from '../layout/letterRows'
import type { UserMemory } from '../learning/UserMemory'
import type { Ranking, WordQuery, WordSource } from './types'

export class Suggester implements WordSource {
  constructor(
    readonly memory: UserMemory,
    readonly rowStyle: RowStyle,
  ) {}

  load(_lang: Lang, _buffer: ArrayBuffer): void {}

  rank(_query: WordQuery): Ranking {
    return { words: [], correction: null, standing: 'unknown' }
  }

  isKnown(word: string): boolean {
    return this.memory.has(word)
  }

  isProtected(word: string): boolean {
    return this.memory.has(word)
  }

  islamicCapital(_word: string): string | null {
    return null
  }

  transliterate(_latin: string): string | null {
    return null
  }
}
