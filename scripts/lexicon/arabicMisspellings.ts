import { Kind } from '@/engine/lexicon/format'
import { twinKey } from '@/engine/lexicon/wordKey'
import { withBareAlefs } from '@/engine/text/arabic'

import type { Entry, Vocabulary } from './vocabulary'
import { readListedWords } from './wordlists'

/** How many times commoner the standard twin must be: of a non-word, and of a word with a bare alef. */
const LEAD_OVER_NON_WORD = 0.25
const LEAD_OVER_BARE_ALEF = 2.5
/** The same for a word that ends in ه, set against how often its stem takes the other pronouns. */
const LEAD_OVER_PRONOUN = 12
/** The same for a non-word that is spelled by ear, or that runs لا into its verb. */
const LEAD_OVER_SOUND_ALIKE = 25
const BY_EAR: [RegExp, string][] = [
  [/(?<=[هذل])ا(?=[ذلك])/, ''],
  [/^لا(?=[يتن]...)/, ''],
  [/ظ/, 'ض'],
  [/ض/, 'ظ'],
  [/ئ$/, 'ء'],
  [/ىء$/, 'يء'],
  [/ا$/, 'ى'],
  [/و(?=[لا])/, 'ؤ'],
]
/** Spellings by ear that the dictionary accepts, as it can cut them into a rare stem and affixes (ذال + ك). */
const LEAD_OVER_MISPARSE = 10
const MISPARSED: [RegExp, string][] = [
  [/ذا(?=لك)/, 'ذ'],
  [/يئ$/, 'يء'],
  [/الل(?=ذي$|تي$)/, 'ال'],
]

/** The corpora keep their writers' slips. These are marked as doubtful, and a twin's uses count for the standard form. */
export function markMisspellings(vocabulary: Vocabulary, standard: Set<string>): void {
  const share = (word: string) => vocabulary.get(word)?.probability ?? 0
  const realTwins = readListedWords('ar', 'real-twins')
  const seldomMeant = readListedWords('ar', 'seldom-meant')
  const leaders = new Map<string, Entry>()
  for (const [word, entry] of vocabulary) {
    const leader = leaders.get(twinKey(word))
    if (standard.has(word) && entry.probability > (leader?.probability ?? 0)) leaders.set(twinKey(word), entry)
  }

  const isLooseFormOf = (word: string, { spelling, probability }: Entry) => {
    if (!standard.has(word)) return probability >= LEAD_OVER_NON_WORD * share(word)
    // The dictionary accepts many forms that are words only in theory, such as كبيره, "his big one".
    if (probability < LEAD_OVER_BARE_ALEF * share(word)) return false
    if (word === withBareAlefs(spelling)) return true
    if (!word.endsWith('ه') || !spelling.endsWith('ة')) return false
    return probability >= LEAD_OVER_PRONOUN * (share(`${word}ا`) + share(`${word}م`) + share(`${word.slice(0, -1)}ك`))
  }
  const isSpelledByEar = (word: string) => {
    const [rules, lead] = standard.has(word) ? [MISPARSED, LEAD_OVER_MISPARSE] : [BY_EAR, LEAD_OVER_SOUND_ALIKE]
    return rules
      .map(([sound, letter]) => word.replace(sound, letter))
      .some((meant) => standard.has(meant) && share(meant) >= lead * share(word))
  }

  for (const [word, entry] of vocabulary) {
    const leader = leaders.get(twinKey(word))
    if (entry.kind > Kind.Standard) continue
    if (realTwins.has(word)) {
      entry.kind = Kind.Standard
    } else if (leader && leader !== entry && isLooseFormOf(word, leader)) {
      entry.kind = Kind.Doubtful
      leader.probability += entry.probability
    } else if (seldomMeant.has(word) || isSpelledByEar(word)) {
      entry.kind = Kind.Doubtful
    }
  }
}
