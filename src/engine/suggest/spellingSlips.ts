import type { Lang } from '../language'

/** How people misspell a language, as opposed to missing its keys. Written from the sounds of the letters. */
export interface SpellingSlips {
  vowels: string
  /** Letters that people add or drop because they are hard to hear: a silent e, or a long vowel for a short one. */
  silent: string
  /** For a plain letter, the marked ones that people cannot be bothered to reach for. */
  markedForms: Record<string, string>
  /** Groups of letters that sound alike, to native speakers or to Arabic speakers writing English. */
  soundGroups: string[]
  /** What is typed, and the letters that it may stand for. */
  respellings: Record<string, string[]>
}

export const SPELLING_SLIPS: Record<Lang, SpellingSlips> = {
  en: {
    vowels: 'aeiouy',
    silent: 'e',
    markedForms: { e: 'é' },
    soundGroups: ['ckq', 'cs', 'sz', 'bp', 'fv', 'gj', 'mn', 'dt', 'uw', 'st'],
    respellings: {
      f: ['ph', 'gh'],
      ph: ['f'],
      k: ['ch', 'que'],
      sh: ['ti', 'ci', 'ssi', 'si', 'ch'],
      ch: ['t', 'ti', 'sh'],
      t: ['ght', 'ed'],
      te: ['ght'],
      s: ['ce'],
      ss: ['c', 'ce'],
      c: ['ss'],
      x: ['ks', 'cc', 'ct'],
      ks: ['x'],
      cs: ['x'],
      kw: ['qu'],
      j: ['dg', 'ge'],
      i: ['ee', 'ea'],
      ee: ['i'],
      y: ['ie'],
      ys: ['ies'],
      u: ['oo', 'ew'],
      oo: ['u'],
      o: ['au', 'aw', 'ough'],
      ow: ['ough'],
      a: ['ei', 'eigh'],
      le: ['al'],
      al: ['le'],
    },
  },
  ar: {
    vowels: 'اوي',
    silent: 'اوي',
    markedForms: { ا: 'أإآ', ه: 'ة', ي: 'ى', ى: 'يئ', و: 'ؤ' },
    soundGroups: ['ضظ', 'ذز', 'ذد', 'ذظ', 'ضد', 'ثس', 'ثت', 'سص', 'تط', 'تة', 'اى', 'قك', 'قغ', 'ئي', 'أءئؤ'],
    respellings: {
      ن: ['ا'],
      ء: ['أ'],
      ئ: ['يء'],
      ؤ: ['ؤو'],
      و: ['وا'],
      اء: ['أ', 'ى'],
      ءا: ['آ'],
      اا: ['آ'],
      أا: ['آ'],
      ذا: ['ذ'],
      اذ: ['ذ'],
      اك: ['ك'],
    },
  },
}
