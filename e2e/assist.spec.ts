// These need the build of `npm run build:e2e`, whose relay address is /relay.
import { expect, test as base } from '@playwright/test'

import { finds, sends, startRelayWithMock } from '../relay/testing/mockProvider'
import { Keyboard } from './support'
import { watchNetwork } from './support/network'

const TEXT = 'I will meat you tomorow'

/** Passes the app's relay requests to the real relay, which talks to a mock provider. */
const test = base.extend<{ relay }>({
  relay: async ({ page }, provide) => {
    const relay = await startRelayWithMock({ RELAY_CLIENT_MINUTE_LIMIT: '100' })
    relay.provider.behaviour = finds({ before: 'I will', quote: 'meat', replacement: 'meet', message: 'Wrong word' })
    await page.route('**/relay/check', async (route) =>
      route.fulfill({ response: await route.fetch({ url: `${relay.url}/check` }) }),
    )
    await provide(relay)
    await relay.close()
  },
})

const button = (keyboard, name) => keyboard.view.getByRole('button', { name, exact: true })
const fixes = (keyboard) => keyboard.view.getByTestId('check-fix')

async function check(keyboard) {
  await keyboard.tap(keyboard.view.getByTestId('check-button'))
}

async function openWithAi(page) {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await keyboard.tap('settings')
  await keyboard.view.getByRole('switch', { name: 'AI check' }).tap()
  await button(keyboard, 'Turn on').tap()
  await keyboard.tap(keyboard.view.getByTestId('panel-back'))
  await keyboard.setText(TEXT)
  return keyboard
}

test('acceptance 9: a copied "Eid Mubarak" gives Eid replies, and a tap inserts one without sending', async ({
  page,
}) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const requests = watchNetwork(page)
  await keyboard.copy('Eid Mubarak')
  const ideas = keyboard.view.getByTestId('reply-idea')
  await expect(button(keyboard, 'Paste')).toBeVisible()
  await expect(ideas).toHaveCount(0)
  await keyboard.tap(button(keyboard, 'Paste'))
  await expect(ideas.first()).toHaveText('Khair Mubarak!')
  await keyboard.tap(ideas.first())
  await expect(keyboard.field).toHaveValue(/^Khair Mubarak! ?$/)
  await expect(keyboard.view.getByTestId('reply-card')).toHaveCount(0)
  expect(requests).toEqual([])
})

test('the reply card needs Full Access, yields to typing, and comes once for each copy', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  const card = keyboard.view.getByTestId('reply-card')
  await keyboard.copy('Salam')
  await expect(card).toHaveCount(0)
  await keyboard.setFullAccess(true)
  await keyboard.copy('How are you?')
  await expect(card).toBeVisible()
  await keyboard.type('Hi')
  await expect(card).toHaveCount(0)
  await keyboard.tap('settings', keyboard.view.getByTestId('panel-back'))
  await expect(keyboard.view.getByTestId('check-button')).toBeVisible()
  await keyboard.copy('Thanks')
  await expect(card).toBeVisible()
})

test('acceptance 10: with AI off, check shows only local issues and makes no request', async ({ page, relay }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  await keyboard.setText('I will definately meat you tomorow')
  const requests = watchNetwork(page)
  await check(keyboard)
  await expect(fixes(keyboard)).toHaveText(['definitely', 'tomorrow'])
  await keyboard.tap(fixes(keyboard).last())
  await expect(keyboard.field).toHaveValue('I will definately meat you tomorrow')
  await keyboard.tap(button(keyboard, 'Fix all'))
  await expect(keyboard.field).toHaveValue('I will definitely meat you tomorrow')
  await expect(keyboard.view.getByText('All fixed')).toBeVisible()
  expect([requests, relay.provider.requests]).toEqual([[], []])
})

test('with AI on, check sends the text alone and joins the answer to the local issues', async ({ page, relay }) => {
  const keyboard = await openWithAi(page)
  const requests = watchNetwork(page)
  await check(keyboard)
  await expect(fixes(keyboard)).toHaveText(['meet', 'tomorrow'])
  await keyboard.tap(button(keyboard, 'Fix all'))
  await expect(keyboard.field).toHaveValue('I will meet you tomorrow')
  expect(requests).toEqual([{ pathname: '/relay/check', body: JSON.stringify({ text: TEXT }) }])
  expect(relay.provider.requests).toHaveLength(1)
})

test('a failed AI check keeps the local issues and the quota', async ({ page, relay }) => {
  relay.provider.behaviour = sends(500, {})
  const keyboard = await openWithAi(page)
  await check(keyboard)
  await expect(keyboard.view.getByText('AI check unavailable')).toBeVisible()
  await expect(fixes(keyboard)).toHaveText(['tomorrow'])
  await keyboard.tap('settings')
  await expect(keyboard.view.getByText('20 left today')).toBeVisible()
})

test('a message is not called clean while the AI has yet to answer', async ({ page }) => {
  const keyboard = await openWithAi(page)
  let answer
  await page.route('**/relay/check', (route) => (answer = () => route.fulfill({ json: { issues: [] } })))
  await keyboard.setText('See you soon')
  await check(keyboard)
  const status = keyboard.view.getByTestId('check-strip').getByRole('status')
  await expect(status).toHaveText('Asking the AI check…')
  await expect.poll(() => answer).toBeDefined()
  await answer()
  await expect(status).toHaveText('No mistakes found')
})

test("in landscape the check's note lies inside its strip", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 })
  const keyboard = await Keyboard.open(page)
  await keyboard.setText(TEXT)
  await check(keyboard)
  const strip = keyboard.view.getByTestId('check-strip')
  const [outer, note] = [await strip.boundingBox(), await strip.getByText('Spelling').boundingBox()]
  expect(note.y + note.height).toBeLessThan(outer.y + outer.height - 4)
})

test('acceptance 11: with 20 AI checks used, check shows the limit and makes no request', async ({ page, relay }) => {
  const keyboard = await openWithAi(page)
  for (let used = 0; used < 20; used++) {
    await check(keyboard)
    await expect(fixes(keyboard)).toHaveText(['meet', 'tomorrow'])
    await keyboard.tap(button(keyboard, 'Close'))
  }
  const requests = watchNetwork(page)
  await check(keyboard)
  await expect(keyboard.view.getByText('Daily AI checks used. Local check still works.')).toBeVisible()
  await expect(fixes(keyboard)).toHaveText(['tomorrow'])
  expect(requests).toEqual([])
  expect(relay.provider.requests).toHaveLength(20)
})
