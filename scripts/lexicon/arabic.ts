import { Kind } from '@/engine/lexicon/format'
import { foldArabic } from '@/engine/text/arabic'

import { markMisspellings } from './arabicMisspellings'
import { NgramBuilder } from './ngrams'
import type { LanguageData } from './pack'
import { type Frequencies, readArabicSubtitles, readNpmFile, readWordfreq, standardArabic } from './sources'
import { addTo, type Vocabulary } from './vocabulary'
import { readListedWords, readLists } from './wordlists'

const WORD = /^[\u0621-\u063A\u0641-\u064A]{1,20}$/
const CORPUS_WORDS = 205_000
/** The least share of running text for each tier of our lists. */
const DIALECT_SHARES = [3e-4, 3e-5, 5e-6]
const ISLAMIC_SHARES = [1e-4, 1e-5, 2e-6]
const PHRASE_SHARES = [2e-4, 5e-5, 1.5e-5]
/** A listed word marks its message as dialect if our lists make it this many times commoner than the corpora do. */
const DIALECT_LIFT = 2
/** The letter table learns from the words rarer than this, which are most like those that we lack. */
const RARE = 1e-6
const PARTICLES = ['', 'و', 'ف', 'ب', 'ل', 'يا', 'ال', 'وال', 'بال', 'لل']

export function buildArabic(): LanguageData {
  const corpus = corpusFrequencies()
  const dialect = listShares('dialect', DIALECT_SHARES)
  const islamic = listShares('islamic', ISLAMIC_SHARES)
  const phrased = listShares(
    'phrases',
    PHRASE_SHARES.map((share) => share / 10),
  )
  const commonest = [...corpus].sort((a, b) => b[1] - a[1]).slice(0, CORPUS_WORDS)
  const words = [...new Set([...commonest, ...dialect, ...islamic, ...phrased].map(([word]) => word))]
  const standard = standardArabic(words)

  const vocabulary: Vocabulary = new Map()
  for (const word of words) {
    const probability = Math.max(...[corpus, dialect, islamic, phrased].map((shares) => shares.get(word) ?? 0))
    const isDialect = dialect.has(word) && (!standard.has(word) || probability > DIALECT_LIFT * (corpus.get(word) ?? 0))
    const unlisted = standard.has(word) ? Kind.Standard : Kind.Attested
    const kind = islamic.has(word) ? Kind.Protected : isDialect ? Kind.Informal : unlisted
    vocabulary.set(word, { spelling: word, kind, probability })
  }
  markMisspellings(vocabulary, standard)
  blockInsults(vocabulary)

  const model = new NgramBuilder(vocabulary, new Map())
  model.addPhrases(readLists('ar', 'phrases'), PHRASE_SHARES)
  model.prune(Infinity, Infinity)
  const rare = [...vocabulary].filter(([, { kind, probability }]) => kind !== Kind.Doubtful && probability < RARE)
  return { lang: 'ar', vocabulary, model, novelWords: [rare.map(([word]) => word)], texts: new Map() }
}

/** The mean of written text and subtitles. */
function corpusFrequencies(): Frequencies {
  const frequencies: Frequencies = new Map()
  for (const [word, share] of [...readWordfreq('ar'), ...readArabicSubtitles()]) {
    if (WORD.test(word)) addTo(frequencies, word, share / 2)
  }
  return frequencies
}

function listShares(list: string, tierShares: number[]): Frequencies {
  const shares: Frequencies = new Map()
  for (const { words, tier } of readLists('ar', list)) {
    for (const word of words.filter((listed) => WORD.test(listed))) {
      shares.set(word, Math.max(shares.get(word) ?? 0, tierShares[tier]))
    }
  }
  return shares
}

function blockInsults(vocabulary: Vocabulary): void {
  const innocent = readListedWords('ar', 'always-suggest')
  const listed: string[] = [
    ...JSON.parse(readNpmFile('naughty-words/ar.json')),
    ...readListedWords('ar', 'never-suggest'),
  ]
  const insults = listed.filter((word) => WORD.test(word) && !innocent.has(word))
  // A particle before a short insult usually spells some other word.
  const forms = new Set(
    insults.flatMap((word) => (word.length > 3 ? PARTICLES : ['']).map((particle) => foldArabic(particle + word))),
  )
  for (const [word, entry] of vocabulary) {
    if (entry.kind <= Kind.Standard && !innocent.has(word) && forms.has(foldArabic(word))) entry.kind = Kind.Blocked
  }
  for (const word of insults) vocabulary.set(word, { spelling: word, kind: Kind.Blocked, probability: RARE })
}
