import { PLAIN_TEXT_FIELD } from '@/engine/field/protocol'
import { DEFAULT_TYPING_SETTINGS } from '@/engine/settings'

import { Typist } from '../../../scripts/replay/Typist'

const langOf = (typist) => typist.engine.session.getState().lang
const moveTo = (typist, kind, fieldId = kind) =>
  typist.changeField((field) => Object.assign(field, { fieldId, traits: { ...PLAIN_TEXT_FIELD, kind } }))

describe.each(['email', 'url', 'password'])('a field of kind %s', (kind) => {
  test('opens in English, and the next message is in Arabic again', () => {
    const typist = new Typist({ lang: 'ar' })
    expect(langOf(moveTo(typist, kind))).toBe('en')
    expect(langOf(moveTo(typist, 'text'))).toBe('ar')
  })

  test('can be switched to Arabic, for that field alone', () => {
    const typist = moveTo(new Typist({ lang: 'en' }), kind).switchLanguage()
    expect(langOf(typist.type('س'))).toBe('ar')
    expect(langOf(moveTo(typist, 'text'))).toBe('en')
  })

  test('stays in English when the saved default language arrives late', () => {
    const typist = moveTo(new Typist(), kind)
    typist.engine.session.configure({ ...DEFAULT_TYPING_SETTINGS, defaultLang: 'ar' })
    expect(langOf(typist)).toBe('en')
    expect(langOf(moveTo(typist, 'text'))).toBe('ar')
  })

  test('opens in English when the focused field changes its kind', () => {
    expect(langOf(moveTo(new Typist({ lang: 'ar' }), kind, 'memory'))).toBe('en')
  })
})

test('caps lock lasts through corrections and picks, until the language changes', () => {
  const typist = new Typist()
  for (const time of [0, 200]) typist.engine.session.pressShift(time)
  expect(typist.type('teh eid ;ia tomorr').pick('TOMORROW').text).toBe('THE EID إن شاء الله TOMORROW ')
  expect(typist.switchLanguage().switchLanguage().type('x').text).toMatch(/ x$/)
})
