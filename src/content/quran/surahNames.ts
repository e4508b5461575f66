import { langOfWord } from '@/engine/language'

import { plainSpelling } from './folding'
import type { Surah } from './types'

type Likeness = (surah: Surah) => boolean

const LATIN_ARTICLE = /^(?:[aeu]l|a[dnrstz]|a[dst]h)[ -]/
const ARABIC_ARTICLE = /^ال/

/** Makes the usual romanisations of one sound equal: Yaseen and Ya-Sin, Kausar and Kawthar, Zuha and Duha. */
const LATIN_SOUNDS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/ei|ey/g, 'ai'],
  [/ea|[ey]/g, 'i'],
  [/aw(?![aiu])|au|o/g, 'u'],
  [/q/g, 'k'],
  [/th/g, 's'],
  [/dh|z/g, 'd'],
  [/(..?)\1+/g, '$1'],
  [/ah$/, 'a'],
]

/** Fewer letters than this are like some surah's name by chance. */
const MIN_GUESSED_LETTERS = 3

function plain(name: string): string {
  return plainSpelling(name).replace(/ء|^[ -]+|[ -]+$/g, '')
}

function soundKey(name: string): string {
  if (langOfWord(name) !== 'en') return name.replace(/[^\p{L}]/gu, '')
  return LATIN_SOUNDS.reduce((key, [sound, spelling]) => key.replace(sound, spelling), name)
}

/** Baqra and Baqarah, or Kahaf and Kahf, differ only in these. */
const consonantsOf = (key: string) => key.replace(/[aiu]|(?<=k)h|h$/g, '')

/** The keys under which a name is found: with its article, without it, and with Ar- or Ash- written as Al-. */
export function keysOfName(written: string): string[] {
  const name = plain(written)
  const bare = name.replace(LATIN_ARTICLE, '').replace(ARABIC_ARTICLE, '')
  return [name, bare, ...(LATIN_ARTICLE.test(name) ? [`al${bare}`] : [])].map(soundKey)
}

export function keyOfMeaning(meaning: string): string {
  return plain(meaning).replace(/^the |[^a-z]/g, '')
}

/**
 * The surah of this name, in either language. Text that is surely meant as a name may also be the English meaning,
 * the consonants or the start of one, if only one surah's is.
 */
export function surahNamed(surahs: readonly Surah[], typed: string, isSurelyAName: boolean): Surah | undefined {
  const name = plain(typed)
  const [whole, key] = [name, name.replace(LATIN_ARTICLE, '')].map(soundKey)
  const [meaning, consonants] = [keyOfMeaning(name), consonantsOf(key)]
  const exact: Likeness[] = [({ nameKeys }) => nameKeys.includes(whole), ({ nameKeys }) => nameKeys.includes(key)]
  const guessed: Likeness[] = [
    ({ meaningKey }) => meaningKey === meaning,
    ({ nameKeys }) =>
      consonants.length >= MIN_GUESSED_LETTERS && nameKeys.some((each) => consonantsOf(each) === consonants),
    ({ nameKeys }) => key.length >= MIN_GUESSED_LETTERS && nameKeys.some((each) => each.startsWith(key)),
  ]
  for (const isLike of isSurelyAName ? [...exact, ...guessed] : exact) {
    const alike = surahs.filter(isLike)
    if (alike.length === 1) return alike[0]
  }
}
