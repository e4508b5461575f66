import type { RowStyle } from '../layout/letterRows'
import type { UserMemory } from '../learning/UserMemory'
import { Casing, Kind, MAX_WORD_LENGTH } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { wordKey } from '../lexicon/wordKey'
import { aimsOf } from './aims'
import { attachedWords } from './attachedWords'
import { BeamSearch } from './BeamSearch'
import { type Candidate, candidateOf, completions, wholeWords } from './candidates'
import { hasCapital, withTypedCapitals } from './casing'
import type { TypedWord } from './deliberate'
import { ownCompletions, ownWholeWords } from './ownCandidates'
import type { Beam } from './Reached'
import { rescoreEnglish } from './rescoreEnglish'
import { SlipModel } from './SlipModel'
import { splits } from './splits'
import type { Ranking, WordQuery } from './types'
import { judge } from './verdict'
import { WordContext } from './WordContext'

const MAX_SUGGESTIONS = 5
/** A name that is rarer than this, or shorter, may be some other word to the user, and gains no capital by itself. */
const MAX_NAME_COST = 120
const MIN_NAME_LENGTH = 4

/** Suggests and corrects in one language. */
export class Decoder {
  private readonly slips: SlipModel
  private readonly search: BeamSearch
  private cached: { before: string; revision: number; context: WordContext } | null = null

  constructor(
    readonly lexicon: Lexicon,
    private readonly memory: UserMemory,
    rowStyle: RowStyle,
  ) {
    this.slips = new SlipModel(lexicon, rowStyle)
    this.search = new BeamSearch(lexicon, this.slips)
  }

  contextAt(before: string): WordContext {
    const { revision } = this.memory
    if (this.cached?.before !== before || this.cached.revision !== revision) {
      this.cached = { before, revision, context: new WordContext(this.lexicon, this.memory, before) }
    }
    return this.cached.context
  }

  rank({ typed, touches, before, islamicCapitals }: WordQuery): Ranking {
    const { lexicon } = this
    const key = wordKey(typed)
    if (key.length > MAX_WORD_LENGTH) return { words: [], correction: null, standing: 'unknown' }
    const context = this.contextAt(before)
    const letterTouches = typed.length === key.length ? touches : []
    const typedWord = { typed, key, word: lexicon.find(key), before, touches: letterTouches }
    const kind = lexicon.kind(typedWord.word)
    const isLearned = this.memory.words.get(key)?.isNew === true

    const beam = this.search.search(key, letterTouches)
    const wholes = key === '' ? [] : this.wholes(typedWord, beam, context)
    const verdict = judge(
      typedWord,
      wholes.filter((whole) => whole.key !== key),
      context,
    )
    const fix = verdict.fix ?? (isLearned ? null : this.capitalFix(typedWord, context))

    const words: string[] = []
    const apostrophe = typed.includes('’') ? '’' : "'"
    const longer = [...completions(beam, context, hasCapital(typed)), ...ownCompletions(key, context)]
    const others = [...wholes, ...longer].sort(byScore)
    for (const candidate of fix ? [fix, ...others] : others) {
      const word = withTypedCapitals(spell(candidate, context, islamicCapitals), typed).replace(/'/g, apostrophe)
      // The typed word itself is worth a place only with a capital that it lacks.
      const isTyped = candidate.key === key && (word === typed || word.toLowerCase() !== typed.toLowerCase())
      if (!isTyped && !words.includes(word) && words.push(word) === MAX_SUGGESTIONS) break
    }

    const isKnown = isLearned || kind === Kind.Blocked || kind >= Kind.Attested
    return { words, correction: fix && words[0], standing: verdict.isSlip ? 'slip' : isKnown ? 'known' : 'unknown' }
  }

  /** What the typed letters may be if the word is finished, best first. */
  private wholes(typedWord: TypedWord, beam: Beam, context: WordContext): Candidate[] {
    const { lexicon, slips } = this
    const { typed, key, word } = typedWord
    const wholes = wholeWords(beam, context, slips)
    if (lexicon.lang === 'en') rescoreEnglish(typed, key, wholes, context)
    if (lexicon.kind(word) < Kind.Standard && !this.memory.has(key)) {
      const aims = aimsOf(typedWord, slips)
      wholes.push(...splits(key, context, slips), ...ownWholeWords(key, aims, context))
      if (lexicon.lang === 'ar') wholes.push(...attachedWords(key, aims, context))
    }
    return wholes.sort(byScore)
  }

  /** The word I, and common names such as Monday. Islamic capitals have their own switch, and are not made here. */
  private capitalFix({ typed, key, word }: TypedWord, context: WordContext): Candidate | null {
    const { lexicon } = this
    if (lexicon.kind(word) !== Kind.Standard || lexicon.casing(word) !== Casing.Initial) return null
    if (hasCapital(typed) || typed.length !== key.length) return null
    const isCommonName = key.length >= MIN_NAME_LENGTH && lexicon.cost(word) <= MAX_NAME_COST
    return isCommonName || /^i($|')/.test(key) ? candidateOf(context, key, word, 0) : null
  }
}

function byScore(a: Candidate, b: Candidate): number {
  return a.score - b.score
}

function spell({ key, words }: Candidate, context: WordContext, islamicCapitals: boolean): string {
  if (words.length === 1) return context.spelling(key, words[0], islamicCapitals)
  return key
    .split(' ')
    .map((part, index) => context.spelling(part, words[index], islamicCapitals))
    .join(' ')
}
