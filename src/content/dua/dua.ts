import type { Lang } from '@/engine/language'

import { ASSETS, type LoadAsset } from '../assets'
import { unpackRecords } from '../PackedText'
import { translatorCredit } from '../quran/quotation'

export const MOMENTS = ['morning', 'evening', 'afterPrayer', 'sleep'] as const
export type Moment = (typeof MOMENTS)[number]

export interface DuaEntry {
  id: string
  moment: Moment
  /** Its number in Hisn al-Muslim. */
  number: number
  /** Only the words that are said. Empty for the one entry that is an instruction. */
  arabic: string
  transliteration: string
  translation: string
  /** Named for Quran passages. The other translations are our own. */
  translator?: string
  /** How often it is said, with a number for each part where they differ. */
  counts: number[]
  note?: Record<Lang, string>
  source: Record<Lang, string>
}

export async function loadDua(loadAsset: LoadAsset): Promise<DuaEntry[]> {
  return unpackRecords(await loadAsset(ASSETS.dua))
}

export function creditedTranslation({ translation, translator }: DuaEntry): string {
  return translator ? `${translation} ${translatorCredit(translator)}` : translation
}

/** What a long press inserts. */
export function duaWithTranslation(entry: DuaEntry): string {
  return `${entry.arabic}\n${creditedTranslation(entry)}`
}

/** The group that is most likely wanted at an hour of the local day. */
export function momentAt(hour: number): Moment {
  if (hour < 4 || hour >= 21) return 'sleep'
  if (hour < 12) return 'morning'
  return hour < 15 ? 'afterPrayer' : 'evening'
}
