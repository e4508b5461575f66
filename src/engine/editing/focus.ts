import type { FieldMirror } from '../field/FieldMirror'
import { type Lang, langOfWord } from '../language'
import type { TypingSettings } from '../settings'
import { type ShortcutIndex, trailingTrigger } from '../shortcuts/ShortcutIndex'
import type { TextShortcut } from '../shortcuts/triggers'
import { hasCapital } from '../suggest/casing'
import type { Ranking, WordQuery, WordSource } from '../suggest/types'
import {
  endsAtBoundary,
  isAddress,
  isApostrophe,
  isClosingPunctuation,
  leadingWord,
  MAX_WORD_LENGTH,
  trailingToken,
  trailingWord,
  wordSetting,
} from '../text/words'
import type { Authorship } from './Authorship'
import { joinedCapitals } from './joinedCapitals'
import type { Respelling } from './respelling'
import { beforeNextWord } from './spacing'
import { isInsideVerse, mayBeOfVerse } from './verses'

/** Enough for the language model and for a four-word transliteration. */
export const RANKING_CONTEXT = 80

export interface WordFocus {
  kind: 'word'
  /** The parts of the word before and after the caret. */
  head: string
  tail: string
  before: string
  ranking: Ranking
  /** An ordinary, whole word from the user's keys: the only kind that is corrected or learned. */
  isOwn: boolean
  isInsisted: boolean
  /** What a separator puts in its place. */
  change: string | null
  joinedCapitals: Respelling | null
}

export interface TriggerFocus {
  kind: 'trigger'
  head: string
  matches: TextShortcut[]
  /** What space puts in its place. */
  change: string | null
}

/** No word ends at the caret. The predictions replace the selection, if there is one. */
interface GapFocus {
  kind: 'gap'
  predictions: string[]
  joinedCapitals: Respelling | null
}

/** What is at the caret. It is worked out once for each key, and both the bar and the next separator follow it. */
export type Focus = WordFocus | TriggerFocus | GapFocus

export const NOTHING_TO_OFFER: GapFocus = { kind: 'gap', predictions: [], joinedCapitals: null }

interface FocusInputs {
  field: FieldMirror
  authorship: Authorship
  words: WordSource
  shortcuts: ShortcutIndex
  settings: TypingSettings
  lang: Lang
}

export function readFocus(inputs: FocusInputs): Focus {
  const { traits, selected, before } = inputs.field
  if (traits.kind !== 'text' && traits.kind !== 'email' && traits.kind !== 'url') return NOTHING_TO_OFFER
  const trigger = selected ? '' : trailingTrigger(before)
  if (trigger) return readTrigger(trigger, inputs)
  if (traits.kind !== 'text') return NOTHING_TO_OFFER
  if (selected) return readSelection(inputs)
  const head = trailingWord(before)
  return head ? readWord(head, inputs) : readGap(inputs)
}

function readTrigger(head: string, { field, authorship, shortcuts, lang }: FocusInputs): Focus {
  const isOnlyPassedThrough = authorship.ownFrom >= field.caret && leadingWord(field.after) !== ''
  const isInert = isOnlyPassedThrough || authorship.isInsisted(head, field.caret)
  const change = isInert ? null : (shortcuts.find(head)?.expansion ?? null)
  return { kind: 'trigger', head, matches: shortcuts.startingWith(head, lang), change }
}

function readGap(inputs: FocusInputs): Focus {
  const { field, lang } = inputs
  const { before } = field
  const followsPunctuation = () =>
    isClosingPunctuation(before.slice(-1), before.slice(0, -1)) && !isAddress(trailingToken(before))
  const mayPredict = (endsAtBoundary(before) || followsPunctuation()) && !isInsideVerse(field)
  const predictions = mayPredict ? rank(lang, '', beforeNextWord(before), inputs).words : []
  return { kind: 'gap', predictions, joinedCapitals: readJoinedCapitals(inputs) }
}

/** A word selected whole gets the words that it might be. */
function readSelection(inputs: FocusInputs): Focus {
  const { before, selected, after } = inputs.field
  const isWholeWord = trailingWord(selected) === selected && endsAtBoundary(before) && leadingWord(after) === ''
  const lang =
    isWholeWord && !mayBeOfVerse(selected) && wordSetting(before, after) !== 'address' && langOfWord(selected)
  return lang ? { ...NOTHING_TO_OFFER, predictions: rank(lang, selected, before, inputs).words } : NOTHING_TO_OFFER
}

function readWord(head: string, inputs: FocusInputs): Focus {
  const { field, authorship, words, settings } = inputs
  const isFromKeys = field.caret - head.length >= authorship.ownFrom
  const following = leadingWord(field.after)
  const tail = isFromKeys && areTwoWords(head, following, inputs) ? '' : following
  const typed = head + tail
  const lang = langOfWord(typed)
  if (!lang || typed.length > MAX_WORD_LENGTH) return NOTHING_TO_OFFER
  const before = field.before.slice(0, -head.length)
  const setting = wordSetting(before, field.after.slice(tail.length))
  const isTyped = isFromKeys && tail === ''
  // A stray tap on the bar must not alter a verse.
  if (setting === 'address' || (!isTyped && mayBeOfVerse(typed))) return NOTHING_TO_OFFER

  const ranking = rank(lang, typed, before, inputs, authorship.lastTouches(head.length))
  const isOwn = isTyped && setting === 'plain' && !isApostrophe(head[head.length - 1])
  const isInsisted = authorship.isInsisted(head, field.caret)
  const capital = isTyped && settings.capitaliseIslamic ? words.islamicCapital(head) : null
  const change = capital ?? (isOwn && settings.autocorrect ? ranking.correction : null)
  return {
    kind: 'word',
    head,
    tail,
    before: before.slice(-RANKING_CONTEXT),
    ranking,
    isOwn,
    isInsisted,
    change: isInsisted || change === head ? null : change,
    joinedCapitals: tail === '' ? readJoinedCapitals(inputs) : null,
  }
}

/** Whether letters typed against the front of a word are a new word, whose space is yet to come. */
function areTwoWords(typed: string, following: string, inputs: FocusInputs): boolean {
  if (following === '') return false
  const { field, words } = inputs
  const joined = typed + following
  const lang = langOfWord(joined)
  if (!lang) return true
  if (words.isKnown(joined) || !(hasCapital(following[0]) || words.isKnown(following))) return false
  return !isOneSlipFromWord(joined, following, rank(lang, joined, field.before.slice(0, -typed.length), inputs))
}

/** Whether the letters are the mistyped front of a longer word: "wek" before "come", but not "teh" before "at". */
function isOneSlipFromWord(joined: string, ending: string, { correction }: Ranking): boolean {
  if (!correction || correction === ending || correction.includes(' ')) return false
  return ending.length > 2 && correction.endsWith(ending) && Math.abs(correction.length - joined.length) <= 1
}

function readJoinedCapitals({ field, authorship, words, settings }: FocusInputs): Respelling | null {
  return settings.capitaliseIslamic ? joinedCapitals(field, authorship, words) : null
}

function rank(lang: Lang, typed: string, before: string, inputs: FocusInputs, touches: WordQuery['touches'] = []) {
  const islamicCapitals = inputs.settings.capitaliseIslamic
  return inputs.words.rank({ lang, typed, touches, before: before.slice(-RANKING_CONTEXT), islamicCapitals })
}
