import { Kind, NO_NODE, ROOT } from '../lexicon/format'
import type { Candidate } from './candidates'
import type { SlipModel } from './SlipModel'
import type { WordContext } from './WordContext'

/** Added when a letter was typed in place of the space. */
const LETTER_FOR_SPACE = 15
/** Taken off for English "a" and "in", which are unstressed and so heard as part of the next word (a lot, in fact). */
const LEANING = { words: ['a', 'in'], saving: 16 }
/** Arabic words are mostly run together after a letter that does not join the next, where it hardly shows. */
const JOINS_ON = /[بت-خس-غف-هيئ]/
const JOINED_WORDS = 35
/** Almost any letters split into rare words, and short abbreviations are the worst. By length, up to four letters. */
const MAX_PART_COSTS = [0, 50, 80, 105, 125]

/** The pairs of dictionary words that the typed letters are, if a space was missed or a key above it was hit. */
export function splits(key: string, context: WordContext, slips: SlipModel): Candidate[] {
  const { lexicon } = context
  const { ngrams } = lexicon
  const { weights } = slips
  const isPart = (word: number, length: number) =>
    lexicon.kind(word) >= Kind.Standard && lexicon.cost(word) <= MAX_PART_COSTS[Math.min(length, 4)]

  const found: Candidate[] = []
  const tryRest = (first: number, end: number, start: number, slipCost: number) => {
    const rest = key.slice(start)
    const second = lexicon.find(rest)
    if (!isPart(second, rest.length)) return
    const afterFirst = ngrams.afterOne(first)
    const cost = context.packedCost(first) + ngrams.cost(afterFirst, second, lexicon.cost(second))
    const score = slipCost + weights.context * cost + (ngrams.hasSeen(afterFirst, second) ? 0 : weights.unseenPair)
    found.push({ key: `${key.slice(0, end)} ${rest}`, words: [first, second], slipCost, score })
  }

  for (let end = 1, first = ROOT; end < key.length; end++) {
    first = lexicon.walk(key[end - 1], first)
    if (first === NO_NODE) break
    if (!isPart(first, end)) continue
    const saving = LEANING.words.includes(key.slice(0, end)) ? LEANING.saving : 0
    tryRest(first, end, end, weights.missedSpace - saving + (JOINS_ON.test(key[end - 1]) ? JOINED_WORDS : 0))
    if (slips.isAboveSpace(key[end])) tryRest(first, end, end + 1, weights.missedSpace + LETTER_FOR_SPACE)
  }
  return found
}
