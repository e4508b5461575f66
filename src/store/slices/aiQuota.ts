import { localDate, quotaOn, remainingAiChecks } from '@/sharing/quota'

import type { RootState } from '../types'
import { createSavedSlice } from './savedSlice'

/** Only the keyboards count checks: the app has no action that changes this slice. */
export const aiQuotaSlice = createSavedSlice('aiChecks')

export function selectRemainingAiChecks(state: RootState, now: number): number {
  return remainingAiChecks(quotaOn(state.aiChecks, localDate(now)), now)
}
