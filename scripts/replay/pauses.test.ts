import { Typist } from './Typist'

it.each([
  ['hi, teh ', 'hi, the '],
  ['high, teh ', 'high, the '],
  ['high teh ', 'high tech '],
])('trusts a set phrase only where no comma splits it: %s', (typed, expected) => {
  expect(new Typist().type(typed).text).toBe(expected)
})
