import { packText } from '@/content/PackedText'
import { foldOf, foldText } from '@/content/quran/folding'

/** The file that a `SearchIndex` reads. Folding a whole text would take a phone too long. */
export function packSearchIndex(index: string, verses: readonly string[]): ArrayBuffer {
  const fold = foldOf(index)
  const folds = Object.fromEntries([...new Set(verses.join('').split(''))].map((letter) => [letter, fold(letter)]))
  const folded = verses.map((verse) => foldText(verse, (letter) => folds[letter]))
  // The skeleton parts neither words nor verses, so it also finds a quotation that runs from one verse into the next.
  return packText(index === 'skeleton' ? folded : folded.map((verse) => ` ${verse} \n`))
}
