import { TypingSession } from '@/engine/editing/TypingSession'
import { MemoryField } from '@/engine/field/MemoryField'
import { UserMemory } from '@/engine/learning/UserMemory'
import { Suggester } from '@/engine/suggest/Suggester'

import { readSurahs, readUthmani } from '../../../scripts/data/sources'
import { readAsset } from '../../../scripts/support/assets'
import { duaWithTranslation, loadDua } from '../dua/dua'
import { PHRASES } from '../phrases'
import { QuranLibrary } from './QuranLibrary'
import { quote } from './quotation'

const loadAsset = async (name) => readAsset(name)
const memory = new UserMemory()
const words = new Suggester(memory, 'android')
for (const lang of ['en', 'ar']) words.load(lang, readAsset(`${lang}.lex`))

/** The field after the passage is inserted and a full stop is typed, with autocorrect on. */
function inserted(passage, lang) {
  const field = new MemoryField()
  const session = new TypingSession({ send: (command) => field.apply(command), words, memory, now: () => 0 })
  session.setLanguage(lang)
  session.receive(field.report())
  session.insertPassage(passage)
  session.receive(field.report())
  session.type('.', 0)
  return field.text.trimEnd()
}

test('all 6,236 verses reach the field unchanged', async () => {
  const library = new QuranLibrary(loadAsset)
  const source = readUthmani()
  expect(source).toHaveLength(6236)
  for (const { number, name, start, verseCount } of readSurahs()) {
    for (let ayah = 1; ayah <= verseCount; ayah++) {
      const lang = ayah % 2 ? 'en' : 'ar'
      const { verses } = await library.search(`${number}:${ayah}`, 'en')
      expect(inserted(quote(verses, lang), lang)).toBe(`${source[start + ayah - 1]} (${name[lang]} ${number}:${ayah}).`)
    }
  }
})

test.each(['en', 'ar'])("every du'a and phrase reaches the field unchanged from the %s layout", async (lang) => {
  const dua = (await loadDua(loadAsset)).filter((entry) => entry.arabic)
  const passages = [
    ...dua.flatMap((entry) => [entry.arabic, duaWithTranslation(entry)]),
    ...PHRASES.flatMap(({ latin, arabic }) => [latin, arabic]),
  ]
  for (const passage of passages) expect(inserted(passage, lang)).toBe(`${passage}.`)
})
