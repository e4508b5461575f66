import * as fc from 'fast-check'

import { Device, settle } from '../../scripts/storage/Device'
import { resetAll } from './resetAll'
import { selectRemainingAiChecks } from './slices/aiQuota'
import { selectSettings, updateSettings } from './slices/settings'
import { addShortcut } from './slices/shortcuts'
import { deleteAllWords, deleteWord, selectWords } from './slices/words'
import { refreshFromKeyboard } from './sync'

const OPTIONS = { seed: 4, numRuns: 120 }
const WRITERS = ['app', 'keyboard', 'preview']
const writer = fc.constantFrom(...WRITERS)
const keyboardWriter = fc.constantFrom('keyboard', 'preview')
const clockStep = fc.constantFrom(0, 1000, -86_400_000)

/** The three processes of one phone, each of which can sync or restart at any time. */
async function openAll(device = new Device()) {
  const all = {
    device,
    async restart(name) {
      await (name === 'app' ? settle() : all[name]?.store.flush())
      all[name] = await (name === 'app' ? device.openApp() : device.openKeyboard(name))
    },
    sync: (name) => (name === 'app' ? all.app.dispatch(refreshFromKeyboard()) : all[name].show()),
    async syncAll(order = WRITERS) {
      for (const name of [...order, ...order]) await all.sync(name)
    },
    wordsInApp: () => selectWords(all.app.getState()).map(({ word }) => word),
  }
  for (const name of WRITERS) await all.restart(name)
  return all
}

const background = fc.array(fc.tuple(fc.constantFrom('sync', 'restart'), writer), { maxLength: 4 })
async function run(all, steps) {
  for (const [step, name] of steps) await all[step](name)
}

test('edits in the app and under the gear all survive, in any order of syncing', async () => {
  const names = ['autocorrect', 'capitaliseIslamic', 'swipe', 'haptics', 'phraseRowEnabled', 'arabicDigits']
  const edits = fc.array(fc.tuple(writer, clockStep, background), { minLength: names.length, maxLength: names.length })
  const order = fc.shuffledSubarray(WRITERS, { minLength: 3 })
  await fc.assert(
    fc.asyncProperty(edits, order, async (plan, lastOrder) => {
      const all = await openAll()
      for (const [index, [name, step, steps]] of plan.entries()) {
        all.device.time += step
        if (name === 'app') all.app.dispatch(updateSettings({ [names[index]]: false }))
        else all[name].store.updateSettings({ [names[index]]: false })
        await run(all, steps)
      }
      await all.syncAll(lastOrder)
      const settings = selectSettings(all.app.getState())
      expect(names.filter((name) => settings[name])).toEqual([])
      expect([all.keyboard.store.getState().settings, all.preview.store.getState().settings]).toEqual([
        settings,
        settings,
      ])
      const writerOf = new Map(all.device.writes.map(({ path, by }) => [path, by]))
      expect(all.device.writes.filter(({ path, by }) => writerOf.get(path) !== by)).toEqual([])
    }),
    OPTIONS,
  )
})

test('a deleted word never comes back, leaves every file, and stays once it is learned again', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.record({ typist: keyboardWriter, deleter: writer, isAll: fc.boolean(), step: clockStep, steps: background }),
      async ({ typist, deleter, isAll, step, steps }) => {
        const all = await openAll()
        all[typist].learn('Zorbly', 'hello ')
        all[typist].learn('quux', 'Zorbly ')
        await all.syncAll()
        expect(all.wordsInApp().sort()).toEqual(['Zorbly', 'quux'])
        const oldCopies = [...all.device.disk].filter(([path]) => !path.includes(`/${deleter}`))

        all.device.time += step
        if (deleter === 'app') all.app.dispatch(isAll ? deleteAllWords() : deleteWord('Zorbly'))
        else if (isAll) all[deleter].store.forgetAllWords()
        else all[deleter].store.forgetWord('zorbly')
        await run(all, steps)
        await all.syncAll()
        expect(all.device.pathsHolding('zorbly')).toEqual([])

        for (const [path, text] of oldCopies) all.device.disk.set(path, text)
        const reopened = await openAll(all.device)
        await reopened.syncAll()
        expect(reopened.wordsInApp()).toEqual(isAll ? [] : ['quux'])
        expect([reopened.keyboard.memory.has('zorbly'), reopened.preview.memory.has('zorbly')]).toEqual([false, false])
        expect(all.device.pathsHolding('zorbly')).toEqual([])

        all.device.time += step
        reopened[typist].type('Zorbly', 'hello ')
        expect(reopened[typist].memory.has('zorbly')).toBe(false)
        reopened[typist].type('Zorbly', 'hello ')
        await run(reopened, steps)
        await reopened.syncAll()
        expect(selectWords(reopened.app.getState())).toContainEqual(
          expect.objectContaining({ word: 'Zorbly', count: 2 }),
        )
      },
    ),
    OPTIONS,
  )
})

test('a keyboard that goes on using a word before it hears of the deletion still drops it', async () => {
  const all = await openAll()
  all.keyboard.learn('zorbly')
  await all.syncAll()
  all.app.dispatch(deleteWord('zorbly'))
  all.device.time += 5000
  all.keyboard.learn('zorbly')
  await all.keyboard.store.flush()
  await all.syncAll()
  expect([all.wordsInApp(), all.keyboard.memory.has('zorbly')]).toEqual([[], false])
})

test.each([
  ['Zor’bly', "zor'bly"],
  ['شلَونكم', 'شلونكم'],
])('deleting %s takes its pairs, which hold it as %s', async (word, inPairs) => {
  const all = await openAll()
  all.keyboard.learn(word, 'hello ')
  await all.syncAll()
  expect(all.device.pathsHolding(inPairs)).not.toEqual([])
  all.app.dispatch(deleteWord(word))
  await all.syncAll()
  expect([...all.device.pathsHolding(word), ...all.device.pathsHolding(inPairs)]).toEqual([])
})

describe('without Full Access', () => {
  test('the keyboard keeps its own settings and words and the last synced shortcuts, and loses none later', async () => {
    await fc.assert(
      fc.asyncProperty(fc.boolean(), background, background, async (canRead, during, after) => {
        const all = await openAll()
        all.app.dispatch(addShortcut({ trigger: ';before', expansion: 'x' }))
        await all.syncAll()
        Object.assign(all.device, { fullAccess: false, canReadWithoutAccess: canRead })
        await all.syncAll()

        all.app.dispatch(addShortcut({ trigger: ';during', expansion: 'y' }))
        all.app.dispatch(updateSettings({ haptics: false }))
        all.keyboard.store.updateSettings({ swipe: false })
        all.keyboard.learn('zorbly')
        await run(all, [...during, ['sync', 'app'], ['restart', 'keyboard'], ['sync', 'app']])
        const state = all.keyboard.store.getState()
        const triggers = state.shortcuts.map(({ trigger }) => trigger)
        expect([triggers.includes(';before'), triggers.includes(';during')]).toEqual([true, canRead])
        expect(state).toMatchObject({ settings: { swipe: false, haptics: true }, saveFailed: false })
        expect([all.keyboard.memory.has('zorbly'), all.wordsInApp()]).toEqual([true, []])
        expect(selectSettings(all.app.getState()).swipe).toBe(true)

        all.device.fullAccess = true
        await run(all, after)
        await all.syncAll()
        expect(all.wordsInApp()).toEqual(['zorbly'])
        expect(selectSettings(all.app.getState())).toMatchObject({ swipe: false, haptics: false })
        expect(all.keyboard.store.getState().settings).toEqual(selectSettings(all.app.getState()))
        expect(all.keyboard.store.getState().shortcuts.map(({ trigger }) => trigger)).toContain(';during')
      }),
      OPTIONS,
    )
  })

  test('an early reset or "forget all" elsewhere does not wipe what the keyboard learns afterwards', async () => {
    const all = await openAll(Object.assign(new Device(), { fullAccess: false }))
    all.preview.learn('tried')
    await all.preview.store.flush()
    all.preview.store.forgetAllWords()
    await all.app.dispatch(resetAll())
    await settle()
    expect(all.device.pathsHolding('tried')).toEqual([])
    all.keyboard.learn('zorbly')
    all.device.fullAccess = true
    await all.syncAll(['preview', 'app', 'keyboard'])
    expect(all.wordsInApp()).toEqual(['zorbly'])
  })

  test('words that were shared before are hidden, and "forget all" reaches them once access returns', async () => {
    const all = await openAll()
    all.keyboard.learn('zorbly')
    await all.syncAll()
    all.device.fullAccess = false
    await all.syncAll()
    expect(all.wordsInApp()).toEqual([])
    all.keyboard.store.forgetAllWords()
    await all.restart('keyboard')
    expect(all.keyboard.memory.has('zorbly')).toBe(false)
    all.device.fullAccess = true
    await all.syncAll()
    expect([all.wordsInApp(), all.device.pathsHolding('zorbly')]).toEqual([[], []])
  })
})

test('every AI check is counted, whatever is merged or restarted', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(keyboardWriter, background), { maxLength: 8 }), async (checks) => {
      const all = await openAll()
      for (const [name, steps] of checks) {
        const { date, used } = all[name].store.getState().aiQuota
        all[name].store.setAiQuota({ date, used: used + 1 })
        await run(all, steps)
      }
      await all.syncAll()
      expect(selectRemainingAiChecks(all.app.getState(), all.device.time)).toBe(20 - checks.length)
      expect(all.keyboard.store.getState().aiQuota.used).toBe(checks.length)
    }),
    OPTIONS,
  )
})
