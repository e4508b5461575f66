import './asciiDecoding'

import createBidi from 'bidi-js'
import { create, type Font, type PathCommand, registerFormat, registerShaper } from 'fontkit/core'
import { TTFFont } from 'fontkit/formats/TTFFont'
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper'

import type { Point } from '@/engine/layout/letterRows'

import { between, transformed } from '../art/geometry'

registerFormat(TTFFont as unknown as Parameters<typeof registerFormat>[0])
registerShaper(ArabicShaper)
const bidi = createBidi()

/** Straight pieces to a curve: smooth even when one letter fills the sticker. */
const CURVE_PIECES = 6
/** They steer the joining of letters, and need no glyph. */
const JOINERS = /[\u200C\u200D]/g
const LETTER_WITH_MARKS = /\u200D*[^][\p{M}\u200C\u200D]*/gu

export type Direction = 'ltr' | 'rtl'

/** Neighbouring characters that share a font and a direction, and so are shaped together. */
interface Run {
  start: number
  text: string
  font: Font
  level: number
}

/** Turns text into outlines, with Arabic joined and mixed directions in their right order. */
export class Typesetter {
  private readonly fonts: Font[]

  /** TrueType files. Each character is set in the first one that has it. */
  constructor(fontFiles: Uint8Array[]) {
    this.fonts = fontFiles.map((file) => create(file) as Font)
  }

  canSet(text: string): boolean {
    return (text.match(LETTER_WITH_MARKS) ?? []).every((letter) => this.fontFor(letter))
  }

  directionOf(text: string): Direction {
    return bidi.getEmbeddingLevels(text).paragraphs[0].level % 2 === 1 ? 'rtl' : 'ltr'
  }

  /** The closed outlines of one line, in ems, from the left end of its baseline with y downwards. */
  outlines(line: string, direction: Direction): Point[][] {
    const outlines: Point[][] = []
    let pen = 0
    for (const { text, font, level } of this.runsFromTheLeft(line, direction)) {
      const em = 1 / font.unitsPerEm
      // Optional ligatures are off: fontkit throws on a vowel mark after the one for اللّٰه.
      const { glyphs, positions } = font.layout(text, { liga: false }, null, null, level % 2 === 1 ? 'rtl' : 'ltr')
      glyphs.forEach((glyph, index) => {
        const { xOffset, yOffset, xAdvance } = positions[index]
        outlines.push(...transformed(flattened(glyph.path.commands), em, { x: pen + xOffset * em, y: -yOffset * em }))
        pen += xAdvance * em
      })
    }
    return outlines
  }

  private fontFor(letter: string): Font | undefined {
    const codePoints = Array.from(letter.replace(JOINERS, ''), (character) => character.codePointAt(0) ?? 0)
    return this.fonts.find((font) => codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint)))
  }

  private runsFromTheLeft(line: string, direction: Direction): Run[] {
    const embedding = bidi.getEmbeddingLevels(line, direction)
    const runs: Run[] = []
    for (const { 0: letter, index: start } of line.matchAll(LETTER_WITH_MARKS)) {
      const level = embedding.levels[start]
      const mirrored = level % 2 === 1 ? bidi.getMirroredCharacter(letter) : null
      const text = mirrored && this.fontFor(mirrored) ? mirrored : letter
      const font = this.fontFor(text)
      if (!font) throw new Error('The fonts lack a character of the text.')
      const last = runs[runs.length - 1]
      if (last?.font === font && last.level === level) last.text += text
      else runs.push({ start, text, font, level })
    }
    const order = bidi.getReorderedIndices(line, embedding)
    return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start))
  }
}

/** A TrueType outline, whose only curves are quadratic, as polygons that end where they begin. */
function flattened(commands: PathCommand[]): Point[][] {
  const polygons: Point[][] = []
  let polygon: Point[] = []
  for (const { command, args } of commands) {
    const point = (at: number) => ({ x: args[at], y: -args[at + 1] })
    if (command === 'moveTo') polygons.push((polygon = [point(0)]))
    else if (command === 'lineTo') polygon.push(point(0))
    else if (command === 'closePath') polygon.push(polygon[0])
    else {
      const [from, control, to] = [polygon[polygon.length - 1], point(0), point(2)]
      for (let piece = 1; piece <= CURVE_PIECES; piece++) {
        const share = piece / CURVE_PIECES
        polygon.push(between(between(from, control, share), between(control, to, share), share))
      }
    }
  }
  return polygons.filter(({ length }) => length > 2)
}
