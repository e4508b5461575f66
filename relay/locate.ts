import type { AiIssue } from '@/engine/check/protocol'
import { isWholeWords, overlaps, type Span } from '@/engine/check/spans'

import type { QuotedMistake } from './provider'

/** Models seldom copy the shape of an apostrophe. */
const straightened = (text: string) => text.replaceAll('’', "'")

function placesOf(text: string, quote: string): Span[] {
  const places: Span[] = []
  for (let start = text.indexOf(quote); start >= 0; start = text.indexOf(quote, start + 1)) {
    places.push({ start, end: start + quote.length })
  }
  return places.filter((place) => isWholeWords(text, place))
}

function follows(text: string, { start }: Span, before: string): boolean {
  const preceding = text.slice(0, start).trim()
  return before === '' ? preceding === '' : preceding.endsWith(before)
}

/**
 * Turns quotes into offsets. A quote that is not in the text is dropped, and so is a repeated one that its
 * preceding words do not single out: "their" may be right in one place and wrong in the next.
 */
export function locateMistakes(typed: string, mistakes: readonly QuotedMistake[]): AiIssue[] {
  const text = straightened(typed)
  const issues: AiIssue[] = []
  for (const { quote, before, replacement, message } of mistakes) {
    if (straightened(quote) === straightened(replacement)) continue
    const places = placesOf(text, straightened(quote))
    const place = places.find(
      (span) =>
        (places.length === 1 || follows(text, span, straightened(before ?? '').trim())) &&
        !issues.some((issue) => overlaps(issue, span)),
    )
    if (place) issues.push({ ...place, message, replacement })
  }
  return issues.sort((a, b) => a.start - b.start)
}
