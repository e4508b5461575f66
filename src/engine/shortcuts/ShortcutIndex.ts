import { type Lang, langOfWord } from '../language'
import { toArabicDigits, toLatinDigits } from '../text/arabic'
import { endsAtBoundary, isSpace } from '../text/words'
import { type TextShortcut, triggerKey } from './triggers'

/** Twelve characters, each of which may take several UTF-16 units. */
const MAX_TRIGGER_UNITS = 64
/** How many neighbours are read for offers, so that a key costs the same with any number of shortcuts. */
const OFFER_SCAN = 12

/** The trigger, whole or begun, that ends the text; empty if there is none. */
export function trailingTrigger(text: string): string {
  const limit = Math.max(0, text.length - MAX_TRIGGER_UNITS)
  let trigger = ''
  for (let start = text.length - 1; start >= limit && !isSpace(text[start]); start--) {
    const isSemicolon = text[start] === ';' || text[start] === '؛'
    if (isSemicolon && endsAtBoundary(text.slice(0, start))) trigger = text.slice(start)
  }
  return trigger
}

export class ShortcutIndex {
  private readonly byKey = new Map<string, TextShortcut>()
  private readonly sortedKeys: string[]
  /** What a lone semicolon offers on each layout: the first shortcuts that can be typed there. */
  private readonly openers: Record<Lang, TextShortcut[]> = { en: [], ar: [] }

  /** Of two shortcuts with one trigger, the later wins. */
  constructor(shortcuts: readonly TextShortcut[]) {
    for (const shortcut of shortcuts) this.byKey.set(triggerKey(shortcut.trigger), shortcut)
    this.sortedKeys = [...this.byKey.keys()].sort()
    for (const [key, shortcut] of this.byKey) {
      const openers = this.openers[langOfWord(key) ?? 'en']
      if (openers.length < OFFER_SCAN) openers.push(shortcut)
    }
  }

  /** Each layout has its own digits, so a trigger saved with one set also answers to the other. */
  find(trigger: string): TextShortcut | undefined {
    const key = triggerKey(trigger)
    return this.byKey.get(key) ?? this.byKey.get(toLatinDigits(key)) ?? this.byKey.get(toArabicDigits(key))
  }

  /** Shortcuts whose trigger starts this way, an exact match first. */
  startingWith(prefix: string, lang: Lang): TextShortcut[] {
    const key = triggerKey(this.find(prefix)?.trigger ?? prefix)
    if (key === ';') return this.openers[lang]
    let low = 0
    let high = this.sortedKeys.length
    while (low < high) {
      const middle = (low + high) >> 1
      if (this.sortedKeys[middle] < key) low = middle + 1
      else high = middle
    }
    return this.sortedKeys
      .slice(low, low + OFFER_SCAN)
      .filter((candidate) => candidate.startsWith(key))
      .sort((a, b) => a.length - b.length)
      .flatMap((candidate) => this.byKey.get(candidate) ?? [])
  }
}
