import type { LearnedPair, LearnedWord } from '@/engine/learning/types'
import { hashText } from '@/engine/lexicon/lookup'
import { wordKey } from '@/engine/lexicon/wordKey'

import { mergeMaps, stampAfter } from './stamped'

export const MAX_DELETIONS = 1000

/**
 * Learned words, and the deletions that this copy has carried out. A copy's words count only if it already knew of
 * every deletion that concerns them. So an old copy cannot bring a word back, a word learned again stays, and no
 * clock has to be right.
 */
export interface Learned {
  words: readonly LearnedWord[]
  pairs: readonly LearnedPair[]
  /** The stamp of the last "delete all". It stands for every deletion up to then. */
  clearedAt: number
  /** The stamp of each later deletion, by the word's hash. */
  deletions: Readonly<Record<string, number>>
}

export const NOTHING_LEARNED: Learned = { words: [], pairs: [], clearedAt: 0, deletions: {} }

export const keyOfWord = ({ word }: LearnedWord): string => wordKey(word)
export const keyOfPair = ({ first, second }: LearnedPair): string => wordKey(`${first} ${second}`)

function hashOf(word: string): string {
  return `#${(hashText(wordKey(word)) >>> 0).toString(36)}`
}

function nextStamp(learned: Learned, now: number): number {
  const latest = Object.values(learned.deletions).reduce((a, b) => Math.max(a, b), learned.clearedAt)
  return stampAfter(latest, now)
}

export function withoutWord(learned: Learned, word: string, now: number): Learned {
  const deletions = { [hashOf(word)]: nextStamp(learned, now) }
  return mergeLearned(learned, { ...NOTHING_LEARNED, clearedAt: learned.clearedAt, deletions })
}

export function withoutAnyWords(learned: Learned, now: number): Learned {
  return { ...NOTHING_LEARNED, clearedAt: nextStamp(learned, now) }
}

export function deletionsOnly(learned: Learned): Learned {
  return { ...learned, words: [], pairs: [] }
}

/** Folds the older deletions into `clearedAt`. Only for a keyboard: other copies then take their words from this one. */
export function withBoundedDeletions(learned: Learned): Learned {
  const stamps = Object.values(learned.deletions)
  if (stamps.length <= MAX_DELETIONS) return learned
  const clearedAt = stamps.sort((a, b) => b - a)[MAX_DELETIONS / 2]
  return { ...learned, clearedAt, deletions: deletionsAfter(learned.deletions, clearedAt) }
}

/** Keeps `ours`, or its lists, as they are where `theirs` changes nothing. */
export function mergeLearned(ours: Learned, theirs: Learned): Learned {
  const clearedAt = Math.max(ours.clearedAt, theirs.clearedAt)
  const allDeletions = mergeMaps(ours.deletions, theirs.deletions, (challenger, holder) => challenger > holder)
  const deletions = deletionsAfter(allDeletions, clearedAt)
  const [a, b] = [survivors(ours, clearedAt, deletions), survivors(theirs, clearedAt, deletions)]
  const words = union(a.words, b.words, keyOfWord)
  const pairs = union(a.pairs, b.pairs, keyOfPair)
  const isSame = words === ours.words && pairs === ours.pairs && deletions === ours.deletions
  return isSame && clearedAt === ours.clearedAt ? ours : { words, pairs, clearedAt, deletions }
}

function deletionsAfter(deletions: Learned['deletions'], clearedAt: number): Learned['deletions'] {
  const all = Object.entries(deletions)
  const later = all.filter(([, stamp]) => stamp > clearedAt)
  return later.length === all.length ? deletions : Object.fromEntries(later)
}

function survivors(copy: Learned, clearedAt: number, deletions: Learned['deletions']): Learned {
  if (copy.clearedAt < clearedAt) return NOTHING_LEARNED
  const unseen = new Set(Object.keys(deletions).filter((hash) => copy.deletions[hash] !== deletions[hash]))
  if (unseen.size === 0) return copy
  const isKept = (word: string) => !unseen.has(hashOf(word))
  return {
    ...copy,
    words: copy.words.filter(({ word }) => isKept(word)),
    pairs: copy.pairs.filter(({ first, second }) => isKept(first) && isKept(second)),
  }
}

function union<Entry extends LearnedWord | LearnedPair>(
  ours: readonly Entry[],
  theirs: readonly Entry[],
  keyOf: (entry: Entry) => string,
): readonly Entry[] {
  if (theirs.length === 0) return ours
  if (ours.length === 0) return theirs
  const byKey = new Map<string, Entry>()
  for (const entry of ours) byKey.set(keyOf(entry), entry)
  let hasChanged = false
  for (const entry of theirs) {
    const key = keyOf(entry)
    const holder = byKey.get(key)
    if (holder && !isMoreUsed(entry, holder)) continue
    byKey.set(key, entry)
    hasChanged = true
  }
  return hasChanged ? [...byKey.values()] : ours
}

function isMoreUsed<Entry extends LearnedWord | LearnedPair>(challenger: Entry, holder: Entry): boolean {
  if (challenger.count !== holder.count) return challenger.count > holder.count
  if (challenger.lastUsed !== holder.lastUsed) return challenger.lastUsed > holder.lastUsed
  return spellingOf(challenger) > spellingOf(holder)
}

function spellingOf(entry: LearnedWord | LearnedPair): string {
  return 'word' in entry ? entry.word + entry.lang : `${entry.first} ${entry.second}`
}
