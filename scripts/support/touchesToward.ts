import { langOfWord } from '@/engine/language'
import { letterKeys, type Point } from '@/engine/layout/letterRows'

/** Touches on the typed letters' keys, each some share of the way to the key of the letter that was meant. */
export function touchesToward(typed: string, meant: string, share: number): (Point | null)[] {
  const keys = letterKeys(langOfWord(typed) ?? 'en', 'android')
  return [...typed].map((letter, at) => {
    const [from, to] = [letter, meant[at]].map((wanted) => keys.find((key) => key.letter === wanted))
    return from && to ? { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) } : null
  })
}
