import type { TypingMemory } from '../learning/types'
import type { WordSource } from '../suggest/types'
import { trailingWord } from '../text/words'
import type { Aftermath } from './Editor'
import type { Focus, TriggerFocus, WordFocus } from './focus'
import { withShift } from './shift'
import type { ShiftState, Suggestion } from './state'

const SLOTS = 3
const LONGEST_TRANSLITERATION = 4
const HYPHENATED = /\p{L}-/u

/** The bar for what is at the caret, best first. */
export function barFor(
  focus: Focus,
  { alternatives, hasReturnedToWord = false }: Aftermath,
  shiftOfNextWord: () => ShiftState,
  { words, memory }: { words: WordSource; memory: TypingMemory },
): Suggestion[] {
  if (alternatives?.words.length) return barOfWords(alternatives.words, alternatives.replaces, memory)
  if (focus.kind === 'trigger') return shortcutBar(focus)
  if (focus.kind === 'word') return wordBar(focus, hasReturnedToWord, words, memory)
  const shift = shiftOfNextWord()
  const predictions = focus.predictions.map((word) => withShift(word, shift))
  return barOfWords(predictions, 0, memory)
}

/** A bar of plain words, each of which replaces the same text. */
function barOfWords(words: readonly string[], replaces: number, memory: TypingMemory): Suggestion[] {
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

function shortcutBar({ head, matches, change }: TriggerFocus): Suggestion[] {
  return fillSlots(
    matches.map(({ trigger, expansion }) => ({
      text: expansion,
      kind: 'shortcut',
      trigger,
      isPending: expansion === change,
      isLearned: false,
      replaces: head.length,
    })),
  )
}

function wordBar(focus: WordFocus, isRevisited: boolean, words: WordSource, memory: TypingMemory): Suggestion[] {
  const { head, tail, ranking, change, isOwn } = focus
  const offer = (text: string) => wordOffer(text, head.length, memory)
  const typed: Suggestion = { ...offer(head + tail), kind: 'typed' }
  // The typed word takes a slot only where tapping it means something: to keep it against a correction.
  const isContested = focus.isInsisted || (isOwn && ranking.correction !== null)
  const leaders = change !== null ? [{ ...offer(change), isPending: true }, typed] : isContested ? [typed] : []
  const slots = fillSlots([...leaders, ...ranking.words.slice(0, SLOTS + 1).map(offer)])
  // A near miss that is never corrected cannot be restored either, so only a tap can teach it.
  const awaitsTeaching = isRevisited && isOwn && ranking.standing === 'slip' && leaders.length === 0
  const last = awaitsTeaching ? typed : transliterationOffer(focus, words)
  return last ? [...slots.slice(0, SLOTS - 1), last] : slots
}

/** The Arabic for the longest run of words that ends at the caret and has one. It never splits a hyphenated word. */
function transliterationOffer({ head, tail, before }: WordFocus, words: WordSource): Suggestion | null {
  let offer: Suggestion | null = null
  let phrase = head
  let rest = before
  for (let count = 0; count < LONGEST_TRANSLITERATION; count++) {
    const isJoined = HYPHENATED.test(rest.slice(-2))
    const text = isJoined ? null : words.transliterate(phrase + tail)
    if (text && text !== phrase + tail)
      offer = { text, kind: 'transliteration', isPending: false, isLearned: false, replaces: phrase.length }
    const previous = isJoined || rest.endsWith(' ') ? trailingWord(rest.slice(0, -1)) : ''
    if (!previous) break
    phrase = `${previous} ${phrase}`
    rest = rest.slice(0, -previous.length - 1)
  }
  return offer
}
