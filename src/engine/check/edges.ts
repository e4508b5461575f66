import { CONTEXT_LIMIT } from '../field/protocol'
import { type Span, tokensOf } from './spans'

/** A host that shows less than this has met the end of a sentence, a paragraph or the field, not a limit of its own. */
const SHORT_CONTEXT = 40
/** The tail of a cut word does not start with a capital. */
const WHOLE_WORD = /^[A-Z][a-z]/

/** The first and last words that the keyboard can see, where they may be parts of longer ones. */
export function cutWords({
  before,
  after,
  reachesStart,
}: {
  before: string
  after: string
  reachesStart: boolean
}): Span[] {
  const text = before + after
  const startsWhole = reachesStart || before.length < SHORT_CONTEXT || WHOLE_WORD.test(text)
  // A host that shows where the field starts also shows all that it may after the caret.
  const endsWhole = after.length < (reachesStart ? CONTEXT_LIMIT : SHORT_CONTEXT)
  return tokensOf(text).filter(({ start, end }) => (start === 0 && !startsWhole) || (end === text.length && !endsWhole))
}
