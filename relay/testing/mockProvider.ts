import type { IncomingMessage, ServerResponse } from 'node:http'
import { json } from 'node:stream/consumers'

import { readConfig } from '../config'
import type { QuotedMistake } from '../provider'
import { listen, startRelay } from '../server'

type Behaviour = (response: ServerResponse) => void

export function sends(status: number, body: unknown): Behaviour {
  return (response) => response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

/** A chat completion in which the model says `content`. */
export function says(content: string | null): Behaviour {
  return sends(200, { choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }] })
}

export function finds(...mistakes: QuotedMistake[]): Behaviour {
  return says(JSON.stringify({ mistakes }))
}

/** The real relay in front of a mock provider, both on loopback. Set `provider.behaviour` to script the answer. */
export async function startRelayWithMock(settings: Record<string, string> = {}) {
  const provider = {
    behaviour: finds(),
    requests: [] as (Pick<IncomingMessage, 'url' | 'headers'> & { body: unknown })[],
  }
  const mock = await listen(
    async (request, response) => {
      provider.requests.push({ url: request.url, headers: request.headers, body: await json(request) })
      provider.behaviour(response)
    },
    '127.0.0.1',
    0,
  )
  const config = readConfig({
    RELAY_PROVIDER_URL: `${mock.url}/v1`,
    RELAY_PROVIDER_MODEL: 'mock-model',
    RELAY_PROVIDER_KEY: 'mock-key',
    RELAY_PORT: '0',
    ...settings,
  })
  const log: string[] = []
  const relay = await startRelay(config, (line) => log.push(line))
  return { url: relay.url, provider, log, close: () => Promise.all([relay.close(), mock.close()]) }
}
