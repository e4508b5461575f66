const EMOJI_PART = String.raw`(?:\p{Extended_Pictographic}|[#*0-9]\uFE0F?\u20E3)[\uFE0E\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]*`
const CLUSTER = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}|${EMOJI_PART}(?:\u200D${EMOJI_PART})*|\r\n|[^]`
const EVERY_CLUSTER = new RegExp(CLUSTER, 'gu')
const FIRST_STEP = new RegExp(String.raw`^(?:${CLUSTER})\p{M}{0,8}`, 'u')
const MARK = /^\p{M}$/u
const EMOJI = /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u20E3]/u

/** Longer than any emoji, and a multiple of a flag's four units, so that a run of flags keeps its pairing. */
const WINDOW = 64
const FIRST_EMOJI_UNIT = 0xa9

/** What one backspace removes from the end: a whole emoji, but a single letter or vowel mark. */
export function lastCluster(text: string): string {
  const last = text.slice(-1)
  if (last !== '\n' && last < '\u2000') return last
  return text.slice(-WINDOW).match(EVERY_CLUSTER)?.pop() ?? ''
}

export function endsWithEmoji(text: string): boolean {
  return text.charCodeAt(text.length - 1) >= FIRST_EMOJI_UNIT && EMOJI.test(lastCluster(text))
}

/** The length of one caret step back from the end. A letter and its marks are one step. */
export function stepBack(text: string): number {
  const tail = text.slice(-WINDOW)
  let end = tail.length
  let cluster
  do {
    cluster = lastCluster(tail.slice(0, end))
    end -= cluster.length
  } while (MARK.test(cluster))
  return tail.length - end
}

/** The length of one caret step on from the start. */
export function stepForward(text: string): number {
  return FIRST_STEP.exec(text.slice(0, WINDOW))?.[0].length ?? 0
}
