import { AI_TEXT_LIMIT, type AiIssue } from '@/engine/check/protocol'
import { splitsWord } from '@/engine/check/spans'
import { remainingAiChecks, withOneMoreCheck } from '@/sharing/quota'

import type { KeyboardRuntime } from '../KeyboardRuntime'
import type { AiService } from './AiService'

export interface AiOutcome {
  status: 'answered' | 'limit' | 'unavailable'
  issues: AiIssue[]
}

/** Checks that have been sent and not answered. Each holds a place in the quota, so quick taps cannot pass it. */
const pending = new WeakMap<KeyboardRuntime, number>()

export function mayAskAi(runtime: KeyboardRuntime): boolean {
  const { kind, incognito } = runtime.session.getState().traits
  return (
    runtime.store.getState().settings.aiCheckEnabled && runtime.getState().fullAccess && kind === 'text' && !incognito
  )
}

/** The whole words around the caret that fit in one request. */
function partToSend(text: string, caret: number): { start: number; part: string } {
  let start = Math.max(0, caret - AI_TEXT_LIMIT)
  let end = Math.min(text.length, start + AI_TEXT_LIMIT)
  while (start < end && splitsWord(text, start)) start++
  while (start < end && splitsWord(text, end)) end--
  return { start, part: text.slice(start, end) }
}

/** Sends the text if the quota allows, and counts only a success. Offsets in the result are those of `text`. */
export async function askAi(
  runtime: KeyboardRuntime,
  service: AiService,
  text: string,
  caret: number,
): Promise<AiOutcome> {
  const { store } = runtime
  const reserve = (places: number) => pending.set(runtime, (pending.get(runtime) ?? 0) + places)
  if (remainingAiChecks(store.getState().aiQuota, Date.now()) <= (pending.get(runtime) ?? 0)) {
    return { status: 'limit', issues: [] }
  }
  const { start, part } = partToSend(text, caret)
  reserve(1)
  try {
    const { issues } = await service.checkWithAi(part)
    store.setAiQuota(withOneMoreCheck(store.getState().aiQuota, Date.now()))
    const inPart = issues.filter((issue) => issue.start >= 0 && issue.end <= part.length)
    return {
      status: 'answered',
      issues: inPart.map((issue) => ({ ...issue, start: issue.start + start, end: issue.end + start })),
    }
  } catch {
    return { status: 'unavailable', issues: [] }
  } finally {
    reserve(-1)
  }
}
