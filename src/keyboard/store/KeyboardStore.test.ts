import * as fc from 'fast-check'

import { deleteAllWords } from '@/store/slices/words'

import { Device, settle } from '../../../scripts/storage/Device'
import { IDLE_MS } from './KeyboardStore'

const countsIn = ({ memory }) => Object.fromEntries(memory.toData().words.map(({ word, count }) => [word, count]))

afterEach(() => jest.useRealTimers())

test('nothing is read or written while keys are pressed, and a pause saves', async () => {
  const device = new Device()
  const keyboard = await device.openKeyboard()
  jest.useFakeTimers()
  device.onAccess = jest.fn()
  keyboard.learn('zorbly')
  for (let key = 0; key < 100; key++) {
    keyboard.store.noteTyping()
    await jest.advanceTimersByTimeAsync(IDLE_MS * 0.9)
  }
  expect(device.onAccess).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(2 * IDLE_MS)
  expect(device.pathsHolding('zorbly').sort()).toEqual(['local/keyboard.json', 'shared/keyboard.json'])
  expect(jest.getTimerCount()).toBe(0)
})

test('showing again with unchanged files parses, writes and announces nothing', async () => {
  const device = new Device()
  const app = await device.openApp()
  app.dispatch(deleteAllWords())
  await settle()
  const keyboard = await device.openKeyboard()
  keyboard.learn('zorbly')
  await keyboard.store.flush()

  const listener = jest.fn()
  keyboard.store.subscribe(listener)
  const work = [listener, jest.spyOn(JSON, 'parse'), jest.spyOn(keyboard.memory, 'toData')]
  device.writes.length = 0
  await keyboard.show()
  expect(work.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0])
  jest.restoreAllMocks()
  await device.openKeyboard()
  expect(device.writes).toEqual([])
})

test('words typed during a start, a refresh or a save are all counted', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { minLength: 30, maxLength: 30 }), async (typesAtAccess) => {
      const device = new Device()
      const other = await device.openKeyboard('preview')
      other.store.forgetAllWords()
      await settle()
      const earlier = await device.openKeyboard()
      earlier.learn('zorbly')
      await earlier.store.flush()
      other.learn('quux')
      await other.store.flush()

      const keyboard = device.startKeyboard()
      let [access, expected] = [0, 2]
      device.onAccess = () => {
        if (!typesAtAccess[access++]) return
        keyboard.learn('zorbly')
        expected += 2
      }
      await Promise.all([keyboard.show(), keyboard.store.flush(), keyboard.show()])
      device.onAccess = () => {}
      await keyboard.store.flush()
      expect(countsIn(await device.openKeyboard())).toEqual({ zorbly: expected, quux: 2 })
    }),
    { seed: 4, numRuns: 100 },
  )
})

test('a word learned while a "delete all" is being read is kept', async () => {
  const device = new Device()
  const [app, keyboard] = [await device.openApp(), await device.openKeyboard()]
  keyboard.learn('before')
  app.dispatch(deleteAllWords())
  await settle()
  const showing = keyboard.show()
  keyboard.learn('during')
  await showing
  expect(countsIn(await device.openKeyboard())).toEqual({ during: 2 })
})

test('a single use counts across a restart, unreadably, until all words are deleted', async () => {
  const device = new Device()
  const first = await device.openKeyboard()
  first.type('zorbly')
  first.type('quux')
  await first.store.flush()
  expect(device.pathsHolding('zorbly')).toEqual([])
  const second = await device.openKeyboard()
  second.type('zorbly')
  expect(second.memory.has('zorbly')).toBe(true)
  await second.store.flush()

  const app = await device.openApp()
  app.dispatch(deleteAllWords())
  await settle()
  const third = await device.openKeyboard()
  third.type('quux')
  expect(countsIn(third)).toEqual({})
})

test('a word forgotten before the files are read stays forgotten', async () => {
  const device = new Device()
  const first = await device.openKeyboard()
  first.learn('zorbly')
  first.learn('quux')
  await first.store.flush()
  const second = device.startKeyboard()
  second.store.forgetWord('zorbly')
  await second.show()
  expect([countsIn(second), device.pathsHolding('zorbly')]).toEqual([{ quux: 2 }, []])
})

test('recent emoji last, latest first, and are not shared', async () => {
  const device = new Device()
  const { store } = await device.openKeyboard()
  for (const emoji of ['🌙', '🕌', '🌙']) store.noteEmoji(emoji)
  await store.flush()
  expect((await device.openKeyboard()).store.getState().recentEmoji).toEqual(['🌙', '🕌'])
  expect(device.pathsHolding('🌙')).toEqual(['local/keyboard-personal.json'])
})
