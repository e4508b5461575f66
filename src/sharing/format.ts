import type { Lang } from '@/engine/language'
import type { LearnedPair, LearnedWord } from '@/engine/learning/types'

import {
  type Check,
  isLang,
  isObject,
  isPhrasePlace,
  isShortcutOrDeleted,
  isStickerOrDeleted,
  isText,
  isWhole,
  PERSONAL_CHECKS,
  SETTING_CHECKS,
} from './checks'
import type { Learned } from './learned'
import { EMPTY_SNAPSHOT, type Snapshot } from './snapshot'

export const FORMAT_VERSION = 1

export function encode(sections: Partial<Snapshot>): string {
  const { learned, ...rest } = { ...EMPTY_SNAPSHOT, ...sections }
  return JSON.stringify({
    version: FORMAT_VERSION,
    ...rest,
    learned: {
      clearedAt: learned.clearedAt,
      deletions: learned.deletions,
      // Rows take half the space of objects, and parse faster.
      words: learned.words.map(({ word, lang, count, lastUsed }) => [word, lang, count, lastUsed]),
      pairs: learned.pairs.map(({ first, second, count, lastUsed }) => [first, second, count, lastUsed]),
    },
  })
}

/** Never throws. A single bad record is left out; a file whose outline is wrong is `damaged`. */
export function decode(text: string): Snapshot | 'damaged' | 'newer' {
  try {
    const file = objectOf(JSON.parse(text))
    if (isWhole(file.version) && file.version > FORMAT_VERSION) return 'newer'
    if (file.version !== FORMAT_VERSION) return 'damaged'
    return {
      settings: readStamped(file.settings, SETTING_CHECKS),
      shortcuts: readStamped(file.shortcuts, isShortcutOrDeleted),
      phrases: readStamped(file.phrases, isPhrasePlace),
      stickers: readStamped(file.stickers, isStickerOrDeleted),
      learned: readLearned(objectOf(file.learned)),
      aiChecks: readMap(file.aiChecks, isWhole),
      personal: readStamped(file.personal, PERSONAL_CHECKS),
    }
  } catch {
    return 'damaged'
  }
}

function objectOf(value: unknown): Record<string, unknown> {
  if (!isObject(value)) throw new TypeError('Expected an object')
  return value
}

function readMap<Section>(section: unknown, isValid: (value: unknown, name: string) => boolean): Section {
  const source = objectOf(section)
  const valid: Record<string, unknown> = {}
  for (const name of Object.keys(source)) {
    // Names such as `__proto__` and `constructor` would reach past the map itself.
    if (!(name in valid) && isValid(source[name], name)) valid[name] = source[name]
  }
  return valid as Section
}

function readStamped<Section>(section: unknown, checks: Check | Record<string, Check | undefined>): Section {
  return readMap(section, (entry, name) => {
    const check = typeof checks === 'function' ? checks : checks[name]
    return isObject(entry) && isWhole(entry.at) && check !== undefined && check(entry.value)
  })
}

function readLearned({ clearedAt, deletions, words, pairs }: Record<string, unknown>): Learned {
  if (!isWhole(clearedAt)) throw new TypeError('Expected a stamp')
  return {
    clearedAt,
    deletions: readMap(deletions, (stamp) => isWhole(stamp) && stamp > clearedAt),
    words: rowsOf(words)
      .filter((row) => isText(row[0]) && isLang(row[1]))
      .map((row): LearnedWord => ({ word: row[0], lang: row[1] as Lang, count: row[2], lastUsed: row[3] })),
    pairs: rowsOf(pairs)
      .filter((row) => typeof row[0] === 'string' && isText(row[1]))
      .map((row): LearnedPair => ({ first: row[0], second: row[1], count: row[2], lastUsed: row[3] })),
  }
}

function rowsOf(list: unknown): [string, string, number, number][] {
  if (!Array.isArray(list)) throw new TypeError('Expected a list')
  return list.filter((row) => Array.isArray(row) && row[2] > 0 && Number.isFinite(row[2]) && Number.isFinite(row[3]))
}
