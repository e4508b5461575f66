import type { Lang } from '../language'

/** A position in letter-key widths and row heights, from the top left of the letter rows. Q's centre is 0.5, 0.5. */
export interface Point {
  x: number
  y: number
}

/** A point of a swipe, with the milliseconds since it began. */
export interface PathPoint extends Point {
  time: number
}

/** People know their own phone's Arabic rows, and the two platforms differ. */
export type RowStyle = 'android' | 'ios'

interface LetterRow {
  /** From the left edge of the screen. Rows are never mirrored. */
  letters: string
  /** Key widths between the left edge and the first letter. */
  indent: number
}

const QWERTY: readonly LetterRow[] = [
  { letters: 'qwertyuiop', indent: 0 },
  { letters: 'asdfghjkl', indent: 0.5 },
  { letters: 'zxcvbnm', indent: 1.5 },
]

const ARABIC: Record<RowStyle, readonly LetterRow[]> = {
  android: [
    { letters: 'ضصثقفغعهخحج', indent: 0 },
    { letters: 'شسيبلاتنمكط', indent: 0 },
    { letters: 'ذءؤرىةوزظد', indent: 0 },
  ],
  ios: [
    { letters: 'ضصثقفغعهخحج', indent: 0 },
    { letters: 'شسيبلاتنمكة', indent: 0 },
    { letters: 'ءظطذدزروى', indent: 0.5 },
  ],
}

export function letterRows(lang: Lang, style: RowStyle): readonly LetterRow[] {
  return lang === 'en' ? QWERTY : ARABIC[style]
}

export interface LetterKey extends Point {
  letter: string
}

/** Every letter that has a key, with the key's centre. */
export function letterKeys(lang: Lang, style: RowStyle): LetterKey[] {
  return letterRows(lang, style).flatMap(({ letters, indent }, row) =>
    [...letters].map((letter, column) => ({ letter, x: indent + column + 0.5, y: row + 0.5 })),
  )
}

export function nearestLetter(keys: readonly LetterKey[], { x, y }: Point): string {
  const distance = (key: LetterKey) => (key.x - x) ** 2 + (key.y - y) ** 2
  return keys.reduce((nearest, key) => (distance(key) < distance(nearest) ? key : nearest)).letter
}
