import type { Suggester } from '../suggest/Suggester'
import type { SwipeQuery, SwipeSource } from '../suggest/types'

export class SwipeDecoder implements SwipeSource {
  constructor(readonly suggester: Suggester) {}

  read(_query: SwipeQuery): string[] {
    return []
  }
}
