import { defineConfig } from '@playwright/test'

import { obtainChromium, QUIET_CHROMIUM_FLAGS } from './scripts/support/chromium'

const port = Number(process.env.E2E_PORT ?? 4173)

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: { executablePath: obtainChromium(), args: QUIET_CHROMIUM_FLAGS },
  },
  webServer: {
    command: `serve ${process.env.E2E_DIST ?? 'dist/e2e'} --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
})
