import { createHmac, randomBytes } from 'node:crypto'

import ipaddr from 'ipaddr.js'
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible'

import type { RelayConfig } from './config'

const MINUTE = 60
const DAY = 24 * 60 * MINUTE

/**
 * Who is asking. Each proxy appends the address that it saw, so only the last `trustedProxies` entries of the
 * header are true, and a client may have written the rest.
 */
export function identifyClient(peer: string, forwardedFor: string | undefined, trustedProxies: number): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peer].reverse()
  const claimed = hops[trustedProxies]?.trim() ?? ''
  const address = ipaddr.process(ipaddr.isValid(claimed) ? claimed : peer)
  // One IPv6 subscriber holds a whole /64.
  return address.toByteArray().slice(0, 8).join('.')
}

/** Counts a request and resolves to 0, or to the seconds to wait if it is over a limit. */
type Admit = (client: string) => Promise<number>

/** The counts live in memory, under a keyed hash of the address, and expire with their window. */
export function createLimits(config: RelayConfig): Admit {
  const secret = randomBytes(32)
  const clientPerMinute = new RateLimiterMemory({ points: config.RELAY_CLIENT_MINUTE_LIMIT, duration: MINUTE })
  const clientPerDay = new RateLimiterMemory({ points: config.RELAY_CLIENT_DAILY_LIMIT, duration: DAY })
  const allPerDay = new RateLimiterMemory({ points: config.RELAY_DAILY_LIMIT, duration: DAY })
  const secondsLeft = (count: RateLimiterRes) => Math.ceil(count.msBeforeNext / 1000)

  return async (client) => {
    // Once the day is spent no client is recorded, which bounds the memory held.
    const total = await allPerDay.get('all')
    if (total?.remainingPoints === 0 && total.msBeforeNext > 0) return secondsLeft(total)

    const key = createHmac('sha256', secret).update(client).digest('base64')
    try {
      // In this order, a client that is over its own limits cannot spend everyone's.
      await clientPerMinute.consume(key)
      await clientPerDay.consume(key)
      await allPerDay.consume('all')
      return 0
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) return secondsLeft(refusal)
      throw refusal
    }
  }
}
