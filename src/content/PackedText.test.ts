import * as fc from 'fast-check'

import { PackedText, packText } from './PackedText'

test('gives back exactly what was packed', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 10 }), { maxLength: 10 }), (strings) => {
      const packed = new PackedText(packText(strings))
      expect(Array.from({ length: packed.count }, (_, index) => packed.at(index))).toEqual(strings)
    }),
    { seed: 1 },
  )
})

test('refuses more characters than a byte can tell apart', () => {
  expect(() => packText(Array.from({ length: 257 }, (_, code) => String.fromCharCode(code)))).toThrow('256')
})

test('refuses a file of another kind', () => {
  expect(() => new PackedText(new TextEncoder().encode('<!doctype html>').buffer)).toThrow('not a packed text')
})
