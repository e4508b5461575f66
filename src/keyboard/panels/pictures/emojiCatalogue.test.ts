import { lastCluster } from '@/engine/text/clusters'

import { CATEGORY_SIGNS, emojiOf } from './emojiCatalogue'

const everyEmoji = (apiLevel?) => Object.keys(CATEGORY_SIGNS).flatMap((category) => emojiOf(category, apiLevel))

test('each emoji is listed once, and one backspace removes it', () => {
  const all = everyEmoji()
  expect(all.length).toBeGreaterThan(1700)
  expect(new Set(all).size).toBe(all.length)
  expect(all.filter((emoji) => lastCluster(`a${emoji}`) !== emoji)).toEqual([])
})

test.each([
  ['🤲', 26],
  ['🥰', 28],
  ['🥲', 30],
])('%s is offered from API level %d', (emoji, level) => {
  expect(everyEmoji(level - 1)).not.toContain(emoji)
  expect(everyEmoji(level)).toContain(emoji)
})

test('the oldest phones draw every category sign', () => {
  expect(everyEmoji(24)).toEqual(
    expect.arrayContaining(Object.values(CATEGORY_SIGNS).map((sign) => expect.stringContaining(sign))),
  )
})
