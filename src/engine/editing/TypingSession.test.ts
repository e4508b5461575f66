import * as fc from 'fast-check'

import { HOSTS_WITH_CONTEXT } from '../../../scripts/replay/habits'
import { Typist } from '../../../scripts/replay/Typist'

const FAMILY = '👨‍👩‍👧‍👦'
const WORDS = [
  'teh',
  'Freind',
  'i',
  'dont',
  'ramadan',
  "allah's",
  'eid-ul-fitr',
  ';ia',
  '؛سع',
  'المستشقى',
  'الى',
  'alot',
  'رَبِّ',
]
const SIGNS = [' ', ' ', '  ', '.', ',', '؟', '\n', "'", '-', '@', '5', '(', '"', ':', FAMILY, '🇪🇬', '\ud83d', '\udc00']
const piece = fc.constantFrom(...WORDS, ...SIGNS)
const text = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''))
const host = fc.constantFrom(...Object.values(HOSTS_WITH_CONTEXT))

test('one backspace after any automatic change gives back what was typed, and it then stays', () => {
  const word = fc.oneof(fc.constantFrom(...WORDS), fc.stringMatching(/^[aehinorst]{2,6}$|^[التمنيهب]{3,6}$/))
  let changes = 0
  fc.assert(
    fc.property(host, text, word, fc.constantFrom(...' .,!?)،؟'), (habits, opening, keys, separator) => {
      const typist = new Typist({}, habits).type(`${opening} ${keys}`)
      const asTyped = typist.text
      if (typist.type(separator).text === asTyped + separator) return
      changes++
      expect(typist.backspace().text).toBe(asTyped)
      expect(typist.type(separator).text).toBe(asTyped + separator)
    }),
    { seed: 1, numRuns: 300 },
  )
  expect(changes).toBeGreaterThan(75)
})

test('one backspace after a swipe or a phrase gives back the text as it was', () => {
  const path = [
    [4.5, 0.5, 0],
    [6, 1.5, 100],
    [2.5, 0.5, 200],
  ]
  fc.assert(
    fc.property(host, text, text, fc.boolean(), (habits, opening, ending, isSwipe) => {
      const typist = new Typist({}, habits).changeField((field) => field.setText(ending, 0)).type(opening)
      const asTyped = typist.text
      if (isSwipe) typist.swipe(path)
      else typist.press(() => typist.engine.session.insertPhrase('Eid Mubarak'))
      fc.pre(typist.text !== asTyped)
      expect(typist.backspace().text).toBe(asTyped)
    }),
    { seed: 3, numRuns: 300 },
  )
})

test('no keys, caret moves or host edits alter text away from the caret, or leave a false copy of it', () => {
  /** A pick may replace a phrase of four words, and so reaches furthest. */
  const REACH = { type: 1, backspace: 4, deleteWord: 4, pick: 4, move: 0, select: 0, setText: 0, passage: 0 }
  const action = fc.record({
    kind: fc.constantFrom('type', 'type', 'type', ...(Object.keys(REACH) as (keyof typeof REACH)[])),
    keys: piece,
    text,
    from: fc.nat(40),
    to: fc.nat(40),
  })
  const withoutLastWords = (before: string, count: number) => before.replace(new RegExp(`(\\S*\\s*){${count}}$`), '')

  fc.assert(
    fc.property(host, fc.array(action, { minLength: 10, maxLength: 40 }), (habits, actions) => {
      const typist = new Typist({}, habits)
      const { session } = typist.engine
      const { field } = typist.host
      for (const { kind, keys, text, from, to } of actions) {
        const before = typist.text.slice(0, field.selection.start)
        const after = field.text.slice(field.selection.end)
        const whole = field.text
        const [offer] = session.getState().bar.slice(-1)
        if (kind === 'type') typist.type(keys)
        else if (kind === 'select') typist.changeField(() => field.select(from, to % 2 ? from : to))
        else if (kind === 'setText') typist.changeField(() => field.setText(text, from))
        else if (kind === 'move') session.moveCaret((from % 7) - 3)
        else if (kind === 'passage') session.insertPassage('آمين')
        else if (kind !== 'pick') session[kind]()
        else if (offer) session.pick(offer)

        const now = typist.text
        if (kind === 'move') expect(now).toBe(whole)
        if (kind !== 'setText') {
          const keptBefore = withoutLastWords(before, REACH[kind])
          const keptAfter = kind === 'pick' ? after.replace(/^[\p{L}\p{M}']*/u, '') : after
          expect(now.slice(0, keptBefore.length)).toBe(keptBefore)
          expect(now.slice(now.length - keptAfter.length)).toBe(keptAfter)
        }
        // On iOS a change to an earlier paragraph cannot be seen.
        const seen = session.visibleText().before.replace(/^[^]*\n/, '')
        expect(now.slice(field.selection.end - seen.length, field.selection.end)).toBe(seen)
      }
    }),
    { seed: 2, numRuns: 200 },
  )
})

test('a 5,000-letter word is typed and deleted as it is', () => {
  const word = 'tehab'.repeat(1000)
  const typist = new Typist().type(`${word} `)
  expect(typist.text).toBe(`${word} `)
  for (let press = 0; press < 5000; press++) typist.backspace()
  expect(typist.text).toBe('t')
})

test('a 100,000-character field changes only at the caret', () => {
  const half = 'كلمة word '.repeat(5000)
  const typist = new Typist().changeField((field) => field.setText(`${half}\n${half}`, half.length))
  expect(typist.type('teh ').text).toBe(`${half}the \n${half}`)
  for (let press = 0; press < 4004; press++) typist.backspace()
  expect(typist.text).toBe(`${half.slice(0, -4000)}\n${half}`)
})

test.each([FAMILY, '🤲🏽', '🇵🇸', '1️⃣', '❤️', '\ud83d', '\udc00'])('%j is one step and one backspace', (symbol) => {
  const typist = new Typist({ before: `a ${symbol}` })
  typist.press(() => typist.engine.session.moveCaret(-1))
  expect(typist.type(';am ').text).toBe(`a آمين ${symbol}`)
  typist.press(() => typist.engine.session.moveCaret(1))
  expect(typist.backspace().text).toBe('a آمين ')
})
