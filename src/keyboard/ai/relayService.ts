import axios from 'axios'

import { AI_REPLY_LIMITS, AI_TIMEOUT_MS, type AiIssue, CHECK_PATH, type CheckRequest } from '@/engine/check/protocol'

import type { AiService } from './AiService'

function isIssue(item: Partial<AiIssue> | null): item is AiIssue {
  return (
    typeof item?.start === 'number' &&
    typeof item.end === 'number' &&
    typeof item.message === 'string' &&
    typeof item.replacement === 'string' &&
    item.replacement.length <= AI_REPLY_LIMITS.replacement
  )
}

/** The relay at `address`. With no address, every check fails and nothing is sent. */
export function relayService(address = process.env.EXPO_PUBLIC_RELAY_URL): AiService {
  return {
    async checkWithAi(text) {
      if (!address) throw new Error('No relay address is configured.')
      const request: CheckRequest = { text }
      // React Native would otherwise keep and send cookies, by which a relay could tell its users apart.
      const options = { baseURL: address, timeout: AI_TIMEOUT_MS, withCredentials: false }
      const { data } = await axios.post<{ issues?: unknown } | null>(CHECK_PATH, request, options)
      if (!Array.isArray(data?.issues)) throw new Error("The relay's reply has no issues list.")
      return { issues: data.issues.slice(0, AI_REPLY_LIMITS.issues).filter(isIssue) }
    },
  }
}
