// What the keyboard and the relay say to each other. Lengths and offsets are in UTF-16 units.

export const CHECK_PATH = '/check'

/** The most text that one AI check may carry. */
export const AI_TEXT_LIMIT = 2000

/** How long the keyboard waits for the relay. */
export const AI_TIMEOUT_MS = 8000

/** Bounds on a reply, since a model wrote it. */
export const AI_REPLY_LIMITS = { issues: 100, message: 160, replacement: 200 }

export interface CheckRequest {
  text: string
}

export interface AiIssue {
  start: number
  /** Exclusive. */
  end: number
  message: string
  replacement: string
}

export interface CheckReply {
  issues: AiIssue[]
}
