import type { FieldMirror } from '../field/FieldMirror'
import { type Lang, langOfWord } from '../language'
import type { TypingSettings } from '../settings'
import { type ShortcutIndex, trailingTrigger } from '../shortcuts/ShortcutIndex'
import type { TextShortcut } from '../shortcuts/triggers'
import type { Ranking, WordSource } from '../suggest/types'
import { stripArabicMarks } from '../text/arabic'
import { endsAtBoundary, isApostrophe, leadingWord, MAX_WORD_LENGTH, trailingWord, wordSetting } from '../text/words'
import type { Authorship } from './Authorship'

/** Enough for the language model and for a four-word transliteration. */
export const RANKING_CONTEXT = 80

export interface WordFocus {
  kind: 'word'
  /** The parts of the word before and after the caret. */
  head: string
  tail: string
  before: string
  ranking: Ranking
  /** An ordinary, whole word from the user's keys: the only kind that is changed or learned. */
  isOwn: boolean
  isInsisted: boolean
  /** What a separator puts in its place. */
  change: string | null
}

export interface TriggerFocus {
  kind: 'trigger'
  head: string
  matches: TextShortcut[]
  /** What space puts in its place. */
  change: string | null
}

/** What is at the caret. It is worked out once for each key, and both the bar and the next separator follow it. */
export type Focus = WordFocus | TriggerFocus | { kind: 'gap'; predictions: string[] }

export const NOTHING_TO_OFFER: Focus = { kind: 'gap', predictions: [] }

export interface FocusInputs {
  field: FieldMirror
  authorship: Authorship
  words: WordSource
  shortcuts: ShortcutIndex
  settings: TypingSettings
  lang: Lang
}

export function readFocus(inputs: FocusInputs): Focus {
  const { traits, selected, before } = inputs.field
  if (selected || (traits.kind !== 'text' && traits.kind !== 'email' && traits.kind !== 'url')) return NOTHING_TO_OFFER
  const trigger = trailingTrigger(before)
  if (trigger) return readTrigger(trigger, inputs)
  if (traits.kind !== 'text') return NOTHING_TO_OFFER
  const head = trailingWord(before)
  return head ? readWord(head, inputs) : readGap(inputs)
}

function readTrigger(head: string, { field, authorship, shortcuts, lang }: FocusInputs): Focus {
  const isInert = authorship.isInsisted(head, field.caret) || leadingWord(field.after) !== ''
  const change = isInert ? null : (shortcuts.find(head)?.expansion ?? null)
  return { kind: 'trigger', head, matches: shortcuts.startingWith(head, lang), change }
}

function readGap({ field, words, settings, lang }: FocusInputs): Focus {
  if (!endsAtBoundary(field.before)) return NOTHING_TO_OFFER
  const before = field.before.slice(-RANKING_CONTEXT)
  const query = { lang, typed: '', touches: [], before, islamicCapitals: settings.capitaliseIslamic }
  return { kind: 'gap', predictions: words.rank(query).words }
}

function readWord(head: string, { field, authorship, words, settings }: FocusInputs): Focus {
  const tail = leadingWord(field.after)
  const typed = head + tail
  const lang = langOfWord(typed)
  if (!lang || typed.length > MAX_WORD_LENGTH) return NOTHING_TO_OFFER
  const lead = field.before.slice(0, -head.length)
  const setting = wordSetting(lead, field.after.slice(tail.length))
  const isTyped = field.caret - head.length >= authorship.ownFrom && tail === ''
  // Vowelled text that the user did not type is a verse or a du'a, which a stray tap on the bar must not alter.
  if (setting === 'address' || (!isTyped && stripArabicMarks(typed) !== typed)) return NOTHING_TO_OFFER

  const before = lead.slice(-RANKING_CONTEXT)
  const touches = authorship.lastTouches(head.length)
  const ranking = words.rank({ lang, typed, touches, before, islamicCapitals: settings.capitaliseIslamic })
  const isOwn = isTyped && setting === 'plain' && !isApostrophe(head[head.length - 1])
  const isInsisted = authorship.isInsisted(head, field.caret)
  const change =
    isOwn && !isInsisted
      ? ((settings.capitaliseIslamic ? words.islamicCapital(head) : null) ??
        (settings.autocorrect ? ranking.correction : null))
      : null
  return { kind: 'word', head, tail, before, ranking, isOwn, isInsisted, change: change === head ? null : change }
}
