import type { Lang } from '@/engine/language'

import { simulateSwipes } from '../support/simulateSwipes'
import type { BatchTypist } from './BatchTypist'
import type { EvalData, Swipe } from './data'
import {
  asAttempts,
  isOffered,
  isReplaced,
  isRight,
  isWrongWord,
  keystrokesSaved,
  type Outcome,
  swipeEach,
  typeEach,
} from './measures'

export interface Target {
  atLeast?: number
  atMost?: number
}

/** One percentage, with the words that count against it. */
export interface Figure extends Target {
  label: string
  value: number
  misses: Outcome[]
}

type Measure = (typist: BatchTypist, data: EvalData) => Figure[]

function share(label: string, outcomes: Outcome[], counts: (outcome: Outcome) => boolean, target: Target): Figure {
  const misses = outcomes.filter((outcome) => counts(outcome) === (target.atLeast === undefined))
  return { label, value: (100 * outcomes.filter(counts).length) / outcomes.length, misses, ...target }
}

function typos(name: string, lang: Lang, [fixed, wrong, offered]: number[]): Measure {
  return (typist, data) => {
    const outcomes = typeEach(typist, lang, data.typos(name))
    return [
      share('fixed', outcomes, isRight, { atLeast: fixed }),
      share('wrong word', outcomes, isWrongWord, { atMost: wrong }),
      share('offered', outcomes, isOffered, { atLeast: offered }),
    ]
  }
}

function taps(name: string, atMost: number): Measure {
  return (typist, data) => [
    share('word errors', typeEach(typist, 'en', data.taps(name)), (outcome) => !isRight(outcome), { atMost }),
  ]
}

function cleanText(name: string, lang: Lang, changed: number, replaced?: number): Measure {
  return (typist, data) => {
    const outcomes = typeEach(typist, lang, asAttempts(data.words(name)))
    return [
      share('false corrections', outcomes, (outcome) => !isRight(outcome), { atMost: changed }),
      ...(replaced === undefined ? [] : [share('replaced', outcomes, isReplaced, { atMost: replaced })]),
    ]
  }
}

function savings(name: string, lang: Lang, learns: boolean, atLeast?: number): Measure {
  return (typist, data) => {
    const value = keystrokesSaved(typist, lang, data.words(name), learns)
    return [{ label: learns ? 'keystrokes saved, learning' : 'keystrokes saved', value, misses: [], atLeast }]
  }
}

function swipes(lang: Lang, label: string, read: (data: EvalData) => Swipe[], atLeast?: number): Measure {
  return (typist, data) => {
    const outcomes = swipeEach(typist, lang, read(data))
    return [
      share(`${label}, right`, outcomes, isRight, { atLeast }),
      { ...share(`${label}, offered`, outcomes, isRightOrOffered, {}), misses: [] },
    ]
  }
}

const isRightOrOffered = (outcome: Outcome) => isRight(outcome) || isOffered(outcome)
const realSwipes = (data: EvalData) => data.swipes('en-swipes')
/** The real swipes' words again, to show how the simulator's noise compares with people's. */
const simulatedEnglish = (data: EvalData) => simulateSwipes('en', realSwipes(data))
const simulatedArabic = (data: EvalData) => simulateSwipes('ar', asAttempts(data.words('ar-msa')))

/** Each file, and a way of measuring on it with its targets. */
export const MEASURES: [string, Measure][] = [
  ['en-typos', typos('en-typos', 'en', [88, 6, 97])],
  ['en-misspellings', typos('en-misspellings', 'en', [87, 6, 95])],
  ['en-taps', taps('en-taps', 2.4)],
  ['en-taps-first-pass', taps('en-taps-first-pass', 4.6)],
  ['en-swipes', swipes('en', 'real', realSwipes, 80)],
  ['en-swipes', swipes('en', 'simulated', simulatedEnglish)],
  ['en-sentences', cleanText('en', 'en', 0.05)],
  ['en-sentences', savings('en', 'en', false, 51)],
  ['en-sentences', savings('en', 'en', true)],
  ['ar-typos', typos('ar-typos', 'ar', [70, 4, 90])],
  ['ar-swipes', swipes('ar', 'simulated', simulatedArabic, 85)],
  ['ar-msa-sentences', cleanText('ar-msa', 'ar', 1.2, 0.15)],
  ['ar-msa-sentences', savings('ar-msa', 'ar', false, 29)],
  ['ar-msa-sentences', savings('ar-msa', 'ar', true)],
  ['ar-dialect-sentences', cleanText('ar-dialect', 'ar', 6, 1)],
  ['ar-dialect-sentences', savings('ar-dialect', 'ar', false, 18)],
  ['ar-dialect-sentences', savings('ar-dialect', 'ar', true, 26)],
]
