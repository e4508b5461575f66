import { langOfWord } from '@/engine/language'
import { foldArabic } from '@/engine/text/arabic'

import type { Surah } from './types'

/** Other names by which surahs are known, and spellings that the rules below do not reach. */
const OTHER_NAMES: Record<number, string[]> = {
  1: ['Hamd', 'أم الكتاب'],
  3: ['Imran', 'Aal-e-Imran', 'عمران'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  20: ['طاها'],
  21: ['Anbya'],
  36: ['ياسين'],
  38: ['Suad', 'صاد'],
  40: ["Mu'min", 'المؤمن'],
  41: ['Ha Mim Sajdah', 'حم السجدة'],
  50: ['قاف'],
  55: ['Rehman', 'الرحمان'],
  58: ['Mujadalah'],
  60: ['Mumtahinah'],
  62: ['Juma'],
  67: ['Tabarak', 'تبارك'],
  71: ['Noah'],
  76: ['Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  94: ['Inshirah', 'Alam Nashrah', 'الانشراح'],
  96: ['Iqra', 'اقرأ'],
  99: ['Zilzal', 'الزلزال'],
  111: ['Lahab', 'اللهب'],
  112: ['Tawhid', 'التوحيد'],
}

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

function plain(name: string): string {
  return foldArabic(name)
    .normalize('NFD')
    .replace(/[\p{M}ء'‘’`ʿʾ]/gu, '')
    .toLowerCase()
    .trim()
}

function soundKey(name: string): string {
  if (langOfWord(name) !== 'en') return name.replace(/[^\p{L}]/gu, '')
  return LATIN_SOUNDS.reduce((key, [sound, spelling]) => key.replace(sound, spelling), name)
}

function withoutArticle(name: string): string {
  return name.replace(LATIN_ARTICLE, '').replace(ARABIC_ARTICLE, '')
}

/** Finds a surah by its name in either language, with or without the article. */
export class SurahNames {
  private readonly byKey = new Map<string, Surah>()

  constructor(surahs: readonly Surah[]) {
    for (const surah of surahs) {
      for (const name of [surah.name.en, surah.name.ar, ...(OTHER_NAMES[surah.number] ?? [])].map(plain)) {
        const bare = withoutArticle(name)
        const spellings = bare === name ? [name] : [name, bare]
        if (LATIN_ARTICLE.test(name)) spellings.push(`al${bare}`)
        for (const spelling of spellings) this.byKey.set(soundKey(spelling), surah)
      }
    }
  }

  find(typed: string): Surah | undefined {
    const name = plain(typed)
    return this.byKey.get(soundKey(name)) ?? this.byKey.get(soundKey(name.replace(LATIN_ARTICLE, '')))
  }
}
