/** Text that ends at the caret, and what takes its place. */
export interface Respelling {
  original: string
  applied: string
}

/** One respelling that makes an earlier one, if it reaches back past `head`, and also puts `word` in place of `head`. */
export function withLastWord(earlier: Respelling | null, head: string, word: string): Respelling {
  if (!earlier || earlier.original.length <= head.length) return { original: head, applied: word }
  const { original, applied } = earlier
  return { original, applied: applied.slice(0, applied.length - head.length) + word }
}

/** The text before `head`, with which `before` ends, as it stands once a respelling is made. */
export function contextOf(before: string, head: string, respelling: Respelling | null): string {
  const respelled = respelling ? before.slice(0, -respelling.original.length) + respelling.applied : before
  return respelled.slice(0, respelled.length - head.length)
}
