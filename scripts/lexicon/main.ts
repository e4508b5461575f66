// Usage: npm run lexicon [-- en|ar]. Needs micromamba, and apt-get with Debian 12's packages.
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { LANGS } from '@/engine/language'

import { DATA_FOLDER } from '../support/assets'
import { buildArabic } from './arabic'
import { buildEnglish } from './english'
import { packLexicon } from './pack'

const BUILDERS = { en: buildEnglish, ar: buildArabic }

const wanted = process.argv.slice(2)
if (!wanted.every((name) => Object.keys(BUILDERS).includes(name))) {
  console.error('Usage: npm run lexicon [-- en|ar]')
  process.exit(2)
}

mkdirSync(DATA_FOLDER, { recursive: true })
for (const lang of LANGS.filter((name) => wanted.length === 0 || wanted.includes(name))) {
  const data = BUILDERS[lang]()
  const file = packLexicon(data)
  writeFileSync(path.join(DATA_FOLDER, `${lang}.lex`), file)
  console.log(`${lang}.lex: ${data.vocabulary.size} words, ${(file.length / 1e6).toFixed(2)} MB`)
}
