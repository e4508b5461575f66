import { triggerKey } from '@/engine/shortcuts/triggers'
import { foldArabic, toLatinDigits } from '@/engine/text/arabic'
import { withoutInvisible } from '@/validation/characters'

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036F'’]/g

function fold(text: string): string {
  const plain = withoutInvisible(text).normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '')
  return toLatinDigits(foldArabic(triggerKey(plain)))
}

/** Finds the items that hold every word of a query, whatever the case, accents, vowel marks, hamza seats or digits. */
export function createSearch<Item>(items: readonly Item[], textOf: (item: Item) => string) {
  let folded: string[] | undefined
  // Folding all the items as one text is several times faster than folding each.
  const prepare = () => (folded ??= fold(items.map((item) => textOf(item).replace(/\n/g, ' ')).join('\n')).split('\n'))

  return {
    /** Does the first search's extra work ahead of it. */
    prepare,
    find(query: string): readonly Item[] {
      const terms = fold(query).split(/\s+/).filter(Boolean)
      if (terms.length === 0) return items
      const texts = prepare()
      return items.filter((_, index) => terms.every((term) => texts[index].includes(term)))
    },
  }
}
