import type { FieldMirror } from '../field/FieldMirror'
import { isSpace } from '../text/words'

/** Changes the visible text to `next` by one edit, as short as it can be while still spanning the caret. */
export function rewriteAroundCaret(field: FieldMirror, next: string): void {
  if (field.selected) field.move(0)
  const { before, after } = field

  let keptStart = 0
  while (keptStart < before.length && before[keptStart] === next[keptStart]) keptStart++
  // Cutting only at white space never splits an emoji, or a letter from its marks.
  while (keptStart > 0 && !isSpace(before[keptStart - 1])) keptStart--

  const mostKept = Math.min(after.length, next.length - keptStart)
  let keptEnd = 0
  while (keptEnd < mostKept && after[after.length - 1 - keptEnd] === next[next.length - 1 - keptEnd]) keptEnd++
  while (keptEnd > 0 && keptEnd < after.length && !isSpace(after[after.length - keptEnd])) keptEnd--

  const insert = next.slice(keptStart, next.length - keptEnd)
  field.edit(before.slice(keptStart), insert, after.slice(0, after.length - keptEnd))
}
