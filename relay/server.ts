import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

import { getRequestListener } from '@hono/node-server'

import { AI_TIMEOUT_MS } from '@/engine/check/protocol'

import { createApp } from './app'
import type { RelayConfig } from './config'

interface RunningServer {
  url: string
  close(): Promise<void>
}

export async function listen(listener: RequestListener, host: string, port: number): Promise<RunningServer> {
  // No keyboard is still waiting for a request that takes longer than this to arrive.
  const server = createServer({ requestTimeout: AI_TIMEOUT_MS, connectionsCheckingInterval: 1000 }, listener)
  await once(server.listen(port, host), 'listening')
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}

export function startRelay(config: RelayConfig, log: (line: string) => void): Promise<RunningServer> {
  const listener = getRequestListener(createApp(config, log).fetch, { overrideGlobalObjects: false })
  return listen(listener, config.RELAY_HOST, config.RELAY_PORT)
}
