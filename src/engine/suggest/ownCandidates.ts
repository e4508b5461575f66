import { mostUsed, type UsedWord } from '../learning/WordTable'
import type { Aim } from './aims'
import { type Candidate, candidateOf } from './candidates'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

const OWN_COMPLETIONS = 4
/** A slip in a learned word is looked for only after this many letters, and only in a word this long. */
const SURE_LETTERS = 2
const MIN_LETTERS = 5

/** The user's own words that the typed letters begin. */
export function ownCompletions(key: string, context: WordContext): Candidate[] {
  const { lexicon, memory } = context
  const used = key === '' ? memory.words.favourites(lexicon.lang) : memory.words.completions(key)
  const followers = context
    .ownFollowers()
    .filter((other) => other.startsWith(key) && memory.words.get(other)?.lang === lexicon.lang)
  const keys = new Set([...followers.slice(0, OWN_COMPLETIONS), ...used.map((word) => word.key)])
  keys.delete(key)
  return offerable([...keys], context, WEIGHTS[lexicon.lang].unfinished)
}

/** The learned words that the touches were aimed at, or that are one slip from the typed letters. */
export function ownWholeWords(key: string, aims: Aim[], context: WordContext): Candidate[] {
  const aimedAt = aims.filter((aim) => context.memory.words.get(aim.key)?.isNew)
  if (aimedAt.length > 0) return aimedAt.flatMap((aim) => offerable([aim.key], context, aim.slipCost))
  if (key.length < MIN_LETTERS) return []
  const near: UsedWord[] = []
  const words = context.memory.words.startingWith(key.slice(0, SURE_LETTERS))
  const third = key[SURE_LETTERS]
  const last = key[key.length - 1]
  for (let index = 0; index < words.length; index++) {
    const other = words[index].key
    // A quick test first: one slip leaves either the third letter or the last as it was.
    if (other[SURE_LETTERS] !== third && other[other.length - 1] !== last) continue
    if (words[index].isNew && isOneSlipApart(key, other)) near.push(words[index])
  }
  const keys = mostUsed(near, OWN_COMPLETIONS).map((word) => word.key)
  return offerable(keys, context, WEIGHTS[context.lexicon.lang].extraLetter)
}

function offerable(keys: string[], context: WordContext, slipCost: number): Candidate[] {
  return keys.flatMap((key) => {
    const word = context.lexicon.find(key)
    return context.mayOffer(key, word) ? [candidateOf(context, key, word, slipCost)] : []
  })
}

function isOneSlipApart(typed: string, word: string): boolean {
  const longer = typed.length - word.length
  if (longer > 1 || longer < -1 || typed === word) return false
  let at = SURE_LETTERS
  while (typed[at] === word[at]) at++
  if (typed.slice(longer < 0 ? at : at + 1) === word.slice(longer > 0 ? at : at + 1)) return true
  return typed[at] === word[at + 1] && typed[at + 1] === word[at] && typed.slice(at + 2) === word.slice(at + 2)
}
