// Usage: npm run data. Writes the Quran and the du'a into public/data; a wrong checksum stops it before any write.
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { ASSETS } from '@/content/assets'
import { PackedText, packRecords, packText } from '@/content/PackedText'
import { Mushaf } from '@/content/quran/Mushaf'
import { TANZIL_NOTICE, TRANSLATIONS } from '@/content/quran/translations'
import { packFingerprints } from '@/content/sacred/fingerprints'

import { DATA_FOLDER } from '../support/assets'
import { buildDua } from './dua/buildDua'
import { packSearchIndex } from './searchIndex'
import { readSimple, readSurahs, readTranslation, readUthmani } from './sources'

const surahs = readSurahs()
const uthmani = readUthmani()
const simple = readSimple()

const files: Record<string, ArrayBuffer> = {
  [ASSETS.surahs]: packRecords(surahs),
  [ASSETS.verses]: packText(uthmani),
  [ASSETS.fingerprints]: packFingerprints([...uthmani, ...simple]),
}
const searched: Record<string, string[]> = { everyday: simple, uthmani, skeleton: simple }
for (const { lang } of TRANSLATIONS) {
  searched[lang] = readTranslation(lang, surahs)
  files[ASSETS.translation(lang)] = packText(searched[lang])
}
for (const [index, verses] of Object.entries(searched))
  files[ASSETS.searchIndex(index)] = packSearchIndex(index, verses)

const mushaf = new Mushaf(surahs, new PackedText(files[ASSETS.verses]), new PackedText(files[ASSETS.translation('en')]))
files[ASSETS.dua] = packRecords(buildDua(mushaf))

mkdirSync(DATA_FOLDER, { recursive: true })
for (const [name, content] of Object.entries(files))
  writeFileSync(path.join(DATA_FOLDER, name), new Uint8Array(content))
writeFileSync(path.join(DATA_FOLDER, 'quran-notice.txt'), `${TANZIL_NOTICE}\n`)
