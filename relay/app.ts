import { getConnInfo } from '@hono/node-server/conninfo'
import { type Context, Hono } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import { cors } from 'hono/cors'
import type { ContentfulStatusCode } from 'hono/utils/http-status'
import { APIConnectionError, APIError } from 'openai'
import { object, type ObjectSchema, string } from 'yup'

import { AI_TEXT_LIMIT, CHECK_PATH, type CheckReply, type CheckRequest } from '@/engine/check/protocol'

import type { RelayConfig } from './config'
import { createLimits, identifyClient } from './limits'
import { locateMistakes } from './locate'
import { connectProvider } from './provider'

/** Room for the longest text with every character written as a six-byte JSON escape. */
const BODY_LIMIT_BYTES = AI_TEXT_LIMIT * 6 + 100

const requestSchema: ObjectSchema<CheckRequest> = object({
  text: string().required().max(AI_TEXT_LIMIT).matches(/\S/),
})
  .noUnknown()
  .required()

function refuse(c: Context, status: ContentfulStatusCode, error: string) {
  return c.json({ error }, status)
}

/** An error's own message may quote the text, so only its kind is ever logged. */
function describeFailure(error: unknown): string {
  if (error instanceof APIConnectionError) return 'The provider could not be reached.'
  if (error instanceof APIError) return `The provider refused with status ${error.status}.`
  return "The provider's answer could not be used."
}

export function createApp(config: RelayConfig, log: (line: string) => void): Hono {
  const proofread = connectProvider(config)
  const admit = createLimits(config)
  const app = new Hono()

  app.use(cors({ origin: config.RELAY_ALLOWED_ORIGINS, allowMethods: ['POST'], allowHeaders: ['Content-Type'] }))
  app.use(bodyLimit({ maxSize: BODY_LIMIT_BYTES, onError: (c) => refuse(c, 413, 'The body is too large.') }))
  app.get('/health', (c) => c.json({ ok: true }))

  app.post(CHECK_PATH, async (c) => {
    // Any web page could post other types without asking, and spend its visitors' share.
    if (!/^application\/json\s*(;|$)/i.test(c.req.header('Content-Type') ?? '')) {
      return refuse(c, 415, 'Send application/json.')
    }
    const request: unknown = await c.req.json().catch(() => null)
    if (!requestSchema.isValidSync(request, { strict: true })) {
      return refuse(c, 400, `Send {"text": "…"} with 1 to ${AI_TEXT_LIMIT} characters.`)
    }

    const peer = getConnInfo(c).remote.address ?? ''
    const wait = await admit(identifyClient(peer, c.req.header('X-Forwarded-For'), config.RELAY_TRUSTED_PROXIES))
    if (wait > 0) {
      c.header('Retry-After', String(wait))
      return refuse(c, 429, 'Too many checks.')
    }

    const deadline = AbortSignal.timeout(config.RELAY_PROVIDER_TIMEOUT_MS)
    try {
      const reply: CheckReply = { issues: locateMistakes(request.text, await proofread(request.text, deadline)) }
      return c.json(reply, 200, { 'Cache-Control': 'no-store' })
    } catch (error) {
      log(deadline.aborted ? 'The provider was too slow.' : describeFailure(error))
      return refuse(c, deadline.aborted ? 504 : 502, 'The check is unavailable.')
    }
  })

  app.notFound((c) => refuse(c, 404, `Use POST ${CHECK_PATH}.`))
  app.onError((error, c) => {
    log(`A request failed with ${error.name}.`)
    return refuse(c, 500, 'The check is unavailable.')
  })
  return app
}
