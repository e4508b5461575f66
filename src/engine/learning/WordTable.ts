import type { Lang } from '../language'
import { lowerBound } from '../lexicon/lookup'
import type { LearnedWord } from './types'

/** A word that the user has kept at least twice. */
export interface UsedWord extends LearnedWord {
  key: string
  /** Whether it is outside the dictionaries, which makes it a learned word. */
  isNew: boolean
}

const LEARNED_LIMIT = 10_000
const DICTIONARY_LIMIT = 4000
const FAVOURITES = 8
const COMPLETIONS = 4
/** Prefixes up to this long have many words each, so their most used are kept at hand. */
const SHORT_PREFIX = 2
/** Bounds the work for one key, however many words share a prefix. */
const SCAN_LIMIT = 200

/** The user's words by key and by prefix. When it is full, those unused for longest make way. */
export class WordTable {
  /** How often all of each language's words were used. */
  readonly totals: Record<Lang, number> = { en: 0, ar: 0 }
  // Both maps run from the least recently used.
  private readonly learned = new Map<string, UsedWord>()
  private readonly fromDictionary = new Map<string, UsedWord>()
  private readonly sortedKeys: string[]
  private readonly sortedWords: UsedWord[]
  /** The most used words, once asked for: by short prefix, and by language under `languageKey`. */
  private readonly leaders = new Map<string, UsedWord[]>()

  constructor(words: UsedWord[] = []) {
    const newestFirst = [...words].sort((a, b) => a.lastUsed - b.lastUsed).reverse()
    const kept = new Map<string, UsedWord>()
    const room = { learned: LEARNED_LIMIT, fromDictionary: DICTIONARY_LIMIT }
    for (const word of newestFirst) {
      if (!kept.has(word.key) && room[word.isNew ? 'learned' : 'fromDictionary']-- > 0) kept.set(word.key, word)
    }
    for (const word of [...kept.values()].reverse()) this.enter(word)
    this.sortedKeys = [...kept.keys()].sort()
    this.sortedWords = this.sortedKeys.map((key) => kept.get(key) as UsedWord)
  }

  get(key: string): UsedWord | undefined {
    return this.learned.get(key) ?? this.fromDictionary.get(key)
  }

  all(): UsedWord[] {
    return [...this.learned.values(), ...this.fromDictionary.values()]
  }

  /** Adds a word, or replaces the one with its key. */
  put(word: UsedWord): void {
    const place = lowerBound(this.sortedKeys, word.key)
    const old = this.get(word.key)
    if (old) {
      this.leave(old)
      this.sortedWords[place] = word
    } else {
      this.sortedKeys.splice(place, 0, word.key)
      this.sortedWords.splice(place, 0, word)
    }
    this.enter(word)

    for (const listKey of listKeysOf(word)) {
      const list = this.leaders.get(listKey)
      if (!list || (old && old.count > word.count)) this.leaders.delete(listKey)
      else this.leaders.set(listKey, mostUsed([...list.filter((other) => other !== old), word], FAVOURITES))
    }
    const group = this.groupOf(word)
    if (group.size > (word.isNew ? LEARNED_LIMIT : DICTIONARY_LIMIT)) this.remove(group.keys().next().value as string)
  }

  remove(key: string): void {
    const word = this.get(key)
    if (!word) return
    const place = lowerBound(this.sortedKeys, key)
    this.sortedKeys.splice(place, 1)
    this.sortedWords.splice(place, 1)
    this.leave(word)
    for (const listKey of listKeysOf(word)) if (this.leaders.get(listKey)?.includes(word)) this.leaders.delete(listKey)
  }

  /** The most used words of a language. */
  favourites(lang: Lang): readonly UsedWord[] {
    return this.leadersOf(languageKey(lang), () => this.sortedWords.filter((word) => word.lang === lang))
  }

  /** The most used words with a prefix. */
  completions(prefix: string): readonly UsedWord[] {
    if (prefix.length > SHORT_PREFIX) return mostUsed(this.startingWith(prefix), COMPLETIONS)
    return this.leadersOf(prefix, () => this.startingWith(prefix, Infinity)).slice(0, COMPLETIONS)
  }

  /** The words with a prefix, or the first so many of them. */
  startingWith(prefix: string, most = SCAN_LIMIT): UsedWord[] {
    const start = lowerBound(this.sortedKeys, prefix)
    const limit = Math.min(this.sortedKeys.length, start + most)
    return this.sortedWords.slice(start, lowerBound(this.sortedKeys, `${prefix}\uffff`, start, limit))
  }

  private leadersOf(listKey: string, among: () => UsedWord[]): UsedWord[] {
    const list = this.leaders.get(listKey) ?? mostUsed(among(), FAVOURITES)
    if (list.length > 0) this.leaders.set(listKey, list)
    return list
  }

  private groupOf(word: UsedWord): Map<string, UsedWord> {
    return word.isNew ? this.learned : this.fromDictionary
  }

  private enter(word: UsedWord): void {
    this.groupOf(word).set(word.key, word)
    this.totals[word.lang] += word.count
  }

  private leave(word: UsedWord): void {
    this.groupOf(word).delete(word.key)
    this.totals[word.lang] -= word.count
  }
}

/** No word starts with a space. */
function languageKey(lang: Lang): string {
  return ` ${lang}`
}

function listKeysOf({ key, lang }: UsedWord): string[] {
  return [...new Set([languageKey(lang), key.slice(0, 1), key.slice(0, SHORT_PREFIX)])]
}

/** The `limit` most used, in one pass. Ties go by key, so that the result does not depend on the order given. */
export function mostUsed<Item extends { key: string; count: number }>(items: readonly Item[], limit: number): Item[] {
  const best: Item[] = []
  let floor = 0
  for (let index = 0; index < items.length; index++) {
    const item = items[index]
    if (item.count < floor || (item.count === floor && best.length === limit && item.key > best[limit - 1].key))
      continue
    let place = Math.min(best.length, limit - 1)
    for (; place > 0 && outranks(item, best[place - 1]); place--) best[place] = best[place - 1]
    best[place] = item
    if (best.length === limit) floor = best[limit - 1].count
  }
  return best
}

function outranks(item: { key: string; count: number }, other: { key: string; count: number }): boolean {
  return item.count > other.count || (item.count === other.count && item.key < other.key)
}
