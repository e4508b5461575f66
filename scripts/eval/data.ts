import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { PathPoint, Point } from '@/engine/layout/letterRows'
import { hashText } from '@/engine/lexicon/lookup'

export const HALVES = ['all', 'tuning', 'held-out'] as const
export type Half = (typeof HALVES)[number]

/** One word as someone typed it. */
export interface Attempt {
  typed: string
  intended: string
  before: string
  touches: Point[]
}

/** One word as someone swiped it. */
export interface Swipe extends Pick<Attempt, 'intended' | 'before'> {
  path: PathPoint[]
}

/** One word of a clean sentence. */
export interface PlacedWord {
  word: string
  before: string
}

const WORD = /[A-Za-z]+(?:['’][A-Za-z]+)*|[\u0621-\u063A\u0641-\u064A]+/g

/** The evaluation files of a folder. Rows with the same intended word fall in the same half. */
export class EvalData {
  constructor(
    private readonly folder: string,
    private readonly half: Half,
  ) {}

  typos(name: string): Attempt[] {
    return this.lines(`typing/${name}.tsv`)
      .map((line) => line.split('\t'))
      .map(([typed, intended, previous]) => ({ typed, intended, before: spaced(previous), touches: [] }))
      .filter(({ intended }) => this.includes(intended))
  }

  taps(name: string): Attempt[] {
    return this.lines(`typing/${name}.jsonl`)
      .map((line): { typed: string; intended: string; previous: string; taps: number[][] } => JSON.parse(line))
      .map(({ typed, intended, previous, taps }) => {
        return { typed, intended, before: spaced(previous), touches: taps.map(([x, y]) => ({ x, y })) }
      })
      .filter(({ intended }) => this.includes(intended))
  }

  swipes(name: string): Swipe[] {
    return this.lines(`typing/${name}.jsonl`)
      .map((line): { intended: string; previous: string; path: number[][] } => JSON.parse(line))
      .map(({ intended, previous, path: points }) => {
        return { intended, before: spaced(previous), path: points.map(([x, y, time]) => ({ x, y, time })) }
      })
      .filter(({ intended }) => this.includes(intended))
  }

  words(name: string): PlacedWord[] {
    return this.lines(`text/${name}-sentences.txt`)
      .filter((line) => this.includes(line))
      .flatMap((line) =>
        [...line.matchAll(WORD)].map((match) => ({ word: match[0], before: line.slice(0, match.index) })),
      )
  }

  private lines(file: string): string[] {
    return readFileSync(path.join(this.folder, file), 'utf8').split(/\r?\n/).filter(Boolean)
  }

  private includes(text: string): boolean {
    return this.half === 'all' || hashText(text) < 0 === (this.half === 'tuning')
  }
}

function spaced(previous: string | undefined): string {
  return previous ? `${previous} ` : ''
}
