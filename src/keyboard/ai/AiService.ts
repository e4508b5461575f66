import type { CheckReply } from '@/engine/check/protocol'

/** The only way by which text leaves the device. It rejects if the check is slow, refused or unreadable. */
export interface AiService {
  checkWithAi(text: string): Promise<CheckReply>
}
