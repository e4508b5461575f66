import { Typist } from '../../../scripts/replay/Typist'

const typed = (keys, setup = {}) => new Typist(setup).type(keys)

test.each([
  ['al-quran', 'al-Quran'],
  ['eid-ul-fitr', 'Eid-ul-Fitr'],
  ['al-aqsa', 'al-Aqsa'],
  ['non-muslims', 'non-Muslims'],
  ['ramadan-themed', 'Ramadan-themed'],
  ["al-quran's", "al-Quran's"],
  ['allah’s', 'Allah’s'],
  ["muslims'", "Muslims'"],
  ["'ramadan'", "'Ramadan'"],
  ['ramadan:', 'Ramadan:'],
  ['ramadan;', 'Ramadan;'],
  ['ramadan🌙', 'Ramadan🌙'],
  ['muhammadﷺ', 'Muhammadﷺ'],
])('%s gains its capitals at the space, and one backspace takes them back for good', (keys, capitalised) => {
  const typist = typed(`${keys} `)
  expect(typist.text).toBe(`${capitalised} `)
  expect(typist.backspace().text).toBe(keys)
  expect(typist.type(' ').text).toBe(`${keys} `)
  expect(typed(`${keys} `, { settings: { capitaliseIslamic: false } }).text).toBe(`${keys} `)
})

test.each([
  'eid-mubarak.com',
  'al-quran.org/eid-ul-fitr',
  'ali-khan@example.org',
  '#eid-mubarak',
  'ramadan-1447',
  'quality-madam',
  'éali-x',
  'teh-freind',
])('%s is left alone', (keys) => {
  expect(typed(`${keys} `).text).toBe(`${keys} `)
})

test('a joined word that was restored or pasted keeps its small letter', () => {
  expect(typed('ramadan ').backspace().type('-eid ').text).toBe('ramadan-Eid ')
  expect(typed('eid ', { before: 'ramadan-' }).text).toBe('ramadan-Eid ')
  expect(typed('eid-ul-fitr ').backspace().type(': ').text).toBe('eid-ul-fitr: ')
})

test('a pick that ends a joined word gives the earlier parts their capitals', () => {
  expect(typed('eid-ul-fitr').pick('Fitr').text).toBe('Eid-ul-Fitr ')
})
