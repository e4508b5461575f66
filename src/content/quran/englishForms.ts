import { foldOf, foldText } from './folding'

/** Saheeh International's word, and what people type for it. */
const TYPED_AS: Record<string, string> = {
  aaron: 'harun haroon',
  abraham: 'ibrahim ibraheem',
  allah: 'god',
  charity: 'sadaqah sadaqa',
  david: 'dawud dawood',
  'do not': 'dont',
  fasting: 'sawm',
  gabriel: 'jibril jibreel',
  hell: 'jahannam',
  iblees: 'iblis',
  indeed: 'verily',
  interest: 'riba',
  isaac: 'ishaq',
  ishmael: 'ismail',
  jacob: 'yaqub yaqoob',
  jesus: 'isa eesa',
  job: 'ayyub ayub',
  jonah: 'yunus',
  joseph: 'yusuf',
  kabah: 'kaaba kaba',
  madinah: 'medina',
  makkah: 'mecca',
  mary: 'maryam',
  moses: 'musa moosa',
  muhammad: 'mohammed mohammad muhammed mohamed',
  noah: 'nuh',
  paradise: 'jannah',
  patience: 'sabr',
  pharaoh: 'firaun',
  prayer: 'salah salat namaz',
  quran: 'koran',
  ramadhan: 'ramadan ramzan',
  repentance: 'tawbah tawba',
  righteousness: 'taqwa',
  satan: 'shaytan shaitan',
  solomon: 'sulayman sulaiman',
  supplication: 'dua',
  will: 'shall',
  zakah: 'zakat',
}

const TRANSLATORS_WORD = new Map(
  Object.entries(TYPED_AS).flatMap(([word, typed]) => typed.split(' ').map((each) => [each, word] as const)),
)

const POSSESSIVE = /['’]s\b/gi
const BRITISH_OUR = /(?<=\w{3})our(?=s?$|ed|ing|abl)/
/** An ending, with the consonant that it doubles. Three letters or more must remain. */
const ENDING = /(?<=\w{3})(?:ies|ied|ness|ly|(?<=[hsx])es|(?<!s)s|(?:(?<=([lpnt]))\1)?(?:ing|ed))\b/g

/** The query, folded, in the translation's own words and its American spelling. */
export function inTranslatorsWords(query: string): string {
  return foldText(query.replace(POSSESSIVE, ''), foldOf('en')).replace(
    /\S+/g,
    (word) => TRANSLATORS_WORD.get(word) ?? word.replace(BRITISH_OUR, 'or'),
  )
}

/** Folded words without their endings: praying is pray, and mercies is mercy. */
export function withoutEndings(words: string): string {
  return words.replace(ENDING, (ending) => (ending.startsWith('ie') ? 'y' : ''))
}
