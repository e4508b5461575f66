export type LoadAsset = (name: string) => Promise<ArrayBuffer>

/** The files that `npm run data` writes. */
export const ASSETS = {
  surahs: 'quran-surahs.bin',
  verses: 'quran-text.bin',
  searchKey: 'quran-search-key.bin',
  fingerprints: 'quran-fingerprints.bin',
  translation: (lang: string) => `quran-${lang}.bin`,
  dua: 'dua.bin',
}
