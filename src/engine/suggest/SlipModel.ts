import { type LetterKey, letterKeys, type Point, type RowStyle } from '../layout/letterRows'
import { COST_PER_NAT } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'
import { SPELLING_SLIPS } from './spellingSlips'
import { type Weights, WEIGHTS } from './weights'

/** The spread of touches around a key's centre, in key widths and row heights. */
const TOUCH_SPREAD = { x: 0.32, y: 0.26 }
/** The least that another key costs, even for a touch on the very edge. */
const MIN_TOUCH_COST = 3
/** Where the touch is known, it accounts for missed keys, so that other causes are less likely. */
const NOT_BY_TOUCH = 25
/** Keys nearer than this are neighbours. Rows count for more, being taller than keys are wide. */
const NEIGHBOUR_DISTANCE = 1.45
const ROW_HEIGHT = 1.2
/** Added for a neighbour in another row, and for a swap of two letters that have a third between them. */
const DIAGONAL_EXTRA = 10
const SWAP_ACROSS_A_LETTER = 30
/** A touch is between two keys if the other costs less than this. */
export const BETWEEN_KEYS = 36

/** The last few letters typed, standing for other letters of the word. */
export interface Rewrite {
  typedLength: number
  codes: number[]
  cost: number
}

/** What it costs to type one thing when meaning another: the channel of the noisy-channel model. */
export class SlipModel {
  readonly weights: Weights
  /** By the code of the letter that was left out. */
  readonly missed: Int32Array
  readonly leastMissed: number
  private readonly size: number
  private readonly keys: (LetterKey | undefined)[] = []
  private readonly neighbours: LetterKey[][] = []
  private readonly longPressed: [marked: number, plain: number][] = []
  private readonly isVowel: boolean[]
  private readonly isSilent: boolean[]
  private readonly rows: Int32Array[] = []
  private readonly touched: Int32Array
  private readonly respellings = new Map<string, Rewrite[]>()

  constructor(
    private readonly lexicon: Lexicon,
    rowStyle: RowStyle,
  ) {
    const { vowels, silent, markedForms, respellings } = SPELLING_SLIPS[lexicon.lang]
    const weights = (this.weights = WEIGHTS[lexicon.lang])
    const letters = lexicon.alphabet.split('')
    this.size = letters.length
    this.touched = new Int32Array(this.size)
    this.isVowel = letters.map((letter) => vowels.includes(letter))
    this.isSilent = letters.map((letter) => silent.includes(letter))
    this.missed = Int32Array.from(letters, (letter, code) => {
      if (letter === "'") return weights.looseSpelling
      if (this.isSilent[code]) return weights.missedSilent
      return this.isVowel[code] ? weights.missedVowel : weights.missedLetter
    })
    this.leastMissed = Math.min(weights.missedDouble, ...this.missed)
    for (const key of letterKeys(lexicon.lang, rowStyle)) this.keys[lexicon.codeOf(key.letter)] = key
    for (const [plain, forms] of Object.entries(markedForms)) {
      const keyless = lexicon.codesOf(forms).filter((code) => !this.keys[code])
      for (const code of keyless) this.longPressed.push([code, lexicon.codeOf(plain)])
    }
    for (const [typed, meanings] of Object.entries(respellings)) {
      const rewrite = (meant: string) => ({
        typedLength: typed.length,
        codes: lexicon.codesOf(meant),
        cost: weights.respelling,
      })
      this.respellings.set(typed, meanings.map(rewrite))
    }
  }

  /** For each letter code, the cost of typing `typed` in its place. The result is valid until the next call. */
  substitutions(typed: number, touch: Point | null): Int32Array {
    const row = (this.rows[typed] ??= this.substitutionsFor(typed))
    const pressed = this.keys[typed]
    if (!touch || !pressed) return row

    const { touched, keys } = this
    const pressedCost = touchCost(touch, pressed)
    for (let code = 0; code < this.size; code++) {
      const key = keys[code]
      const spelled = row[code] > this.weights.wrongMark ? row[code] + NOT_BY_TOUCH : row[code]
      const aimed = key ? touchCost(touch, key) - pressedCost : spelled
      // Written so that a touch that is not a number falls back on the spelling.
      touched[code] = aimed < spelled ? Math.min(spelled, Math.max(aimed, MIN_TOUCH_COST)) : spelled
    }
    // A letter that is only a long press away from another is often typed on that key, and so missed from there.
    for (const [marked, plain] of this.longPressed) {
      touched[marked] = Math.min(touched[marked], touched[plain] + this.weights.looseSpelling)
    }
    return touched
  }

  /** The cost of the last letter in `codes` being there by mistake. */
  extra(codes: readonly number[]): number {
    const { weights } = this
    const code = codes[codes.length - 1]
    const previous = codes[codes.length - 2]
    if (code === previous) return weights.extraDouble
    const cost = this.isSilent[code] ? weights.extraSilent : weights.extraLetter
    return this.distance(code, previous) < NEIGHBOUR_DISTANCE ? Math.min(cost, weights.extraNextKey) : cost
  }

  /** The slips of more than one letter that could end at the last letter typed. */
  rewrites(key: string, codes: readonly number[]): Rewrite[] {
    const { weights, respellings } = this
    const rewrites = [...(respellings.get(key.slice(-1)) ?? [])]
    if (codes.length < 2) return rewrites
    rewrites.push(...(respellings.get(key.slice(-2)) ?? []))

    const last = codes[codes.length - 1]
    const second = codes[codes.length - 2]
    const third = codes[codes.length - 3]
    if (last !== second) {
      const cost = this.isVowel[last] && this.isVowel[second] ? weights.swapVowels : weights.swap
      rewrites.push({ typedLength: 2, codes: [last, second], cost })
      if (this.distance(last, second) < NEIGHBOUR_DISTANCE) {
        rewrites.push({ typedLength: 2, codes: [last], cost: weights.extraNextKey })
      }
    }
    if (third !== undefined && third !== last) {
      rewrites.push({ typedLength: 3, codes: [last, second, third], cost: weights.swap + SWAP_ACROSS_A_LETTER })
    }
    return rewrites
  }

  /** The keys on whose edge a touch fell, though it typed `letter`, and what it costs to have meant each. */
  nearMisses(letter: string, touch: Point | null | undefined): { letter: string; cost: number }[] {
    const code = this.lexicon.codeOf(letter)
    const pressed = this.keys[code]
    if (!touch || !pressed) return []
    const pressedCost = touchCost(touch, pressed)
    const misses = []
    for (const key of (this.neighbours[code] ??= this.keysBeside(code))) {
      const cost = Math.max(MIN_TOUCH_COST, touchCost(touch, key) - pressedCost)
      if (cost < BETWEEN_KEYS) misses.push({ letter: key.letter, cost })
    }
    return misses
  }

  /** Whether a letter's key lies just above the space bar. */
  isAboveSpace(letter: string): boolean {
    const key = this.keys[this.lexicon.codeOf(letter)]
    return key !== undefined && key.y > 2 && key.x > 3.5 && key.x < 8.5
  }

  private substitutionsFor(typed: number): Int32Array {
    const { weights, lexicon } = this
    const { markedForms, soundGroups } = SPELLING_SLIPS[lexicon.lang]
    const typedLetter = lexicon.alphabet[typed]
    const matesIn = (groups: string[]) => groups.filter((group) => group.includes(typedLetter)).join('')
    const forms = matesIn(Object.entries(markedForms).map(([plain, marked]) => plain + marked))
    const alike = matesIn(soundGroups)
    return Int32Array.from(lexicon.alphabet, (letter, code) => {
      if (code === typed) return 0
      if (markedForms[typedLetter]?.includes(letter)) return weights.looseSpelling
      if (forms.includes(letter)) return weights.wrongMark
      const distance = this.distance(typed, code)
      return Math.min(
        weights.otherLetter,
        distance < NEIGHBOUR_DISTANCE ? weights.nextKey + (distance > 1 ? DIAGONAL_EXTRA : 0) : Infinity,
        this.isVowel[typed] && this.isVowel[code] ? weights.vowelForVowel : Infinity,
        alike.includes(letter) ? weights.soundAlike : Infinity,
      )
    })
  }

  private keysBeside(code: number): LetterKey[] {
    return this.keys.flatMap((key, other) =>
      key && other !== code && this.distance(code, other) < NEIGHBOUR_DISTANCE ? [key] : [],
    )
  }

  private distance(code: number, other: number): number {
    const [a, b] = [this.keys[code], this.keys[other]]
    return a && b ? Math.hypot(a.x - b.x, (a.y - b.y) * ROW_HEIGHT) : Infinity
  }
}

function touchCost(touch: Point, key: Point): number {
  const across = (touch.x - key.x) / TOUCH_SPREAD.x
  const down = (touch.y - key.y) / TOUCH_SPREAD.y
  return (COST_PER_NAT / 2) * (across * across + down * down)
}
