import nspell from 'nspell'

import { Kind } from '@/engine/lexicon/format'
import { exactTransliterationKey, looseTransliterationKey } from '@/engine/lexicon/transliterationKeys'
import { wordKey } from '@/engine/lexicon/wordKey'

import { NgramBuilder } from './ngrams'
import type { LanguageData } from './pack'
import { type Frequencies, readNpmFile, readWordfreq } from './sources'
import { followersOf, type Ngrams, readSphinxModel } from './sphinx'
import type { Vocabulary } from './vocabulary'
import { clusterWords } from './wordClasses'
import { readListedWords, readLists } from './wordlists'

const WORD = /^[a-zé]+(?:'[a-z]+)*$/
const PAIRS = 380_000
const TRIPLES = 100_000
const CLASSED_WORDS = 28_000
/** The weight of the speech model's frequencies beside wordfreq's, which lean on written text. */
const SPEECH_WEIGHT = 0.4
const UNSEEN_PROBABILITY = 5e-9
/** Rarer possessives are recognised by rule, and rarer words outside the dictionaries by their letters. */
const MIN_POSSESSIVE = 2e-7
const MIN_UNVERIFIED = 2.5e-7
/** A word one slip from a word this many times commoner is probably that word misspelled. */
const SLIP_RATIO = 12
/** The least share of running text for each tier of our lists. */
const TERM_SHARES = [4e-5, 2e-6, 1.5e-7]
const NAME_SHARES = [1e-5, 1e-6, 1e-7]
const CHAT_SHARES = [2e-5, 1e-6, 1e-7]
/** These are exact: the third is so low that its words are seldom offered, and mark their sentence as not English. */
const ROMANISED_CHAT_SHARES = [2e-5, 1e-6, 2e-8]
const PHRASE_SHARES = [6e-5, 1.5e-5, 3e-6]
/** A line's later spellings are this much rarer than its first. */
const VARIANT_SHARE = 0.2
const FILLERS = new Set(['uh', 'um', 'mm', 'hm', 'mhm', 'huh', 'er', 'ah'])

export function buildEnglish(): LanguageData {
  const ngrams = readSphinxModel()
  const spoken = followersOf(ngrams, '')
  ngrams.delete('')
  const frequencies = mixFrequencies(readWordfreq('en'), spoken)

  const vocabulary = dictionaryWords(frequencies)
  addListedWords(vocabulary, frequencies, 'chat', CHAT_SHARES)
  const romanised = [
    ...addListedWords(vocabulary, frequencies, 'islamic-terms', TERM_SHARES),
    ...addListedWords(vocabulary, frequencies, 'muslim-names', NAME_SHARES),
    ...addRomanisedChat(vocabulary),
  ]
  const transliterations = readTransliterations()
  for (const word of transliterations.words.filter((latin) => WORD.test(latin) && !vocabulary.has(latin))) {
    vocabulary.set(word, { spelling: word, kind: Kind.Protected, probability: TERM_SHARES[2] * VARIANT_SHARE })
  }
  const unverified = addUnverifiedWords(vocabulary, frequencies, spoken, ngrams)
  for (const word of readListedWords('en', 'seldom-meant')) {
    vocabulary.set(word, {
      spelling: word,
      kind: Kind.Doubtful,
      probability: frequencies.get(word) ?? UNSEEN_PROBABILITY,
    })
  }
  blockInsults(vocabulary)

  dropDisfluencies(ngrams)
  const classes = clusterWords(vocabulary, ngrams, CLASSED_WORDS)
  const model = new NgramBuilder(vocabulary, ngrams)
  model.addPhrases(readLists('en', 'phrases'), PHRASE_SHARES)
  model.prune(PAIRS, TRIPLES)
  return { lang: 'en', vocabulary, model, classes, novelWords: [unverified, romanised], texts: transliterations.texts }
}

function mixFrequencies(written: Frequencies, spoken: Frequencies): Frequencies {
  const mix = (word: string, share: number) =>
    (1 - SPEECH_WEIGHT) * share + SPEECH_WEIGHT * (FILLERS.has(word) ? share : (spoken.get(word) ?? 0))
  return new Map([...written].filter(([word]) => WORD.test(word)).map(([word, share]) => [word, mix(word, share)]))
}

/** Every form in the US and UK dictionaries, in lower case where either allows that. */
function dictionaryWords(frequencies: Frequencies): Vocabulary {
  const vocabulary: Vocabulary = new Map()
  const capitals = (word: string) => word.replace(/[^A-Z]/g, '').length
  for (const name of ['dictionary-en', 'dictionary-en-gb']) {
    const checker = nspell(readNpmFile(`${name}/index.aff`), readNpmFile(`${name}/index.dic`))
    // nspell expands every affix when it loads, though its types do not show the result.
    for (const spelling of Object.keys((checker as unknown as { data: object }).data)) {
      const key = wordKey(spelling)
      const probability = frequencies.get(key) ?? UNSEEN_PROBABILITY
      if (!WORD.test(key) || (key.endsWith("'s") && probability < MIN_POSSESSIVE)) continue
      const rival = vocabulary.get(key)
      if (rival && capitals(rival.spelling) <= capitals(spelling)) continue
      vocabulary.set(key, { spelling: key === 'i' ? 'I' : spelling, kind: Kind.Standard, probability })
    }
  }
  return vocabulary
}

/** Adds one of our lists, and returns its words. */
function addListedWords(vocabulary: Vocabulary, frequencies: Frequencies, list: string, shares: number[]): string[] {
  const added: string[] = []
  for (const { words, tier } of readLists('en', list)) {
    words.forEach((spelling, place) => {
      const key = wordKey(spelling)
      if (!WORD.test(key)) return
      const known = vocabulary.get(key)
      const share = shares[tier] * (place === 0 ? 1 : VARIANT_SHARE)
      const probability = Math.max(share, known?.probability ?? frequencies.get(key) ?? 0)
      const kind = list === 'chat' ? Kind.Informal : spelling === key ? Kind.Protected : Kind.Capitalised
      // The first list to protect a word settles its case.
      const isSettled = known !== undefined && known.kind >= Kind.Protected
      vocabulary.set(key, isSettled ? { ...known, probability } : { spelling, kind, probability })
      added.push(key)
    })
  }
  return added
}

function addRomanisedChat(vocabulary: Vocabulary): string[] {
  return readLists('en', 'romanised-chat').flatMap(({ words, tier }) => {
    for (const word of words) {
      vocabulary.set(word, { spelling: word, kind: Kind.Protected, probability: ROMANISED_CHAT_SHARES[tier] })
    }
    return words
  })
}

/** Adds the commoner words that no dictionary has, mostly names, and returns those that do not look misspelled. */
function addUnverifiedWords(
  vocabulary: Vocabulary,
  frequencies: Frequencies,
  spoken: Frequencies,
  ngrams: Ngrams,
): string[] {
  const isRunTogether = (word: string, share: number) =>
    [...word].some((_, at) => {
      const first = word.slice(0, at)
      return (frequencies.get(first) ?? 0) * (ngrams.get(first)?.get(word.slice(at)) ?? 0) > share * SLIP_RATIO
    })
  const unverified = [...frequencies]
    .filter(([word, share]) => share >= MIN_UNVERIFIED && !vocabulary.has(word) && !word.endsWith("'s"))
    .filter(([word, share]) => !isRunTogether(word, share))
    .map(([word, share]) => ({
      word,
      share,
      isSlip: oneSlipFrom(word).some((near) => (vocabulary.get(near)?.probability ?? 0) > share * SLIP_RATIO),
    }))
  for (const { word, share, isSlip } of unverified) {
    const kind = spoken.has(word) && !isSlip && word.length > 3 ? Kind.Attested : Kind.Doubtful
    vocabulary.set(word, { spelling: word, kind, probability: share })
  }
  return unverified.filter(({ isSlip }) => !isSlip).map(({ word }) => word)
}

function oneSlipFrom(word: string): string[] {
  return [...word, ''].flatMap((letter, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)]
    const others = [..."abcdefghijklmnopqrstuvwxyz'"].flatMap((other) => [other, other + letter])
    return [
      head + tail,
      head + tail.slice(0, 1) + letter + tail.slice(1),
      ...others.map((other) => head + other + tail),
    ]
  })
}

function blockInsults(vocabulary: Vocabulary): void {
  const innocent = readListedWords('en', 'always-suggest')
  const listed: string[] = [
    ...JSON.parse(readNpmFile('naughty-words/en.json')),
    ...readListedWords('en', 'never-suggest'),
  ]
  for (const word of listed.filter((insult) => WORD.test(insult) && !innocent.has(insult))) {
    const probability = vocabulary.get(word)?.probability ?? UNSEEN_PROBABILITY
    vocabulary.set(word, { spelling: word, kind: Kind.Blocked, probability })
    for (const form of [`${word}s`, `${word}'s`].filter((inflected) => !innocent.has(inflected))) {
      const entry = vocabulary.get(form)
      if (entry && entry.kind <= Kind.Standard) entry.kind = Kind.Blocked
    }
  }
}

/** The model was made from speech, with its fillers and stammers. */
function dropDisfluencies(ngrams: Ngrams): void {
  for (const [history, followers] of ngrams) {
    const words = history.split(' ')
    if (words.some((word) => FILLERS.has(word)) || words[0] === words[1]) ngrams.delete(history)
    for (const word of [...FILLERS, words[words.length - 1]]) followers.delete(word)
  }
}

function readTransliterations() {
  const texts = new Map<string, string>()
  const words: string[] = []
  for (const { text } of readLists('en', 'transliteration')) {
    const [arabic, spellings] = text.split('\t')
    for (const latin of spellings.split(/,\s*/)) {
      words.push(latin)
      const exactKey = exactTransliterationKey(latin)
      for (const key of [exactKey, looseTransliterationKey(exactKey)]) {
        if (!texts.has(key)) texts.set(key, arabic)
      }
    }
  }
  return { texts, words }
}
