import { type SessionParts, TypingSession } from './editing/TypingSession'
import type { RowStyle } from './layout/letterRows'
import { UserMemory } from './learning/UserMemory'
import { Suggester } from './suggest/Suggester'
import { SwipeDecoder } from './swipe/SwipeDecoder'

export interface TypingEngine {
  session: TypingSession
  suggester: Suggester
  memory: UserMemory
}

/** The engine with its parts joined up. It types at once, and suggests once `suggester.load` has the dictionaries. */
export function createTypingEngine(rowStyle: RowStyle, host: Pick<SessionParts, 'send' | 'now'>): TypingEngine {
  const memory = new UserMemory()
  const suggester = new Suggester(memory, rowStyle)
  const session = new TypingSession({ ...host, memory, words: suggester, swipes: new SwipeDecoder(suggester) })
  return { session, suggester, memory }
}
