import type { Lang } from '@/engine/language'

export const COLLECTIONS = {
  bukhari: { en: 'Al-Bukhari', ar: 'البخاري' },
  muslim: { en: 'Muslim', ar: 'مسلم' },
  abuDawud: { en: 'Abu Dawud', ar: 'أبو داود' },
  abuDawudMawquf: { en: 'Abu Dawud (mawquf)', ar: 'أبو داود (موقوفًا)' },
  tirmidhi: { en: 'At-Tirmidhi', ar: 'الترمذي' },
  nasai: { en: "An-Nasa'i", ar: 'النسائي' },
  ibnMajah: { en: 'Ibn Majah', ar: 'ابن ماجه' },
  ahmad: { en: 'Ahmad', ar: 'أحمد' },
  hakim: { en: 'Al-Hakim', ar: 'الحاكم' },
  tabarani: { en: 'At-Tabarani', ar: 'الطبراني' },
  ibnSunni: { en: 'Ibn as-Sunni', ar: 'ابن السني' },
}

export interface Wording {
  arabic: string
  transliteration: string
  translation: string
}

/** Verses are given by number and filled in from the Quran text, never retyped. */
export interface Recitation {
  opening?: Wording
  passages: { surah: number; first: number; last: number; transliteration: string }[]
}

export interface BookEntry {
  number: number
  /** Left out of an entry that is only an instruction. */
  words?: Wording | Recitation
  counts?: number[]
  note?: Record<Lang, string>
  collections: (keyof typeof COLLECTIONS)[]
}

export interface DailyEntry extends BookEntry {
  /** Where the book's footnote gives another wording for the evening. */
  eveningWords?: Wording
  only?: 'morning' | 'evening'
}
