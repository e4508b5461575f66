import type { Point } from '@/engine/layout/letterRows'

/** A sticker is a square of this many pixels, and its art is measured in them. */
export const STICKER_SIZE = 320

/** The white border around the ink. The ink reads on a light chat, and the border makes it read on a dark one. */
export const BORDER = { color: '#FFFFFF', width: 8 }

/** Each has a contrast of 4.5 or more with the border. */
export const INKS = {
  teal: '#08786B',
  blue: '#1D5FBF',
  purple: '#7B3FB5',
  red: '#C62839',
  amber: '#A85F00',
  black: '#231414',
}

/** How many parts the write-on animation adds, one after another. */
export const PART_COUNT = 16

export interface Part {
  /** Drawn with the pen, which has round ends. */
  lines: Point[][]
  /** Filled together, by the non-zero rule. */
  areas: Point[][]
}

/** A drawing or a word as plain shapes, from which both the preview and the GIF are made. */
export interface Art {
  penWidth: number
  /** In the order of writing. */
  parts: Part[]
}
