import { lightFormat } from 'date-fns/lightFormat'

import { KEYBOARD_WRITERS, type KeyboardWriter } from './files'
import type { AiCheckQuota } from './records'
import { mergeMaps } from './stamped'

export const DAILY_AI_CHECKS = 20
const MAX_COUNTERS = 60

/** Checks used, by `DATE/WRITER`. Each keyboard counts its own, so that checks made apart add up. */
export type AiCheckCounts = Readonly<Record<string, number>>

export function localDate(now: number): string {
  return lightFormat(now, 'yyyy-MM-dd')
}

function usedToday(quota: AiCheckQuota, now: number): number {
  return quota.date === localDate(now) ? quota.used : 0
}

export function remainingAiChecks(quota: AiCheckQuota, now: number): number {
  return Math.max(0, DAILY_AI_CHECKS - usedToday(quota, now))
}

export function withOneMoreCheck(quota: AiCheckQuota, now: number): AiCheckQuota {
  return { date: localDate(now), used: usedToday(quota, now) + 1 }
}

export function quotaOn(counts: AiCheckCounts, date: string): AiCheckQuota {
  return { date, used: KEYBOARD_WRITERS.reduce((sum, writer) => sum + (counts[`${date}/${writer}`] ?? 0), 0) }
}

/** Raises the day's total to `quota.used`. A total never falls. */
export function withQuota(counts: AiCheckCounts, writer: KeyboardWriter, quota: AiCheckQuota): AiCheckCounts {
  const added = quota.used - quotaOn(counts, quota.date).used
  const counter = `${quota.date}/${writer}`
  return added > 0 ? mergeAiChecks(counts, { [counter]: (counts[counter] ?? 0) + added }) : counts
}

export function mergeAiChecks(ours: AiCheckCounts, theirs: AiCheckCounts): AiCheckCounts {
  const merged = mergeMaps(ours, theirs, (challenger, holder) => challenger > holder)
  const counters = Object.keys(merged)
  if (counters.length <= MAX_COUNTERS) return merged
  const latest = counters.sort().slice(-MAX_COUNTERS)
  return Object.fromEntries(latest.map((counter) => [counter, merged[counter]]))
}
