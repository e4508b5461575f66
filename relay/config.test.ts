import { spawnSync } from 'node:child_process'

import { readConfig } from './config'

const PROVIDER = {
  RELAY_PROVIDER_URL: 'https://provider.example/v1',
  RELAY_PROVIDER_MODEL: 'model',
  RELAY_PROVIDER_KEY: 'key',
}

it('listens only on this machine, and trusts no proxy or origin, by default', () => {
  expect(readConfig({ ...PROVIDER, RELAY_PORT: ' ' })).toMatchObject({
    RELAY_HOST: '127.0.0.1',
    RELAY_PORT: 8787,
    RELAY_TRUSTED_PROXIES: 0,
    RELAY_ALLOWED_ORIGINS: [],
  })
})

it.each([
  ['RELAY_PROVIDER_KEY', '  '],
  ['RELAY_PROVIDER_URL', 'provider.example'],
  ['RELAY_PROVIDER_URL', 'http://provider.example/v1'],
  ['RELAY_PORT', '70000'],
  ['RELAY_DAILY_LIMIT', 'many'],
  ['RELAY_CLIENT_DAILY_LIMIT', '0'],
  ['RELAY_TRUSTED_PROXIES', 'true'],
  ['RELAY_ALLOWED_ORIGINS', '*'],
  ['RELAY_ALLOWED_ORIGINS', 'https://example.org/app'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readConfig({ ...PROVIDER, [name]: value })).toThrow(name)
})

it('refuses to start without a provider, and names all that is missing', () => {
  const { status, stderr } = spawnSync('npm', ['run', '--silent', 'relay'], {
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false' },
    encoding: 'utf8',
  })
  expect(status).toBe(1)
  for (const name of Object.keys(PROVIDER)) expect(stderr).toContain(`${name} is not set`)
})
