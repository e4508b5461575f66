import { TypingSession } from '@/engine/editing/TypingSession'
import { PLAIN_TEXT_FIELD } from '@/engine/field/protocol'
import { UserMemory } from '@/engine/learning/UserMemory'
import { Suggester } from '@/engine/suggest/Suggester'
import strings from '@/i18n/locales/en/assist.json'
import { localDate } from '@/sharing/quota'

import { startRelayWithMock, finds, sends } from '../../../../relay/testing/mockProvider'
import { readAsset } from '../../../../scripts/support/assets'
import { relayService } from '../../ai/relayService'
import { AiStandIn } from '../../ai/standIn'
import { MessageCheck } from './MessageCheck'

const TEXT = 'See teh boy and meat him'
const MEET = { start: 16, end: 20, message: 'Wrong word', replacement: 'meet' }
const memory = new UserMemory()
const suggester = new Suggester(memory, 'android')
suggester.load('en', readAsset('en.lex'))

function setUp({
  text = TEXT,
  aiCheckEnabled = true,
  fullAccess = true,
  used = 0,
  date = localDate(Date.now()),
  traits = {},
  loadAsset = async (name) => readAsset(name),
} = {}) {
  const session = new TypingSession({ send: () => {}, words: suggester, memory, now: Date.now })
  session.receive({
    fieldId: 'chat',
    seq: 0,
    before: text,
    selected: '',
    after: '',
    reachesStart: true,
    traits: { ...PLAIN_TEXT_FIELD, ...traits },
  })
  const saved = { settings: { aiCheckEnabled, capitaliseIslamic: true }, aiQuota: { date, used } }
  const store = { getState: () => saved, setAiQuota: (quota) => (saved.aiQuota = quota) }
  const runtime = { session, suggester, store, host: { loadAsset }, getState: () => ({ fullAccess }) }
  const ai = Object.assign(new AiStandIn(), { issues: [MEET] })
  const open = (service = ai) => new MessageCheck(runtime, service, strings.reasons)
  async function run(service?) {
    const check = open(service)
    await check.run()
    return check
  }
  return { ai, session, saved, open, run, field: () => session.visibleText().before }
}

const offered = (check) => check.getState().open.map(({ replacement }) => replacement)

it.each([
  ['AI is off', { aiCheckEnabled: false }, 'off'],
  ['there is no Full Access', { fullAccess: false }, 'off'],
  ['the field is incognito', { traits: { incognito: true } }, 'off'],
  ['20 checks are used', { used: 20 }, 'limit'],
])('checks locally and sends nothing when %s', async (_, options, status) => {
  const { ai, run } = setUp(options)
  const check = await run()
  expect([offered(check), check.getState().ai, ai.calls]).toEqual([['the'], status, []])
})

it.each([{ traits: { kind: 'password' } }, { text: ' ' }])('sends nothing for %j', async (options) => {
  const { ai, run } = setUp(options)
  await run()
  expect(ai.calls).toEqual([])
})

it('shows local results first, and fits a late AI answer around a fix accepted meanwhile', async () => {
  const { ai, open, saved, field } = setUp({ text: 'See alot boy and meat him', used: 20, date: '2020-01-01' })
  let answer
  Object.assign(ai, { delay: new Promise((resolve) => (answer = resolve)), issues: [{ ...MEET, start: 17, end: 21 }] })
  const check = open()
  const running = check.run()
  await new Promise((resolve) => check.subscribe(resolve))
  check.accept(check.getState().open)
  answer()
  await running
  check.accept(check.getState().open)
  expect(field()).toBe('See a lot boy and meet him')
  expect(saved.aiQuota).toEqual({ date: localDate(Date.now()), used: 1 })
})

it('cannot be tapped past the quota', async () => {
  const { ai, run, saved } = setUp({ used: 18 })
  ai.delay = new Promise((resolve) => setTimeout(resolve, 50))
  await Promise.all([run(), run(), run(), run()])
  expect([ai.calls.length, saved.aiQuota.used]).toEqual([2, 20])
})

it('has checks again after local midnight', async () => {
  const midnight = new Date(2027, 2, 10).getTime()
  const { run, saved } = setUp({ used: 20, date: '2027-03-09' })
  const clock = jest.spyOn(Date, 'now').mockReturnValue(midnight - 1)
  const late = await run()
  clock.mockReturnValue(midnight)
  const early = await run()
  clock.mockRestore()
  expect([late.getState().ai, early.getState().ai]).toEqual(['limit', 'answered'])
  expect(saved.aiQuota).toEqual({ date: '2027-03-10', used: 1 })
})

it('drops AI issues that are out of range, reversed, inside a word or over another', async () => {
  const { ai, run } = setUp()
  const spans = [
    [-4, 3],
    [21, 99],
    [20, 16],
    [17, 19],
    [NaN, 3],
    [4, 11],
    [16, 20],
    [16, 24],
  ]
  ai.issues = spans.map(([start, end]) => ({ ...MEET, start, end, replacement: `${start} to ${end}` }))
  expect(offered(await run())).toEqual(['the', '16 to 20'])
})

it('applies no AI fix to text that changed while it waited', async () => {
  const { ai, open, session, field } = setUp()
  let answer
  ai.delay = new Promise((resolve) => (answer = resolve))
  const check = open()
  const running = check.run()
  await new Promise((resolve) => check.subscribe(resolve))
  session.type('s', 0)
  answer()
  await running
  check.accept(check.getState().open)
  expect([check.getState().phase, field()]).toEqual(['stale', `${TEXT}s`])
})

it('keeps the local results and the quota when the AI fails', async () => {
  const { ai, run, saved } = setUp({ used: 19 })
  ai.failure = new Error('timeout')
  await run()
  const check = await run()
  expect([offered(check), check.getState().ai, saved.aiQuota.used]).toEqual([['the'], 'unavailable', 19])
})

it('sends the whole words of the 2,000 characters before the caret', async () => {
  const { ai, run, field } = setUp({ text: `${'So good. '.repeat(250)}We meat` })
  ai.issues = [{ ...MEET, start: 1994, end: 1998 }]
  const check = await run()
  check.accept(check.getState().open)
  expect(ai.calls[0]).toHaveLength(1998)
  expect(field()).toMatch(/good\. We meet$/)
})

it('refuses fixes once the text has changed', async () => {
  const { run, session, field } = setUp()
  const check = await run()
  session.type('s', 0)
  check.accept(check.getState().open)
  expect([check.getState().phase, field()]).toEqual(['stale', `${TEXT}s`])
})

it('leaves a verse alone, and offers nothing if verses cannot be recognised', async () => {
  const text = 'إياك نعبد وإياك نستعين'
  const { ai, run } = setUp({ text })
  ai.issues = [{ ...MEET, start: 5, end: 9 }]
  expect(offered(await run())).toEqual([])
  const broken = await setUp({ text, loadAsset: () => Promise.reject(new Error('missing')) }).run()
  expect(broken.getState().phase).toBe('failed')
})

it('works through the real relay, and is unavailable if that refuses or has no address', async () => {
  const relay = await startRelayWithMock()
  try {
    const { run } = setUp()
    relay.provider.behaviour = finds({ before: '', quote: 'meat', replacement: 'meet', message: 'Wrong word' })
    expect(offered(await run(relayService(relay.url)))).toEqual(['the', 'meet'])
    relay.provider.behaviour = sends(500, {})
    for (const address of [relay.url, '']) expect((await run(relayService(address))).getState().ai).toBe('unavailable')
    expect(relay.provider.requests).toHaveLength(2)
  } finally {
    await relay.close()
  }
})
