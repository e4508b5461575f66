const ABBREVIATION = /(?:^|[^\p{L}])(?:mr|mrs|ms|dr|prof|sh|br|sr|st|vs|approx|(?:\p{L}\.)+\p{L})\.$/iu
const OPENERS = '([{«“‘"\' \t\u00A0'
const CLOSERS = ')]}»”’"\''

/** Whether a word typed after the text opens a sentence. */
export function startsSentence(before: string): boolean {
  const tail = before.slice(-40)
  let end = tail.length
  while (end > 0 && OPENERS.includes(tail[end - 1])) end--
  if (end === 0 || tail[end - 1] === '\n') return true
  if (!/\s/.test(tail.slice(end))) return false
  while (end > 0 && CLOSERS.includes(tail[end - 1])) end--
  const sentence = tail.slice(0, end)
  if (sentence.endsWith('.')) return !sentence.endsWith('..') && !ABBREVIATION.test(sentence.slice(-12))
  return end > 0 && '!?؟'.includes(tail[end - 1])
}

export function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}
