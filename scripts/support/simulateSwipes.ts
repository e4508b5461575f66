import type { Lang } from '@/engine/language'
import { letterKeys, type PathPoint, type Point, type RowStyle } from '@/engine/layout/letterRows'
import { withBareAlefs } from '@/engine/text/arabic'
import { hashText } from '@/engine/lexicon/lookup'

import { seededRandom } from './seededRandom'

/**
 * How far a finger misses a key's centre: the standard deviation, in key widths and row heights. As in the real English
 * swipes, about 95% of paths then start on their first key and 81% end on their last.
 */
const SPREAD = { first: { x: 0.24, y: 0.2 }, later: { x: 0.35, y: 0.26 } }
/** How far the middle of a stroke bows from the straight line, for each key width of its length. */
const BOW = 0.06
const FRAME_MS = 16

/** A path through a word's keys. `noise` is 0 for a perfect one and 1 for a person's; `seed` picks the misses. */
export function swipePath(
  word: string,
  lang: Lang,
  { noise = 0, seed = 0, style = 'android' as RowStyle } = {},
): PathPoint[] {
  const keys = letterKeys(lang, style)
  const keyOf = (letter: string) => keys.find((key) => key.letter === letter)
  const centres = [...withBareAlefs(word.toLowerCase()).replace(/ئ/g, 'ء')]
    .flatMap((letter) => keyOf(letter) ?? (letter === 'ؤ' ? keyOf('و') : undefined) ?? [])
    .filter((key, index, all) => key !== all[index - 1])
  const normal = normalSource(hashText(`${seed} ${word}`))
  const targets = centres.map(({ x, y }, index): Point => {
    const spread = index === 0 ? SPREAD.first : SPREAD.later
    return { x: x + noise * spread.x * normal(), y: y + noise * spread.y * normal() }
  })

  const points = targets.slice(0, 1)
  targets.slice(1).forEach((to, index) => {
    const from = targets[index]
    const [dx, dy] = [to.x - from.x, to.y - from.y]
    const frames = Math.ceil((6 + 2 * Math.hypot(dx, dy)) * Math.exp(0.3 * noise * normal()))
    const bow = noise * BOW * normal()
    // People slow down at some letters and sweep through others.
    const easing = Math.max(0, 1 - noise * Math.abs(0.6 * normal()))
    for (let frame = 1; frame <= frames; frame++) {
      const time = frame / frames
      const share = time + easing * (time * time * (3 - 2 * time) - time)
      const aside = 4 * bow * share * (1 - share)
      points.push({ x: from.x + dx * share - dy * aside, y: from.y + dy * share + dx * aside })
    }
  })
  return points.map((point, frame) => ({ ...point, time: frame * FRAME_MS }))
}

/** A noisy path for each word that needs more than one key. */
export function simulateSwipes<Word extends { intended: string }>(lang: Lang, words: Word[]) {
  return words
    .map((word, seed) => ({ ...word, path: swipePath(word.intended, lang, { noise: 1, seed }) }))
    .filter(({ path }) => path.length > 1)
}

function normalSource(seed: number): () => number {
  const uniform = seededRandom(seed)
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform())
}
