import { Kind } from '@/engine/lexicon/format'
import { foldArabic } from '@/engine/text/arabic'

import { markMisspellings } from './arabicMisspellings'
import { NgramBuilder } from './ngrams'
import type { LanguageData } from './pack'
import { addSacredWords, hamzaPairs, readSacredTexts, slipLikePairs } from './sacredWords'
import { type Frequencies, readArabicSubtitles, readNpmFile, readWordfreq, standardArabic } from './sources'
import { addTo, type Vocabulary } from './vocabulary'
import { NO_CLASSES } from './wordClasses'
import { readListedWords, readLists } from './wordlists'

const WORD = /^[\u0621-\u063A\u0641-\u064A]{1,20}$/
/**
 * This many of the corpora's words are taken as they come, and after them only those in standard spelling. A word so
 * rare is as often a slip of another, so it counts as merely attested.
 */
const CORPUS_WORDS = 200_000
const RARER_WORDS = 38_000
/** The least share of running text for each tier of our lists. */
const DIALECT_SHARES = [3e-4, 3e-5, 5e-6]
const ISLAMIC_SHARES = [1e-4, 1e-5, 2e-6]
const PHRASE_SHARES = [2e-4, 5e-5, 1.5e-5]
/** A listed word marks its message as dialect if our lists make it this many times commoner than the corpora do. */
const DIALECT_LIFT = 6
/** The letter table learns from the words rarer than this, which are most like those that we lack. */
const RARE = 1e-6
/** In group chats, "you" is plural at least this often, for words this common with the singular. */
const PLURAL_YOU = { share: 0.2, leastSingular: 5e-7 }
const PARTICLES = ['', 'و', 'ف', 'ب', 'ل', 'يا', 'ال', 'وال', 'بال', 'لل']

export function buildArabic(): LanguageData {
  const corpus = corpusFrequencies()
  const dialect = listShares('dialect', DIALECT_SHARES)
  const islamic = listShares('islamic', ISLAMIC_SHARES)
  const phrased = listShares(
    'phrases',
    PHRASE_SHARES.map((share) => share / 10),
  )
  const ranked = [...corpus].sort((a, b) => b[1] - a[1]).map(([word]) => word)
  const listed = [...dialect.keys(), ...islamic.keys(), ...phrased.keys()]
  const accepted = standardArabic([...ranked, ...listed])
  const rarer = ranked.slice(CORPUS_WORDS).filter((word) => accepted.has(word))
  const common = [...ranked.slice(0, CORPUS_WORDS), ...listed]
  const words = new Set([...common, ...rarer.slice(0, RARER_WORDS)])
  const standard = new Set(common.filter((word) => accepted.has(word)))

  const vocabulary: Vocabulary = new Map()
  for (const word of words) {
    const probability = Math.max(...[corpus, dialect, islamic, phrased].map((shares) => shares.get(word) ?? 0))
    const isDialect = dialect.has(word) && (!standard.has(word) || probability > DIALECT_LIFT * (corpus.get(word) ?? 0))
    const unlisted = standard.has(word) ? Kind.Standard : Kind.Attested
    const kind = islamic.has(word) ? Kind.Protected : isDialect ? Kind.Informal : unlisted
    vocabulary.set(word, { spelling: word, kind, probability })
  }
  markMisspellings(vocabulary, standard)
  addPluralAddress(vocabulary)
  const rare = [...vocabulary].filter(([, { kind, probability }]) => kind !== Kind.Doubtful && probability < RARE)
  const sacredTexts = readSacredTexts()
  addSacredWords(vocabulary, sacredTexts)
  blockInsults(vocabulary)

  const model = new NgramBuilder(vocabulary, new Map())
  model.addPhrases(readLists('ar', 'phrases'), PHRASE_SHARES)
  model.mixIn(hamzaPairs(vocabulary, sacredTexts))
  model.prune(Infinity, Infinity)
  // After pruning, which drops the words that are not offered.
  model.mixIn(slipLikePairs(vocabulary, sacredTexts))
  return {
    lang: 'ar',
    vocabulary,
    model,
    classes: NO_CLASSES,
    novelWords: [rare.map(([word]) => word)],
    texts: new Map(),
  }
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

/** The corpora mostly speak to one person, and our users to a family or a congregation: بيتك gives بيتكم its due. */
function addPluralAddress(vocabulary: Vocabulary): void {
  for (const [word, { kind, probability }] of [...vocabulary]) {
    if (!word.endsWith('ك') || kind < Kind.Attested || probability < PLURAL_YOU.leastSingular) continue
    const stem = word.slice(0, -1)
    const takesPronouns = ['ها', 'هم', 'نا'].filter((pronoun) => vocabulary.has(stem + pronoun)).length > 1
    if (stem.length < 3 || !takesPronouns) continue
    const plural = vocabulary.get(`${word}م`) ?? { spelling: `${word}م`, kind: Kind.Attested, probability: 0 }
    vocabulary.set(plural.spelling, {
      ...plural,
      probability: Math.max(plural.probability, PLURAL_YOU.share * probability),
    })
  }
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
