// Turns stored sections, which hold only the user's changes, into the records that screens show.
import { PHRASES } from '@/content/phrases'
import { DEFAULT_SHORTCUTS } from '@/engine/shortcuts/defaults'
import { triggerKey } from '@/engine/shortcuts/triggers'

import { DEFAULT_SETTINGS, type Phrase, type Settings, type Shortcut, type Sticker } from './records'
import type { Collection, Snapshot } from './snapshot'
import { stampAfter, valuesOf } from './stamped'

/** A built-in shortcut's id comes from its first trigger, so that it is the same on every install. */
export const BUILT_IN_SHORTCUTS: readonly Shortcut[] = DEFAULT_SHORTCUTS.map((shortcut) => ({
  id: `default${shortcut.trigger}`,
  ...shortcut,
  isDefault: true,
  createdAt: 0,
}))

export function settingsOf(stored: Snapshot['settings']): Settings {
  const updatedAt = Math.max(0, ...Object.values(stored).map(({ at }) => at))
  return { ...DEFAULT_SETTINGS, ...valuesOf(stored), updatedAt }
}

/** The user's own shortcuts, newest first, then the built-in ones. Of two with one trigger, the first is kept. */
export function shortcutsOf(stored: Snapshot['shortcuts']): Shortcut[] {
  const own = newestFirst<Shortcut>(stored).filter(({ isDefault }) => !isDefault)
  const builtIn = BUILT_IN_SHORTCUTS.flatMap((shortcut) => {
    const edit = stored[shortcut.id]
    if (!edit) return [shortcut]
    return edit.value ? [{ id: shortcut.id, ...edit.value }] : []
  })
  const taken = new Set<string>()
  return [...own, ...builtIn].filter(({ trigger }) => {
    const key = triggerKey(trigger)
    return !taken.has(key) && taken.add(key)
  })
}

/** Every phrase, hidden ones too, in the user's order. */
export function phrasesOf(stored: Snapshot['phrases']): Phrase[] {
  return PHRASES.map((phrase, order) => ({ ...phrase, order, visible: true, ...stored[phrase.id]?.value }))
    .sort((a, b) => a.order - b.order)
    .map((phrase, order) => ({ ...phrase, order }))
}

export function stickersOf(stored: Snapshot['stickers']): Sticker[] {
  return newestFirst<Sticker>(stored)
}

/** The time that puts a new item at the head of its list, even after the clock has been set back. */
export function creationTime([newest]: readonly { createdAt: number }[], now: number): number {
  return stampAfter(newest?.createdAt ?? 0, now)
}

function newestFirst<Item extends { id: string; createdAt: number }>(stored: Collection<Item>): Item[] {
  const items: Item[] = []
  for (const id of Object.keys(stored)) {
    const value = stored[id]?.value
    if (value) items.push({ id, ...value } as Item)
  }
  return items.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1))
}
