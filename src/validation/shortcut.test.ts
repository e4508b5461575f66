import * as fc from 'fast-check'
import { validateYupSchema, yupToFormErrors } from 'formik'

import { DEFAULT_SHORTCUTS } from '@/engine/shortcuts/defaults'
import { i18n } from '@/i18n'

import { withoutInvisible } from './characters'
import { shortcutSchema } from './shortcut'

const schemaWith = (others, lang = 'en') => shortcutSchema(i18n.getFixedT(lang, 'shortcuts'), others)

/** The messages that the form shows, by Formik's own route. */
async function errorsOf(values, others = DEFAULT_SHORTCUTS, lang = 'en') {
  const errors = await validateYupSchema(
    { trigger: ';ok', expansion: 'text', ...values },
    schemaWith(others, lang),
  ).then(() => ({}), yupToFormErrors)
  return Object.fromEntries(Object.entries(errors).map(([field, message]) => [field, withoutInvisible(message)]))
}

test.each([
  ['', 'Type a trigger, like ;bf'],
  [' \u200F ', 'Type a trigger, like ;bf'],
  ['j', 'Start with a semicolon, like ;bf'],
  ['jk;', 'Start with a semicolon, like ;bf'],
  [';', 'Add at least one character after the semicolon'],
  [' ؛ ', 'Add at least one character after the semicolon'],
  ['; jk', 'A trigger cannot contain spaces'],
  [';j\u00A0k', 'A trigger cannot contain spaces'],
  [';j\tk', 'A trigger cannot contain spaces'],
  [';abcdefghijkl', 'Use at most 12 characters, counting the semicolon'],
  [';IA', ';ia already expands to “إن شاء الله”'],
  [' ؛ia\u200E', ';ia already expands to “إن شاء الله”'],
  ['؛ان', ';ان already expands to “إن شاء الله”'],
])('trigger %j is refused: %s', async (trigger, message) => {
  expect(await errorsOf({ trigger })).toEqual({ trigger: message })
})

test.each([
  [';j', ';j'],
  [';abcdefghijk', ';abcdefghijk'],
  [`;${'😀'.repeat(11)}`, `;${'😀'.repeat(11)}`],
  ['  ;JK \n', ';JK'],
  ['\u200F؛شكر\u200F', ';شكر'],
  ['\u2066;\u200Ejk\u2069', ';jk'],
])('trigger %j is stored as %j', async (trigger, stored) => {
  expect(await errorsOf({ trigger })).toEqual({})
  expect(schemaWith([]).cast({ trigger, expansion: 'text' }).trigger).toBe(stored)
})

test.each([
  ['nothing', '', 'Type the text that it expands to'],
  ['only white space', ' \n ', 'Type the text that it expands to'],
  ['only direction marks', '\u200F \u200B', 'Type the text that it expands to'],
  ['500 letters', 'a'.repeat(500), undefined],
  ['500 emoji', '🤲🏽'.repeat(500), undefined],
  ['501 letters', 'a'.repeat(501), 'Use at most 500 characters'],
])('an expansion of %s', async (_, expansion, message) => {
  expect((await errorsOf({ expansion })).expansion).toBe(message)
})

test.each(['${path} ${value}', '{{trigger}}', '$t(add)', '<b>$&</b>'])(
  'a clash quotes %s as text',
  async (expansion) => {
    expect(await errorsOf({ trigger: ';x' }, [{ trigger: ';x', expansion }])).toEqual({
      trigger: `;x already expands to “${expansion}”`,
    })
  },
)

test('messages follow the interface language, digits too', async () => {
  expect(await errorsOf({ expansion: 'a'.repeat(501) }, [], 'ar')).toEqual({ expansion: 'الحد الأقصى ٥٠٠ حرف' })
})

test('every default obeys the rules', async () => {
  for (const shortcut of DEFAULT_SHORTCUTS) {
    const others = DEFAULT_SHORTCUTS.filter((other) => other !== shortcut)
    expect(await errorsOf(shortcut, others)).toEqual({})
  }
})

test('whatever is accepted is stored typeable, with its expansion untouched, and then clashes with itself', () => {
  const stray = fc.string({ unit: fc.constantFrom(' ', '\u200F', '\u200E', '\n'), maxLength: 2 })
  const body = fc.string({ unit: fc.constantFrom('a', 'B', 'ج', '7', ';', '؛', '😀'), minLength: 1, maxLength: 11 })
  const text = fc.string({ unit: 'grapheme', maxLength: 30 }).map((typed) => ` ${typed}.\n`)
  fc.assert(
    fc.property(stray, fc.constantFrom(';', '؛'), body, stray, text, (before, semicolon, name, after, expansion) => {
      const stored = schemaWith([]).validateSync({ trigger: before + semicolon + name + after, expansion })
      expect(stored).toEqual({ trigger: `;${name.replaceAll('؛', ';')}`, expansion })
      expect(schemaWith([stored]).isValidSync({ trigger: `؛${name.toUpperCase()}`, expansion })).toBe(false)
    }),
    { seed: 12 },
  )
})
