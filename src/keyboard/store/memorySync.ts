import type { LearnedPair, LearnedWord, TypingMemory } from '@/engine/learning/types'
import { keyOfPair, keyOfWord } from '@/sharing/learned'
import type { Snapshot } from '@/sharing/snapshot'
import { withValues } from '@/sharing/stamped'

const USES_TO_LEARN = 2

/** The snapshot with what the memory now holds. */
export function withMemory(snapshot: Snapshot, memory: TypingMemory, now: number): Snapshot {
  const { words, pairs, seenOnce } = memory.toData()
  const storedMarks = seenOnceOf(snapshot)
  const isSame = seenOnce.length === storedMarks.length && seenOnce.every((mark, index) => mark === storedMarks[index])
  return {
    ...snapshot,
    learned: { ...snapshot.learned, words, pairs },
    personal: isSame ? snapshot.personal : withValues(snapshot.personal, { seenOnce }, now),
  }
}

/** Brings the memory from `before` to `after`, keeping whatever has been typed since `before` was taken. */
export function updateMemory(memory: TypingMemory, before: Snapshot, after: Snapshot): void {
  const [old, next] = [before.learned, after.learned]
  const wasCleared = next.clearedAt !== old.clearedAt
  if (!wasCleared && next.deletions !== old.deletions) {
    const kept = new Set(next.words.map(keyOfWord))
    for (const entry of old.words) if (!kept.has(keyOfWord(entry))) memory.forget(entry.word)
  }

  const current = memory.toData()
  const oldMarks = new Set(seenOnceOf(before))
  const marks = wasCleared ? current.seenOnce.filter((mark) => !oldMarks.has(mark)) : current.seenOnce
  const loadedMarks = before.personal.seenOnce === after.personal.seenOnce ? [] : seenOnceOf(after)
  memory.load({
    words: withNewUses(next.words, old.words, current.words, keyOfWord),
    pairs: withNewUses(next.pairs, old.pairs, current.pairs, keyOfPair),
    seenOnce: [...new Set([...loadedMarks, ...marks])],
  })
}

function seenOnceOf(snapshot: Snapshot): number[] {
  return snapshot.personal.seenOnce?.value ?? []
}

/** `merged`, plus the uses by which `current` is ahead of `base`. */
function withNewUses<Entry extends LearnedWord | LearnedPair>(
  merged: readonly Entry[],
  base: readonly Entry[],
  current: readonly Entry[],
  keyOf: (entry: Entry) => string,
): Entry[] {
  const baseCounts = new Map(base.map((entry) => [keyOf(entry), entry.count]))
  const usedSince = current.filter((entry) => entry.count > (baseCounts.get(keyOf(entry)) ?? 0))
  if (usedSince.length === 0) return [...merged]

  const result = new Map(merged.map((entry) => [keyOf(entry), entry]))
  for (const entry of usedSince) {
    const key = keyOf(entry)
    const count = (result.get(key)?.count ?? 0) + entry.count - (baseCounts.get(key) ?? 0)
    if (count >= USES_TO_LEARN) result.set(key, { ...entry, count })
  }
  return [...result.values()]
}
