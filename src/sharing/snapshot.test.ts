import * as fc from 'fast-check'

import {
  keyOfPair,
  keyOfWord,
  MAX_DELETIONS,
  mergeLearned,
  NOTHING_LEARNED,
  withBoundedDeletions,
  withoutWord,
} from './learned'
import { quotaOn, remainingAiChecks, withOneMoreCheck, withQuota } from './quota'
import { EMPTY_SNAPSHOT, merge } from './snapshot'
import { withValues } from './stamped'
import { settingsOf, shortcutsOf } from './views'

// Few names and small stamps, so that copies often clash and tie.
const small = fc.integer({ min: 1, max: 4 })
const word = fc.constantFrom('foo', 'Foo', 'bar', 'baz', 'هلا')
const stamped = (names, value) =>
  fc.dictionary(fc.constantFrom(...names), fc.record({ at: small, value }), { noNullPrototype: true })

const learned = fc
  .record({
    words: fc.uniqueArray(fc.record({ word, lang: fc.constant('en'), count: small, lastUsed: small }), {
      selector: keyOfWord,
    }),
    pairs: fc.uniqueArray(fc.record({ first: word, second: word, count: small, lastUsed: small }), {
      selector: keyOfPair,
    }),
    clearedAt: fc.constantFrom(0, 0, 0, 2),
    deleted: fc.array(fc.tuple(word, small), { maxLength: 2 }),
  })
  .map(({ words, pairs, clearedAt, deleted }) => ({
    ...deleted.reduce((copy, [text, now]) => withoutWord(copy, text, now), { ...NOTHING_LEARNED, clearedAt }),
    words,
    pairs,
  }))

const snapshot = fc.record({
  settings: stamped(['swipe', 'haptics'], fc.boolean()),
  shortcuts: stamped(['a', 'b'], fc.option(fc.record({ expansion: word }))),
  phrases: stamped(['salam', 'eid'], fc.record({ order: small, visible: fc.boolean() })),
  stickers: stamped(['a', 'b'], fc.option(fc.record({ text: word }))),
  personal: stamped(['recentEmoji'], fc.array(word, { maxLength: 2 })),
  aiChecks: fc.dictionary(
    fc.integer({ min: 1000, max: 1090 }).map((year) => `${year}-01-01/keyboard`),
    small,
    { maxKeys: 50, size: 'max', noNullPrototype: true },
  ),
  learned,
})

const byKey = (list, keyOf) => Object.fromEntries(list.map((entry) => [keyOf(entry), entry]))
const unordered = ({ learned: { words, pairs, ...deletions }, ...rest }) => ({
  ...rest,
  ...deletions,
  words: byKey(words, keyOfWord),
  pairs: byKey(pairs, keyOfPair),
})
const OPTIONS = { seed: 4, numRuns: 600 }

describe('merge', () => {
  test('is commutative', () => {
    const law = (a, b) => expect(unordered(merge(a, b))).toEqual(unordered(merge(b, a)))
    fc.assert(fc.property(snapshot, snapshot, law), OPTIONS)
  })

  test('is associative', () => {
    const law = (a, b, c) => expect(unordered(merge(merge(a, b), c))).toEqual(unordered(merge(a, merge(b, c))))
    fc.assert(fc.property(snapshot, snapshot, snapshot, law), OPTIONS)
  })

  test('is idempotent, and keeps unchanged sections as they are', () => {
    const law = (a, b) => {
      const once = merge(a, b)
      expect(merge(once, once)).toEqual(once)
      expect(unordered(merge(once, b))).toEqual(unordered(once))
      expect(merge(once, b).shortcuts).toBe(once.shortcuts)
    }
    fc.assert(fc.property(snapshot, snapshot, law), OPTIONS)
  })
})

test('a setting changed after the clock stepped back still wins', () => {
  const first = { ...EMPTY_SNAPSHOT, settings: withValues({}, { hijriOffset: 1 }, 9000) }
  const second = { ...first, settings: withValues(first.settings, { hijriOffset: -1 }, 10) }
  expect(settingsOf(merge(first, second).settings).hijriOffset).toBe(-1)
})

test("of two shortcuts with one trigger, the user's own is used", () => {
  const own = { trigger: '؛IA', expansion: 'mine', isDefault: false, createdAt: 1 }
  const shortcuts = shortcutsOf(withValues({}, { own }, 1))
  expect(shortcuts.filter(({ trigger }) => /^.ia$/i.test(trigger))).toEqual([{ id: 'own', ...own }])
})

test('deletions are bounded, and even the oldest still holds', () => {
  const entry = (text) => ({ word: text, lang: 'en', count: 2, lastUsed: 1 })
  const names = Array.from({ length: MAX_DELETIONS + 1 }, (_, index) => `word${index}`)
  const old = { ...NOTHING_LEARNED, words: [entry('kept'), entry(names[0]), entry(names.at(-1))] }
  const bounded = withBoundedDeletions(names.reduce((copy, name) => withoutWord(copy, name, 5), old))
  expect(Object.keys(bounded.deletions).length).toBeLessThanOrEqual(MAX_DELETIONS)
  expect(mergeLearned(old, bounded).words).toEqual([entry('kept')])
})

describe('the AI quota', () => {
  const lateEvening = new Date(2027, 0, 6, 23, 59).getTime()

  test('starts again at local midnight', () => {
    const quota = withOneMoreCheck({ date: '2027-01-06', used: 19 }, lateEvening)
    expect(remainingAiChecks(quota, lateEvening)).toBe(0)
    expect(remainingAiChecks(quota, lateEvening + 60_000)).toBe(20)
  })

  test('never falls, and a check on another date does not erase it', () => {
    let counts = withQuota({}, 'keyboard', { date: '2027-01-06', used: 20 })
    counts = withQuota(counts, 'keyboard', { date: '2027-01-06', used: 0 })
    counts = withQuota(counts, 'keyboard', { date: '2030-01-01', used: 1 })
    expect(quotaOn(counts, '2027-01-06').used).toBe(20)
  })
})
