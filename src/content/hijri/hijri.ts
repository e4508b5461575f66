import type { Lang } from '@/engine/language'
import { toArabicDigits } from '@/engine/text/arabic'

import table from './monthTable.json'

export interface HijriDate {
  year: number
  /** From 1, Muharram, to 12. */
  month: number
  day: number
}

/** How many days the user may move the date, either way. */
export const MAX_HIJRI_OFFSET = 2

const DAY_MS = 86_400_000

const MONTHS: Record<Lang, string>[] = [
  { en: 'Muharram', ar: 'محرم' },
  { en: 'Safar', ar: 'صفر' },
  { en: "Rabi' al-Awwal", ar: 'ربيع الأول' },
  { en: "Rabi' al-Akhir", ar: 'ربيع الآخر' },
  { en: 'Jumada al-Ula', ar: 'جمادى الأولى' },
  { en: 'Jumada al-Akhirah', ar: 'جمادى الآخرة' },
  { en: 'Rajab', ar: 'رجب' },
  { en: "Sha'ban", ar: 'شعبان' },
  { en: 'Ramadan', ar: 'رمضان' },
  { en: 'Shawwal', ar: 'شوال' },
  { en: "Dhu al-Qa'dah", ar: 'ذو القعدة' },
  { en: 'Dhu al-Hijjah', ar: 'ذو الحجة' },
]

/** The Umm al-Qura date of the local day on which `now` falls, moved by `offset` days. Null outside the table. */
export function hijriDateOf(now: Date, offset: number): HijriDate | null {
  // Counted from the local calendar date, so that days of 23 and 25 hours make no difference.
  let daysLeft = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + offset) / DAY_MS - table.firstDay
  if (!(daysLeft >= 0)) return null
  const longMonths = table.longMonths.join('')
  for (let month = 0; month < longMonths.length; month++) {
    const length = longMonths[month] === '1' ? 30 : 29
    if (daysLeft < length) {
      return { year: table.firstYear + Math.floor(month / 12), month: (month % 12) + 1, day: daysLeft + 1 }
    }
    daysLeft -= length
  }
  return null
}

export function dayAndMonth({ month, day }: HijriDate, lang: Lang): string {
  return `${day} ${MONTHS[month - 1][lang]}`
}

/** "28 Rajab 1448 AH", or "٢٨ رجب ١٤٤٨ هـ" with the digits that the Arabic layout is set to type. */
export function formatHijri(date: HijriDate, lang: Lang, arabicDigits: boolean): string {
  const text = `${dayAndMonth(date, lang)} ${date.year} ${lang === 'ar' ? 'هـ' : 'AH'}`
  return lang === 'ar' && arabicDigits ? toArabicDigits(text) : text
}
