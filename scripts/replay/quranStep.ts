import type { QuranLibrary } from '@/content/quran/QuranLibrary'
import { quote, verseNumbers } from '@/content/quran/quotation'
import type { Lang } from '@/engine/language'
import english from '@/i18n/locales/en/islamic.json'

interface QuranStepOutcome {
  /** The results, as "2:255". */
  verses: string[]
  /** The panel's message, in English. */
  notice?: string
  /** What a tap on the first result inserts. */
  insertion?: string
}

/** What the Quran panel shows for a query, for the replay command. */
export async function searchAndTapFirst(
  library: QuranLibrary,
  query: string,
  { lang, translationLang }: { lang: Lang; translationLang: string },
): Promise<QuranStepOutcome> {
  const answer = await library.search(query, translationLang)
  if (!('verses' in answer)) return { verses: [], notice: english.notices[answer.kind] }
  return { verses: answer.verses.map((verse) => verseNumbers([verse])), insertion: quote([answer.verses[0]], lang) }
}
