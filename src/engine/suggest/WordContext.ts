import { langOfWord } from '../language'
import type { Followers } from '../learning/PairTable'
import { traceOf } from '../learning/SeenOnce'
import { ALONE, SENTENCE_MARK, type UserMemory } from '../learning/UserMemory'
import { mostUsed } from '../learning/WordTable'
import { Kind, MAX_COST, NO_NODE, SENTENCE_START, toCost, toProbability } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { hashText } from '../lexicon/lookup'
import type { History } from '../lexicon/NgramModel'
import { precedingWords } from '../lexicon/precedingWords'
import { NO_CLASS } from '../lexicon/WordClasses'
import { WEIGHTS } from './weights'

/** The user's counts have half their full weight once they hold this many words, or this many pairs after a word. */
const HALF_WEIGHT_AT = { words: 300, pairs: 4 }
/** What a single use counts for. */
const ONCE = { word: 0.5, pair: 0.3 }
const OWN_FOLLOWERS = 12
const ENDS_IN_PAUSE = /[,،;؛:]\s*$/
/** What a word's class counts for, against a pair that the model has seen. */
const CLASS_TRUST = 0.85
/** How many words back a sentence still counts as being in another language. */
const FOREIGN_REACH = 3
/** Romanised words up to this cost, such as inshallah, are part of our users' English. */
const LOANWORD_COST = 150
const MAX_READ_OUTS = 200

/** A dictionary word's letters, and what its class and the user's habits add to its packed cost. */
interface ReadOut {
  key: string
  surplus: number
}

/** How many of a sentence's words so far show that it is not in the standard language. */
export interface Register {
  /** On our dialect lists. */
  dialect: number
  /** In no list, or a loose spelling that the user let stand. */
  unknown: number
  /** Among the last few, those that are not English words: romanised ones, or any that were kept unverified. */
  foreign: number
}

/** How likely each word is at one place in a text, by the packed model and by the user's own habits. */
export class WordContext {
  readonly opensSentence: boolean
  /** A comma or the like stands between this word and the last. The packed model knows no punctuation. */
  readonly followsPause: boolean
  readonly afterOne: History
  readonly afterTwo: History
  /** What a word costs extra here if the model has never seen it here. */
  readonly backoff: number
  readonly register: Register
  private readonly leadingClass: number
  private readonly followers: Readonly<Followers> | undefined
  private readonly previousHash: number
  /** What one use of a word, and one of a pair, adds to a probability, and the share left for the packed model. */
  private readonly perUse: number
  private readonly perPair: number
  private readonly packedShare: number
  private readonly readOuts = new Map<number, ReadOut>()
  private ownFollowerKeys: string[] | undefined

  constructor(
    readonly lexicon: Lexicon,
    readonly memory: UserMemory,
    before: string,
  ) {
    const previous = precedingWords(before)
    this.opensSentence = previous.length === 0
    this.followsPause = ENDS_IN_PAUSE.test(before.slice(-4))
    const nodeAt = (back: number) => {
      if (back <= previous.length) return lexicon.find(previous[previous.length - back])
      return back === previous.length + 1 ? SENTENCE_START : NO_NODE
    }
    const last = nodeAt(1)
    this.afterOne = lexicon.ngrams.afterOne(last)
    this.afterTwo = lexicon.ngrams.afterTwo(nodeAt(2), last)
    this.backoff = this.afterOne.backoff + this.afterTwo.backoff
    this.leadingClass = this.followsPause ? NO_CLASS : lexicon.classes.leading(last)
    this.register = registerOf(previous, lexicon)

    const { ownWords, ownPairs } = WEIGHTS[lexicon.lang]
    const first = previous[previous.length - 1] ?? SENTENCE_MARK
    this.followers = memory.pairs.after(first)
    this.previousHash = hashText(first)
    const uses = memory.words.totals[lexicon.lang]
    const pairs = this.followers?.total ?? 0
    this.perUse = ownWords / (uses + HALF_WEIGHT_AT.words)
    this.perPair = ownPairs / (Math.max(pairs, memory.words.get(first)?.count ?? 0) + HALF_WEIGHT_AT.pairs)
    this.packedShare = 1 - this.perUse * uses - this.perPair * pairs
  }

  /** Whether an Arabic sentence so far is, or may be, in dialect. */
  get mayBeDialect(): boolean {
    return this.register.dialect + this.register.unknown > 0
  }

  /** A dictionary word's cost here by the packed model alone. It is quick enough for a search's inner loop. */
  packedCost(word: number): number {
    const { lexicon, afterOne, afterTwo } = this
    let cost = lexicon.cost(word)
    if (afterOne.end > 0) cost = lexicon.ngrams.cost(afterOne, word, cost)
    return afterTwo.end > 0 ? lexicon.ngrams.cost(afterTwo, word, cost) : cost
  }

  /** A word's cost here with its class and the user's habits mixed in. `word` is NO_NODE for one that the dictionary lacks. */
  cost(key: string, word: number, packedCost = word === NO_NODE ? MAX_COST : this.packedCost(word)): number {
    if (this.leadingClass !== NO_CLASS && packedCost === this.backoff + this.lexicon.cost(word)) {
      // The model has not seen the word here, so its class must speak for it.
      packedCost += CLASS_TRUST * this.lexicon.classes.costAfter(this.leadingClass, word)
    }
    const { words, seenOnce } = this.memory
    if (seenOnce.size === 0 && this.packedShare === 1) return packedCost
    const hash = hashText(key)
    const uses = words.get(key)?.count ?? (seenOnce.has(traceOf(ALONE, hash)) ? ONCE.word : 0)
    const pairs =
      uses &&
      (this.followers?.pairs.get(key)?.count ?? (seenOnce.has(traceOf(this.previousHash, hash)) ? ONCE.pair : 0))
    return toCost(this.packedShare * toProbability(packedCost) + this.perUse * uses + this.perPair * pairs)
  }

  /** Remembered, as the same words come up key after key. */
  readOut(word: number): ReadOut {
    let readOut = this.readOuts.get(word)
    if (!readOut) {
      const key = this.lexicon.keyOf(word)
      const packedCost = this.packedCost(word)
      readOut = { key, surplus: this.cost(key, word, packedCost) - packedCost }
      if (this.readOuts.size === MAX_READ_OUTS) this.readOuts.clear()
      this.readOuts.set(word, readOut)
    }
    return readOut
  }

  /** The keys of the words that the user most often puts here. */
  ownFollowers(): readonly string[] {
    if (!this.followers) return []
    return (this.ownFollowerKeys ??= mostUsed(
      Array.from(this.followers.pairs.values(), ({ second, count }) => ({ key: second, count })),
      OWN_FOLLOWERS,
    ).map(({ key }) => key))
  }

  /** Whether a word from the user's memory may be offered: a learned word, or one that the dictionary offers. */
  mayOffer(key: string, word: number): boolean {
    const kind = this.lexicon.kind(word)
    return kind >= Kind.Attested || (kind !== Kind.Blocked && this.memory.words.get(key)?.isNew === true)
  }

  /** A word as it is written in the middle of a sentence; a learned word as the user writes it. */
  spelling(key: string, word: number, islamicCapitals: boolean): string {
    const used = this.memory.words.get(key)
    if (used?.isNew) return used.word
    return word === NO_NODE ? key : this.lexicon.spelling(word, islamicCapitals, key)
  }
}

function registerOf(previous: readonly string[], lexicon: Lexicon): Register {
  const register = { dialect: 0, unknown: 0, foreign: 0 }
  previous.forEach((key, index) => {
    if (langOfWord(key) !== lexicon.lang) return
    const word = lexicon.find(key)
    const kind = lexicon.kind(word)
    const isUnknown = kind === Kind.None || kind === Kind.Doubtful
    if (kind === Kind.Informal) register.dialect++
    if (isUnknown) register.unknown++

    const isRomanised = kind === Kind.Protected && lexicon.cost(word) > LOANWORD_COST
    if ((isRomanised || isUnknown) && index >= previous.length - FOREIGN_REACH) register.foreign++
  })
  return register
}
