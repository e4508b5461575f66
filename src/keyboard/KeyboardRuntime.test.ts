import { MemoryHost } from '../../scripts/support/MemoryHost'
import { KeyboardRuntime } from './KeyboardRuntime'

const loaded = () => new Promise((resolve) => setImmediate(resolve))

function open(host = new MemoryHost()) {
  const runtime = new KeyboardRuntime(host)
  const stop = runtime.start()
  let time = 0
  const type = (keys: string) => {
    for (const key of keys) runtime.session.type(key, (time += 150))
  }
  const close = async () => {
    stop()
    await loaded()
  }
  return { host, runtime, type, close }
}

test('keys type before the dictionaries load, and the word under way is then corrected', async () => {
  const { host, type, close } = open()
  type('teh freind')
  await loaded()
  type(' ')
  expect(host.field.text).toBe('teh friend ')
  await close()
})

test('a typo is not learned for want of a dictionary', async () => {
  const { host, type, close } = open()
  type('teh teh ')
  await loaded()
  type('teh ')
  expect(host.field.text).toBe('teh teh the ')
  await close()
})

test.each<[string, (buffer: ArrayBuffer) => Promise<ArrayBuffer>]>([
  ['missing', () => Promise.reject(new Error('No such file'))],
  ['empty', async () => new ArrayBuffer(0)],
  ['cut short', async (buffer) => buffer.slice(0, buffer.byteLength >> 1)],
])('with a %s dictionary keys and shortcuts work, and the next showing tries again', async (_how, damage) => {
  const host = new MemoryHost()
  const load = host.loadAsset.bind(host)
  host.loadAsset = (name) => load(name).then(damage)
  const { type, close } = open(host)
  await loaded()
  type('teh ;ia ')
  host.loadAsset = load
  host.changeEnvironment({ visible: false })
  host.changeEnvironment({ visible: true })
  await loaded()
  type('teh ')
  expect(host.field.text).toBe('teh إن شاء الله the ')
  await close()
})

test.each([true, false])('a learned word survives a restart, with Full Access %s', async (fullAccess) => {
  const host = new MemoryHost()
  host.changeEnvironment({ fullAccess })
  const first = open(host)
  await loaded()
  first.type('zorblax and zorblax ')
  await first.close()

  const restarted = new MemoryHost()
  restarted.changeEnvironment({ fullAccess })
  for (const [name, text] of host.files) restarted.files.set(name, text)
  const second = open(restarted)
  await loaded()
  second.type('zorb')
  expect(second.runtime.session.getState().bar).toContainEqual(
    expect.objectContaining({ text: 'zorblax', isLearned: true }),
  )
  await second.close()
})

test.each([{ kind: 'password' as const }, { incognito: true }])('nothing is stored from %j', async (traits) => {
  const host = new MemoryHost()
  host.field.traits = { ...host.field.traits, ...traits }
  const { runtime, type, close } = open(host)
  await loaded()
  type('zorblax and zorblax and zorblax')
  host.field.traits = new MemoryHost().field.traits
  host.field.fieldId = 'next'
  host.field.setText('')
  host.reportField()
  await close()
  expect(runtime.memory.toData()).toEqual({ words: [], pairs: [], seenOnce: [] })
  expect([...host.files.values()].join()).not.toContain('zorblax')
})

test('a hidden keyboard keeps none of the text', async () => {
  const { runtime, type, close } = open()
  type('private')
  await close()
  expect(runtime.session.visibleText().before).toBe('')
})
