// Written by `npm run emoji`.
import catalogue from './emoji.json'

export type EmojiCategory = keyof typeof catalogue.categories

/** Each category, in order, with the emoji that stands for it. */
export const CATEGORY_SIGNS: Record<EmojiCategory, string> = {
  smileys: '😀',
  people: '👋',
  animals: '🌿',
  food: '🍎',
  travel: '🕌',
  activities: '⚽',
  objects: '💡',
  symbols: '🔣',
  flags: '🏁',
}

/** A category's emoji, less those that an Android phone of this API level would draw as empty boxes. */
export function emojiOf(category: EmojiCategory, apiLevel = Infinity): string[] {
  const tooNew = new Set(
    Object.entries(catalogue.newerByApiLevel).flatMap(([level, list]) =>
      Number(level) > apiLevel ? list.split(' ') : [],
    ),
  )
  return catalogue.categories[category].split(' ').filter((emoji) => !tooNew.has(emoji))
}
