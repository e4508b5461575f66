import { readAsset } from '../../../scripts/support/assets'
import { touchesToward } from '../../../scripts/support/touchesToward'
import { langOfWord, LANGS } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { Suggester } from './Suggester'

const suggester = new Suggester(new UserMemory(), 'android')
for (const lang of LANGS) suggester.load(lang, readAsset(`${lang}.lex`))

const rank = (typed, before, options) =>
  suggester.rank({ lang: langOfWord(typed), typed, before, touches: [], islamicCapitals: true, ...options })

it.each([
  ['والدعاء ', 'لوالديمم', 'لوالديكم'],
  ['ما ', 'رأيمم', 'رأيكم'],
  ['سؤال ', 'للإنام', 'للإمام'],
  ['', 'سنزوؤكم', 'سنزوركم'],
  ['راجعوا ', 'وتأشيؤاتكم', 'وتأشيراتكم'],
  ['رحمة ', 'اللع', 'الله'],
  ['longer than ', 'q', 'a'],
  ['open ', 'tue', 'the'],
  ['early on ', 'Mondau', 'Monday'],
  ['after ', 'Isga', 'Isha'],
])('%s%s becomes %s after a touch on the edge of its key, and never a third word', (before, typed, meant) => {
  expect(rank(typed, before, { touches: touchesToward(typed, meant, 0.46) }).correction).toBe(meant)
  expect([null, meant]).toContain(rank(typed, before, { touches: touchesToward(typed, meant, 0) }).correction)
})

it.each([
  ['sam', 'dam'],
  ['luke', 'like'],
  ['زالله', 'والله'],
])('leaves %s, though the touches lean to %s', (typed, other) => {
  expect(rank(typed, '', { touches: touchesToward(typed, other, 0.46) }).correction?.toLowerCase() ?? typed).toBe(typed)
})

it('follows the touch', () => {
  const aimedAt = (meant) => rank('bsg', '', { touches: touchesToward('bsg', meant, 0.46) }).correction
  expect(['bag', 'beg'].map(aimedAt)).toEqual(['bag', 'beg'])
})

it('makes no other word of one that drops its last hamza', () => {
  for (const [word, other] of Object.entries({ العزا: 'العزل', الغطا: 'الغطل', الزملا: 'الزملت' })) {
    const { correction } = rank(word, 'وين ', { touches: touchesToward(word, other, 0.46) })
    expect([null, `${word}ء`]).toContain(correction)
  }
})

it('keeps a person’s name whose touch fell near the key of another name', () => {
  for (const [name, other] of Object.entries({ Karem: 'Karen', Simin: 'Simon', Maryan: 'Maryam' })) {
    expect(rank(name, 'I met ', { touches: touchesToward(name, other, 0.46) }).correction).toBeNull()
  }
})
