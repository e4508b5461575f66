import { readFileSync } from 'node:fs'
import path from 'node:path'

import * as fc from 'fast-check'

import { readAsset } from '../../../scripts/support/assets'
import { touchesToward } from '../../../scripts/support/touchesToward'
import { langOfWord } from '../language'
import { UserMemory } from '../learning/UserMemory'
import { HEADER_BYTES, Kind } from '../lexicon/format'
import { Suggester } from './Suggester'

const FILES = { en: readAsset('en.lex'), ar: readAsset('ar.lex') }
const SEEDED = { seed: 3, numRuns: 200 }

function open(rowStyle = 'android') {
  const suggester = new Suggester(new UserMemory(), rowStyle)
  suggester.load('en', FILES.en)
  suggester.load('ar', FILES.ar)
  return suggester
}

let suggester
beforeEach(() => {
  suggester = open()
})

function rank(typed, before = '', options = {}) {
  const lang = langOfWord(typed || before) ?? 'en'
  return suggester.rank({ lang, typed, before, touches: [], islamicCapitals: true, ...options })
}

function keep(word, before, times, isNew = true) {
  for (let time = 0; time < times; time++)
    suggester.memory.record({ word, lang: langOfWord(word), before, isNew, time })
}

function listedWords(file) {
  const lines = readFileSync(file, 'utf8').split('\n')
  return lines.filter((line) => !/^[#@]/.test(line)).flatMap((line) => line.split(' ').filter(Boolean))
}

describe('corrections', () => {
  it.each([
    ['', 'teh', 'the'],
    ['good ', 'mornimg', 'morning'],
    ['my ', 'fone', 'phone'],
    ['many ', 'beople', 'people'],
    ['it is ', 'neccesary', 'necessary'],
    ['so ', 'happpy', 'happy'],
    ['I ', 'dont', "don't"],
    ['I ', 'cant', "can't"],
    ['I ', 'wont', "won't"],
    ['so ', 'Im', "I'm"],
    ['yes ', 'i', 'I'],
    ['see you on ', 'monday', 'Monday'],
    ['go ', 'im', "I'm"],
    ['thanks ', 'alot', 'a lot'],
    ['', 'Alot', 'A lot'],
    ['just ', 'incase', 'in case'],
    ['it is ', 'inthe', 'in the'],
    ['', 'peice', 'piece'],
    ['', 'definatly', 'definitely'],
    ['he ', 'siad', 'said'],
    ['go ', 'ot', 'to'],
    ['', 'thankbyou', 'thank you'],
    ['', 'Becuase', 'Because'],
    ['CALL MY ', 'FREIND', 'FRIEND'],
    ['', 'ramadna', 'Ramadan'],
    ['so ', 'i’ve', 'I’ve'],
    ['السلام عليكم my ', 'freind', 'friend'],
    ['salam alaikum ', 'evryone', 'everyone'],
    ['في ', 'المستشقى', 'المستشفى'],
    ['ذهبت ', 'الى', 'إلى'],
    ['مع ', 'العائله', 'العائلة'],
    ['في ', 'الحياه', 'الحياة'],
    ['هذا ', 'الموضف', 'الموظف'],
    ['رحت ', 'الى', 'إلى'],
    ['انا رايح الى ', 'العائله', 'العائلة'],
    ['ذهبت الى مكان ', 'اكبر', 'أكبر'],
    ['انتظرت ', 'حتي', 'حتى'],
    ['بعد ', 'ذالك', 'ذلك'],
    ['عن ', 'ايجابياتها', 'إيجابياتها'],
    ['هذا ', 'لايمكن', 'لا يمكن'],
  ])('%s%s becomes %s', (before, typed, fixed) => {
    const { correction, words } = rank(typed, before)
    expect([correction, words[0]]).toEqual([fixed, fixed])
  })

  it.each([
    ['dictionary words, rare and British ones too', '', 'were its well colour judgement wombats obsequious'],
    ['short names and abbreviations in lower case', 'ask ', 'tim ben amy jo zoe mr tv uk ny fri cfo'],
    ['short names that open a sentence', '', 'Babu Jad Luay Marek'],
    ['a word with a contraction for a twin', 'she is ', 'ill'],
    ['possessives', 'the ', "plumber's kettle's masjid's"],
    ['compounds that no dictionary has', 'the ', 'interlibrary teachability rebooking halalness'],
    ['chat', '', 'lol idk pls gonna yh gc ws'],
    ['stretched words', '', 'sooooo yesss pleaseee goood goooood مبروووك'],
    ['names in the middle of a sentence', 'I met ', 'Teh Freind NASDQ'],
    ["people's own romanisations", '', 'tayamum miswaak tashahud subhanallahil'],
    ['a word with its own apostrophe', '', "d'ali ma'an sha'ar"],
    ['the start of a longer word', 'see you ', 'tomorr'],
    ['romanised chat', '', 'mujhe kuch yalla ana habibti tumi sudah'],
    ['slips of English words in a sentence that is not English', 'woh keh rahi ', 'thi tha'],
    ['letters from a long press', '', 'niño josé ڤيديو'],
    ['insults typed in full', '', 'shit'],
    ['Arabic words with a twin', 'هذا ', 'علي ان مدرسه ايه انشاء اكتب كأن استغفر اعتقد'],
    ['dialect and attached particles', '', 'شلونك دلوقتي خايفين وبسيارتهم فسنزوركم'],
    ['a loose hamza in dialect', 'شو بدك ', 'تاكل وانت اكيد'],
    ["dialect's own spellings, with no dialect before them", 'ما ', 'تاكل ياخذ'],
    ['the pronoun that was typed', 'شفاه الله ', 'وعافاه'],
    ['vowel marks and tatweel', '', 'المستشقَى جميـل'],
    ['the divine name, and words near it', '', 'الله تالله عبدالله اللة اللخ'],
  ])('leaves %s', (_, before, words) => {
    expect(words.split(' ').filter((word) => rank(word, before).correction !== null)).toEqual([])
  })

  it('follows the words before', () => {
    expect(rank('hpuse', 'at my ').correction).toBe('house')
    expect(rank('wprk', 'go to ').correction).toBe('work')
    expect([rank('bood', 'read a ').words[0], rank('bood', 'fast ').words[0]]).toEqual(['book', 'food'])
  })

  it('lets no phrase outweigh the swapped letters of a very common word', () => {
    const swaps = { teh: 'the', adn: 'and', taht: 'that', yuo: 'you', jsut: 'just', tehy: 'they', wiht: 'with' }
    for (const before of ['hi ', 'high ', 'new ', 'to ', 'thanks ', 'good ', 'of ']) {
      expect(Object.keys(swaps).map((typed) => rank(typed, before).correction)).toEqual(Object.values(swaps))
    }
  })

  it('prefers the kind of word that suits the last, where it has not seen the pair', () => {
    const costAfter = (before, key) => {
      const context = suggester.contextAt('en', before)
      const word = context.lexicon.find(key)
      expect(context.lexicon.ngrams.hasSeen(context.afterOne, word)).toBe(false)
      return context.cost(key, word)
    }
    const verbsLead = (before) => costAfter(before, 'ladders') - costAfter(before, 'deduce')
    expect(verbsLead('they might ')).toBeGreaterThan(verbsLead('several ') + 20)
  })

  it('uses the neighbours of the rows in use', () => {
    // ة is beside ك on an iPhone, and far from it on Android.
    expect(rank('شةرا', 'بعد ').words[0]).toBe('شهرا')
    suggester = open('ios')
    expect(rank('شةرا', 'بعد ').words[0]).toBe('شكرا')
  })

  it('leaves most Islamic words and names that no list has', () => {
    const unlisted = listedWords(path.join(__dirname, 'fixtures/community-words.txt')).filter(
      (word) => !suggester.isKnown(word),
    )
    const changed = unlisted.filter((word) => rank(word, 'and ').correction !== null)
    expect(unlisted.length).toBeGreaterThan(100)
    expect(changed.length / unlisted.length).toBeLessThan(0.06)
  })

  it.each(['islamic-terms', 'muslim-names', 'chat', 'romanised-chat'])('changes no letter of our %s', (list) => {
    const words = listedWords(`wordlists/en/${list}.txt`).filter((word) => /^[A-Za-z']+$/.test(word))
    const isChanged = (word) => (rank(word).correction ?? word).toLowerCase() !== word
    expect(words.map((word) => word.toLowerCase()).filter(isChanged)).toEqual([])
  })

  it('tells a slip from an unknown word', () => {
    expect(['the', 'teh', 'zaynoushka'].map((word) => rank(word).standing)).toEqual(['known', 'slip', 'unknown'])
  })
})

describe('suggestions', () => {
  it.each([
    ['', 'tomorr', 'tomorrow'],
    ['', 'ramad', 'Ramadan'],
    ['see ', 'Sar', 'Sarah'],
    ['', 'whatsa', 'WhatsApp'],
    ['', 'tomprr', 'tomorrow'],
    ['Eid ', '', 'Mubarak'],
    ['let me ', '', 'know'],
    ['السلام ', '', 'عليكم'],
    ['', 'مدرسه', 'مدرسة'],
    ['كل ', 'شئ', 'شيء'],
    ['هو ', 'مسؤل', 'مسؤول'],
  ])('after "%s%s" offers %s', (before, typed, word) => {
    expect(rank(typed, before).words.slice(0, 3)).toContain(word)
  })

  it('offers no misspelling of the divine name', () => {
    const offered = ['الل', 'الله', 'ألل', 'اللة'].flatMap((typed) => rank(typed).words)
    expect(offered.filter((word) => /^[أإآ]لله|^اللة$|^اللهي$/.test(word))).toEqual([])
  })

  it('adds no Islamic capital when those are off', () => {
    const off = { islamicCapitals: false }
    expect([rank('ramadna', '', off).correction, rank('ramadan', '', off).correction]).toEqual(['ramadan', null])
  })

  it.each(['en', 'ar'])('never offers a word on the %s list, even one that the user types often', (lang) => {
    const insults = listedWords(`wordlists/${lang}/never-suggest.txt`).filter((word) => {
      const { lexicon } = suggester.contextAt(lang, '')
      return lexicon.kind(lexicon.find(word)) === Kind.Blocked
    })
    for (const word of insults) keep(word, '', 3, false)
    const offered = insults.flatMap((word) => [
      ...rank(word.slice(0, -1), '', { lang }).words,
      ...rank(`${word}${word[0]}`).words,
    ])
    expect(insults.length).toBeGreaterThan(300)
    expect(offered.filter((word) => insults.includes(word.toLowerCase()))).toEqual([])
  })

  it.each([
    ['ramadan', 'Ramadan'],
    ["allah's", "Allah's"],
    ['qur’an', 'Qur’an'],
    ['EID', null],
    ['job', null],
    ['dua', null],
    ['iman', null],
  ])('gives %s the Islamic capital %s', (word, capital) => {
    expect(suggester.islamicCapital(word)).toBe(capital)
  })

  it.each([
    ['Insha’Allah', 'إن شاء الله'],
    ['in sha allah', 'إن شاء الله'],
    ['bismeellah', 'بسم الله'],
    ['انشاء الله', 'إن شاء الله'],
    ['إنشاء', null],
    ['din', null],
    ['constructor', null],
  ])('transliterates %s as %s', (latin, arabic) => {
    expect(suggester.transliterate(latin)).toBe(arabic)
  })
})

describe('learning', () => {
  it('offers, protects and mends a word kept twice, until it is forgotten', () => {
    keep('Zaynoushka', 'hi ', 1)
    expect(rank('zaynou').words).not.toContain('Zaynoushka')
    keep('Zaynoushka', 'hi ', 1)
    expect(rank('zaynou').words[0]).toBe('Zaynoushka')
    expect(rank('zaynoushak', 'hi ').correction).toBe('Zaynoushka')
    expect(suggester.isProtected("zaynoushka's")).toBe(true)
    suggester.memory.forget('zaynoushka')
    expect([...rank('zaynou').words, ...rank('', 'hi ').words]).not.toContain('Zaynoushka')
  })

  it.each([
    ['xorp', 'zorp'],
    ['جوتكيتنا', 'جواكيتنا'],
  ])('mends %s to the learned %s by the touches', (typed, meant) => {
    keep(meant, '', 2)
    expect(rank(typed, '', { touches: touchesToward(typed, meant, 0.46) }).correction).toBe(meant)
  })

  it('stops correcting a learned word, and never puts one in place of a dictionary word', () => {
    keep('teh', 'my ', 50)
    expect([rank('teh').correction, rank('tea', 'my ').correction]).toEqual([null, null])
  })

  it("predicts the user's own pairs", () => {
    expect(rank('', 'سيارة ').words).not.toContain('خالتي')
    keep('خالتي', 'سيارة ', 2, false)
    expect(rank('', 'سيارة ').words[0]).toBe('خالتي')
  })
})

describe('any input', () => {
  const wordOf = (letters) => fc.string({ unit: fc.constantFrom(...letters), maxLength: 12 })
  const typing = fc.oneof(
    wordOf("etaoinshrdlcumT'"),
    wordOf('المنيوهترأةبَ'),
    fc.string({ unit: 'binary', maxLength: 60 }),
  )
  const touch = fc.option(fc.record({ x: fc.double(), y: fc.double({ min: -1, max: 4 }) }))
  const query = fc.record({
    lang: fc.constantFrom('en', 'ar'),
    typed: typing,
    before: fc.oneof(fc.constantFrom('', 'of the ', 'في '), typing),
    touches: fc.array(touch, { maxLength: 12 }),
    islamicCapitals: fc.boolean(),
  })

  it('ranks a word the same key by key, after other words, as it does whole', () => {
    const check = (asked) => {
      for (let length = 0; length < asked.typed.length; length++)
        suggester.rank({ ...asked, typed: asked.typed.slice(0, length) })
      expect(suggester.rank(asked)).toEqual(open().rank(asked))
    }
    fc.assert(fc.property(query, check), SEEDED)
  })

  it('gives at most five distinct words, the correction first, and never the typed one', () => {
    const check = (asked) => {
      const { words, correction } = suggester.rank(asked)
      expect(words).toEqual([...new Set(words)].slice(0, 5))
      expect(words).not.toContain(asked.typed)
      expect([null, words[0]]).toContain(correction)
    }
    fc.assert(fc.property(query, check), SEEDED)
  })

  it('refuses a file that is cut short, foreign or for the other language, and keeps the old one', () => {
    for (const length of [0, 3, 20, HEADER_BYTES, FILES.en.byteLength - 4]) {
      expect(() => suggester.load('en', FILES.en.slice(0, length))).toThrow(/dictionary/)
    }
    expect(() => suggester.load('en', new TextEncoder().encode('<!doctype html>').buffer)).toThrow(/not a dictionary/)
    expect(() => suggester.load('en', FILES.ar)).toThrow(/another language/)
    expect(rank('teh').correction).toBe('the')
  })

  it('answers from a file whose content is damaged', () => {
    const damage = fc.record({
      from: fc.nat(20),
      step: fc.constantFrom(1, 7, 101),
      fill: fc.constantFrom(0, 0x80, 0xbf, 0xff, null),
    })
    const check = ({ from, step, fill }, asked) => {
      const bytes = new Uint8Array(FILES[asked.lang].slice(0))
      const start = HEADER_BYTES + Math.floor((from ** 3 * bytes.length) / 9000)
      for (let at = start; at < bytes.length; at += step) bytes[at] = fill ?? Math.imul(at, 0x9e3779b1) >>> 24
      suggester.load(asked.lang, bytes.buffer)
      for (const typed of ['', asked.typed])
        expect(suggester.rank({ ...asked, typed }).words.length).toBeLessThanOrEqual(5)
    }
    fc.assert(fc.property(damage, query, check), { ...SEEDED, numRuns: 60 })
  })
})
