// Usage: npm run emoji. Writes the emoji page's list, in Unicode's order, from the unicode-emoji-json package.
import { writeFileSync } from 'node:fs'

import groups from 'unicode-emoji-json/data-by-group.json'

/** The first Android API level that draws each Emoji version. Later versions are left out. */
const API_LEVELS: Record<string, number> = { '4.0': 25, '5.0': 26, '11.0': 28, '12.0': 29, '12.1': 30, '13.0': 30 }
/** Android 7, the oldest that the app runs on, draws all of these. */
const LAST_UNIVERSAL_VERSION = 3

const categories: Record<string, string> = {}
const newerByApiLevel: Record<number, string> = {}
const withAdded = (list: string | undefined, emoji: string) => (list ? `${list} ${emoji}` : emoji)

for (const { slug, emojis } of groups) {
  const [category] = slug.split('_')
  for (const { emoji, emoji_version: version } of emojis) {
    const level = API_LEVELS[version]
    if (level) newerByApiLevel[level] = withAdded(newerByApiLevel[level], emoji)
    if (level || Number(version) <= LAST_UNIVERSAL_VERSION)
      categories[category] = withAdded(categories[category], emoji)
  }
}

writeFileSync(
  'src/keyboard/panels/pictures/emoji.json',
  `${JSON.stringify({ categories, newerByApiLevel }, null, 2)}\n`,
)
