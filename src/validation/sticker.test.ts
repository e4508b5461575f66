import { stickerTextSchema } from './sticker'

const schema = stickerTextSchema(
  (key, values) => [key, values?.character?.slice(1, -1)].join(' ').trim(),
  (character) => !/\p{Emoji_Presentation}/u.test(character),
)

test.each([
  ['  Eid \n Mubarak ', 'Eid Mubarak'],
  ['\u200Fسلام', 'سلام'],
  ['❤\uFE0F', '❤'],
  ['a'.repeat(20), 'a'.repeat(20)],
  ['بَّ'.repeat(20), 'بَّ'.repeat(20)],
])('%j is taken as %j', (text, clean) => {
  expect(schema.validateSync({ text }).text).toBe(clean)
})

test.each([
  ['', 'errors.noText'],
  [' \u200B\u200D ', 'errors.noText'],
  ['a'.repeat(21), 'errors.tooLong'],
  ['Eid 🧕🏽', 'errors.unsupported 🧕🏽'],
])('%j is refused', (text, message) => {
  expect(() => schema.validateSync({ text })).toThrow(message)
})

test('a huge paste is refused', () => {
  expect(() => schema.validateSync({ text: 'word '.repeat(200_000) })).toThrow('errors.tooLong')
})
