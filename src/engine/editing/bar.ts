import type { TypingMemory } from '../learning/types'
import type { WordSource } from '../suggest/types'
import { trailingWord } from '../text/words'
import type { Focus, TriggerFocus, WordFocus } from './focus'
import { withShift } from './shift'
import type { ShiftState, Suggestion } from './state'

const SLOTS = 3
const LONGEST_TRANSLITERATION = 4

/** The bar for what is at the caret, best first. */
export function barFor(focus: Focus, shift: ShiftState, words: WordSource, memory: TypingMemory): Suggestion[] {
  if (focus.kind === 'trigger') return fillSlots(shortcutOffers(focus))
  if (focus.kind === 'word') return wordBar(focus, words, memory)
  return barOfWords(
    focus.predictions.map((word) => withShift(word, shift)),
    0,
    memory,
  )
}

/** A bar of plain words, each of which replaces the same text. */
export function barOfWords(words: readonly string[], replaces: number, memory: TypingMemory): Suggestion[] {
  return fillSlots(words.slice(0, SLOTS + 1).map((word) => wordOffer(word, replaces, memory)))
}

export function sameBar(a: readonly Suggestion[], b: readonly Suggestion[]): boolean {
  return (
    a.length === b.length &&
    a.every(({ text, kind, trigger, isPending, isLearned, replaces }, slot) => {
      const other = b[slot]
      const looksSame = text === other.text && trigger === other.trigger && isPending === other.isPending
      return looksSame && kind === other.kind && isLearned === other.isLearned && replaces === other.replaces
    })
  )
}

function fillSlots(offers: Suggestion[]): Suggestion[] {
  return offers.filter((offer, at) => offers.findIndex(({ text }) => text === offer.text) === at).slice(0, SLOTS)
}

function wordOffer(text: string, replaces: number, memory: TypingMemory): Suggestion {
  return { text, kind: 'word', isPending: false, isLearned: memory.has(text), replaces }
}

function shortcutOffers({ head, matches, change }: TriggerFocus): Suggestion[] {
  return matches.map(({ trigger, expansion }) => ({
    text: expansion,
    kind: 'shortcut',
    trigger,
    isPending: expansion === change,
    isLearned: false,
    replaces: head.length,
  }))
}

function wordBar(focus: WordFocus, words: WordSource, memory: TypingMemory): Suggestion[] {
  const { head, tail, ranking, change } = focus
  const offer = (text: string) => wordOffer(text, head.length, memory)
  const typed: Suggestion = { ...offer(head + tail), kind: 'typed' }
  // The typed word takes a slot only where tapping it means something: to keep it against a correction.
  const isContested = focus.isInsisted || (focus.isOwn && ranking.correction !== null)
  const leaders = change !== null ? [{ ...offer(change), isPending: true }, typed] : isContested ? [typed] : []
  const slots = fillSlots([...leaders, ...ranking.words.slice(0, SLOTS + 1).map(offer)])
  const arabic = transliterationOffer(focus, words)
  return arabic ? [...slots.slice(0, SLOTS - 1), arabic] : slots
}

/** The Arabic for the longest run of words that ends at the caret and has one. */
function transliterationOffer({ head, tail, before }: WordFocus, words: WordSource): Suggestion | null {
  let offer: Suggestion | null = null
  let phrase = head
  let rest = before
  for (let count = 0; count < LONGEST_TRANSLITERATION; count++) {
    const text = words.transliterate(phrase + tail)
    if (text && text !== phrase + tail)
      offer = { text, kind: 'transliteration', isPending: false, isLearned: false, replaces: phrase.length }
    const previous = rest.endsWith(' ') ? trailingWord(rest.slice(0, -1)) : ''
    if (!previous) break
    phrase = `${previous} ${phrase}`
    rest = rest.slice(0, -previous.length - 1)
  }
  return offer
}
