import { ASSETS } from '@/content/assets'
import type { DuaEntry } from '@/content/dua/dua'
import { unpackRecords } from '@/content/PackedText'
import { Kind } from '@/engine/lexicon/format'
import { twinKey } from '@/engine/lexicon/wordKey'
import { stripArabicMarks, withBareAlefs } from '@/engine/text/arabic'

import { readSimple } from '../data/sources'
import { readAsset } from '../support/assets'
import { followersOf, type Ngrams, START } from './sphinx'
import { addTo, isOffered, type Vocabulary } from './vocabulary'

/** The share of running text for one use of a word in these texts, and for one use of a pair. */
const SHARES = { word: 5e-8, pair: 1e-6 }
/** A hamza is in doubt unless its spelling is this many times commoner than all its rivals together. */
const CLEAR_LEAD = 4
/** What a quotation follows: nothing, the basmala, or قال تعالى. */
const LEAD_INS = [START, 'الرحيم', 'تعالى']

/** The words of each verse and du'a, as people type them: in everyday spelling, without vowels. */
export function readSacredTexts(): string[][] {
  const dua = unpackRecords<DuaEntry>(readAsset(ASSETS.dua))
  const ownWordings = new Set(dua.filter(({ translator }) => !translator).map(({ arabic }) => arabic))
  return [...readSimple(), ...ownWordings].map((text) => stripArabicMarks(text).match(/[\u0621-\u064A]+/g) ?? [])
}

/** Makes each of them a dictionary word, so that autocorrect never alters a verse that is typed by hand. */
export function addSacredWords(vocabulary: Vocabulary, texts: string[][]): void {
  const shares = new Map<string, number>()
  for (const word of texts.flat()) addTo(shares, word, SHARES.word)
  for (const [word, share] of shares) {
    const { kind, probability } = vocabulary.get(word) ?? { kind: Kind.None, probability: 0 }
    // Nobody types a hamza by accident, so a word that has one (بإذني) is no mere slip.
    if (kind === Kind.Doubtful && !/[أإ]/.test(word)) continue
    vocabulary.set(word, {
      spelling: word,
      kind: Math.max(kind, Kind.Standard),
      probability: Math.max(probability, share),
    })
  }
}

/** Some of them are slips anywhere else (جمعه for جمعة), so they are kept only after the word that they follow here. */
export function slipLikePairs(vocabulary: Vocabulary, texts: string[][]): Ngrams {
  const openings = texts.flatMap(([first]) => LEAD_INS.map((leadIn) => [leadIn, first]))
  const recital = texts.flat()
  const afterBare = recital.slice(1).map((second, at) => [withBareAlefs(recital[at]), second])
  return pairsWhere(
    [...openings, recital, ...afterBare],
    (first, second) => vocabulary.get(second)?.kind === Kind.Doubtful && (first === START || vocabulary.has(first)),
  )
}

/** The words on each side of one whose hamza is in doubt when it is typed bare, as انا is between أنا and إنا. */
export function hamzaPairs(vocabulary: Vocabulary, texts: string[][]): Ngrams {
  const twinShares = new Map<string, number>()
  for (const [word, entry] of vocabulary) if (isOffered(entry)) addTo(twinShares, twinKey(word), entry.probability)
  const isInDoubt = (word: string) => {
    const share = vocabulary.get(word)?.probability ?? 0
    const isEverFixed = (vocabulary.get(withBareAlefs(word))?.kind ?? Kind.None) < Kind.Standard
    return isEverFixed && share < CLEAR_LEAD * ((twinShares.get(twinKey(word)) ?? 0) - share)
  }
  // A doubtful word's rivals keep their pairs too, or what follows both (أنكم كنتم) would speak for it alone.
  const contested = new Set(texts.flat().filter(isInDoubt).map(withBareAlefs))
  return pairsWhere(texts, (first, second) => contested.has(withBareAlefs(first)) || isInDoubt(second))
}

function pairsWhere(texts: string[][], isWanted: (first: string, second: string) => boolean): Ngrams {
  const pairs: Ngrams = new Map()
  for (const words of texts) {
    words.slice(1).forEach((second, at) => {
      if (isWanted(words[at], second)) addTo(followersOf(pairs, words[at]), second, SHARES.pair)
    })
  }
  return pairs
}
