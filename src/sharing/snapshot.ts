import type { Lang } from '@/engine/language'

import { type Learned, mergeLearned, NOTHING_LEARNED } from './learned'
import { type AiCheckCounts, mergeAiChecks } from './quota'
import type { Settings, Shortcut, Sticker } from './records'
import { mergeStamped, type StampedMap } from './stamped'

export type SettingValues = Omit<Settings, 'updatedAt'>
export type InterfaceLanguage = Lang | 'system'

/** Records by id. Null marks a deleted one. */
export type Collection<Item> = StampedMap<Record<string, Omit<Item, 'id'> | null>>

/** What one writer keeps for itself and never takes from another. */
export interface PersonalValues {
  interfaceLanguage: InterfaceLanguage
  recentEmoji: string[]
  seenOnce: number[]
}

/** Everything that is stored. Each file holds some of these sections, and only what differs from the defaults. */
export interface Snapshot {
  settings: StampedMap<SettingValues>
  shortcuts: Collection<Shortcut>
  /** The place and visibility of each phrase, by id. */
  phrases: StampedMap<Record<string, { order: number; visible: boolean }>>
  stickers: Collection<Sticker>
  learned: Learned
  aiChecks: AiCheckCounts
  personal: StampedMap<PersonalValues>
}

export const EMPTY_SNAPSHOT: Snapshot = {
  settings: {},
  shortcuts: {},
  phrases: {},
  stickers: {},
  learned: NOTHING_LEARNED,
  aiChecks: {},
  personal: {},
}

/**
 * The one merge: commutative, associative and idempotent, so copies agree whatever the order of syncing. A section
 * that `theirs` does not change is returned as it is.
 */
export function merge(ours: Snapshot, theirs: Snapshot): Snapshot {
  return {
    settings: mergeStamped(ours.settings, theirs.settings),
    shortcuts: mergeStamped(ours.shortcuts, theirs.shortcuts),
    phrases: mergeStamped(ours.phrases, theirs.phrases),
    stickers: mergeStamped(ours.stickers, theirs.stickers),
    learned: mergeLearned(ours.learned, theirs.learned),
    aiChecks: mergeAiChecks(ours.aiChecks, theirs.aiChecks),
    personal: mergeStamped(ours.personal, theirs.personal),
  }
}
