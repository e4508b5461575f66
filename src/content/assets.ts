export type LoadAsset = (name: string) => Promise<ArrayBuffer>

/** The files that `npm run data` writes. */
export const ASSETS = {
  surahs: 'quran-surahs.bin',
  verses: 'quran-text.bin',
  searchIndex: (index: string) => `quran-index-${index}.bin`,
  fingerprints: 'quran-fingerprints.bin',
  translation: (lang: string) => `quran-${lang}.bin`,
  dua: 'dua.bin',
}
