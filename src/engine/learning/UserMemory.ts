import { langOfWord } from '../language'
import { MAX_WORD_LENGTH } from '../lexicon/format'
import { hashText } from '../lexicon/lookup'
import { precedingWords } from '../lexicon/precedingWords'
import { wordKey } from '../lexicon/wordKey'
import { PairTable } from './PairTable'
import { SeenOnce, traceOf } from './SeenOnce'
import type { KeptWord, LearnedData, TypingMemory } from './types'
import { type UsedWord, WordTable } from './WordTable'

/** Stands as the first of a pair for the start of a sentence. */
export const SENTENCE_MARK = '.'
/** As the first hash of a trace: the word by itself, and the word with a capital in the middle of a sentence. */
export const ALONE = hashText('')
const WITH_CAPITAL = hashText('^')
const PLAIN_WORD = /^[a-z\u00DF-\u024F\u0621-\u064A\u0671-\u06D3']+$/

type Undo = () => void
const NOTHING: Undo = () => {}

/** The user's words and pairs. Anything kept once is only a hash; the second time, it is counted in readable form. */
export class UserMemory implements TypingMemory {
  revision = 0
  words = new WordTable()
  pairs = new PairTable()
  seenOnce = new SeenOnce()
  /** Counts the times that something was forgotten, after which taking back a count could bring it back. */
  private forgettings = 0

  record(kept: KeptWord): Undo {
    const key = wordKey(kept.word)
    if (key.length === 0 || key.length > MAX_WORD_LENGTH) return NOTHING
    const previous = precedingWords(kept.before).pop()
    const undos = [this.countWord(kept, key, previous === undefined)]
    if (previous === undefined || PLAIN_WORD.test(previous)) {
      undos.push(this.countPair(previous ?? SENTENCE_MARK, key, kept.time))
    }
    this.revision++

    const { forgettings } = this
    return () => {
      if (forgettings !== this.forgettings) return
      for (const undo of undos.splice(0)) undo()
      this.revision++
    }
  }

  has(word: string): boolean {
    return this.words.get(wordKey(word))?.isNew === true
  }

  forget(word: string): void {
    const key = wordKey(word)
    this.words.remove(key)
    this.pairs.removeWord(key)
    this.seenOnce.removeWord(key)
    this.forgettings++
    this.revision++
  }

  forgetAll(): void {
    this.load({ words: [], pairs: [], seenOnce: [] })
    this.forgettings++
  }

  toData(): LearnedData {
    const used = this.words.all()
    const uses = used
      .filter(({ isNew }) => !isNew)
      .map(({ key, count, lastUsed }) => ({ first: '', second: key, count, lastUsed }))
    return {
      words: used
        .filter(({ isNew }) => isNew)
        .map(({ word, lang, count, lastUsed }) => ({ word, lang, count, lastUsed })),
      pairs: [...uses, ...this.pairs.all()],
      seenOnce: this.seenOnce.toList(),
    }
  }

  load({ words, pairs, seenOnce }: LearnedData): void {
    const used: UsedWord[] = []
    for (const { first, second: key, count, lastUsed } of pairs) {
      const lang = first === '' && langOfWord(key)
      if (lang) used.push({ word: key, lang, count, lastUsed, key, isNew: false })
    }
    for (const { word, lang, count, lastUsed } of words) {
      used.push({ word, lang, count, lastUsed, key: wordKey(word), isNew: true })
    }
    this.words = new WordTable(used)
    this.pairs = new PairTable(pairs.filter(({ first }) => first !== ''))
    this.seenOnce = new SeenOnce(seenOnce)
    this.revision++
  }

  private countWord(kept: KeptWord, key: string, opensSentence: boolean): Undo {
    const old = this.words.get(key)
    const trace = traceOf(ALONE, hashText(key))
    const capitalTrace = traceOf(WITH_CAPITAL, hashText(key))
    if (!old && !this.seenOnce.remove(trace)) {
      const hasOwnCapital = kept.isNew && !opensSentence && kept.word !== kept.word.toLowerCase()
      return this.noteOnce(hasOwnCapital ? [trace, capitalTrace] : [trace])
    }

    // A learned word counts as known to the caller, and stays a learned word.
    const isNew = kept.isNew || old?.isNew === true
    const hadCapital = this.seenOnce.remove(capitalTrace)
    const word = isNew ? spellingToKeep(kept.word, opensSentence && !hadCapital, old?.word) : key
    this.words.put({ word, lang: kept.lang, count: (old?.count ?? 1) + 1, lastUsed: kept.time, key, isNew })
    return () => {
      const current = this.words.get(key)
      if (!current) return
      if (current.count > 2) return this.words.put({ ...current, count: current.count - 1 })
      this.words.remove(key)
      this.seenOnce.add(trace)
    }
  }

  private countPair(first: string, second: string, time: number): Undo {
    const old = this.pairs.get(first, second)
    const trace = traceOf(hashText(first), hashText(second))
    if (!old && !this.seenOnce.remove(trace)) return this.noteOnce([trace])

    this.pairs.put({ first, second, count: (old?.count ?? 1) + 1, lastUsed: time })
    return () => {
      const current = this.pairs.get(first, second)
      if (!current) return
      if (current.count > 2) return this.pairs.put({ ...current, count: current.count - 1 })
      this.pairs.remove(current)
      this.seenOnce.add(trace)
    }
  }

  private noteOnce(traces: number[]): Undo {
    for (const trace of traces) this.seenOnce.add(trace)
    return () => traces.forEach((trace) => this.seenOnce.remove(trace))
  }
}

/** A capital that only opens a sentence says nothing about the word. One inside it, as in an acronym, does. */
function spellingToKeep(word: string, opensSentence: boolean, known: string | undefined): string {
  if (!opensSentence) return word
  const rest = word.slice(1)
  return known ?? (rest === rest.toLowerCase() ? word.toLowerCase() : word)
}
