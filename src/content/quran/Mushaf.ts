import { lastAtOrBelow } from '../lastAtOrBelow'
import type { PackedText } from '../PackedText'
import type { QuranVerse, Surah, VerseRange } from './types'

/** The verses with one translation. Each is decoded only when it is asked for. */
export class Mushaf {
  private readonly surahStarts: number[]

  constructor(
    readonly surahs: readonly Surah[],
    private readonly arabic: PackedText,
    private readonly translation: PackedText,
  ) {
    this.surahStarts = surahs.map((surah) => surah.start)
  }

  verseAt(position: number): QuranVerse {
    const surah = this.surahs[lastAtOrBelow(this.surahStarts, position)]
    return {
      surah,
      ayah: position - surah.start + 1,
      arabic: this.arabic.at(position),
      translation: this.translation.at(position),
    }
  }

  versesIn({ surah, first, last }: VerseRange): QuranVerse[] {
    return Array.from({ length: last - first + 1 }, (_, step) => this.verseAt(surah.start + first - 1 + step))
  }
}
