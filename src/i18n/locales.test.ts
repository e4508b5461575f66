import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { isolate } from './direction'

const folderOf = (lang) => path.join(__dirname, 'locales', lang)

function stringsOf(node, prefix) {
  if (typeof node === 'string') return [[prefix, node]]
  return Object.entries(node).flatMap(([key, child]) => stringsOf(child, `${prefix}.${key}`))
}

const read = (lang, file) => stringsOf(JSON.parse(readFileSync(path.join(folderOf(lang), file), 'utf8')), file)
const placeholdersByKey = (strings) =>
  Object.fromEntries(strings.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]))

test('both languages have the same files', () => {
  expect(readdirSync(folderOf('ar'))).toEqual(readdirSync(folderOf('en')))
})

test.each(readdirSync(folderOf('en')))('%s has the same keys and placeholders in both languages', (file) => {
  const [english, arabic] = [read('en', file), read('ar', file)]
  expect(placeholdersByKey(arabic)).toEqual(placeholdersByKey(english))
  expect([...english, ...arabic].filter(([, text]) => text.trim() === '')).toEqual([])
})

test('the app and the keyboard give one English label one Arabic wording', () => {
  const [english, arabic] = ['en', 'ar'].map((lang) =>
    Object.fromEntries(readdirSync(folderOf(lang)).flatMap((file) => read(lang, file))),
  )
  // The space bar names its own layout.
  const keys = Object.keys(english).filter((key) => key !== 'keyboard.json.language')
  const firstAlike = (key) => keys.find((other) => english[other] === english[key])
  expect(keys.filter((key) => arabic[key] !== arabic[firstAlike(key)])).toEqual([])
})

test('a trigger is isolated in the direction of its letters', () => {
  expect(isolate(';ia')).toBe('\u2066;ia\u2069')
  expect(isolate(';ان')).toBe('\u2067;ان\u2069')
  expect(isolate(';12')).toBe('\u2066;12\u2069')
})
