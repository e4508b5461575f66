import * as fc from 'fast-check'

import { Device, settle } from '../../scripts/storage/Device'
import { selectSettings, updateSettings } from './slices/settings'
import { addShortcut, selectShortcuts } from './slices/shortcuts'
import { selectLoadFailed, selectSaveFailed } from './slices/storageErrors'
import { selectWords } from './slices/words'
import { refreshFromKeyboard, saveChanges } from './sync'

const NEWER = '{"version":2,"future":"data"}'
const ownTriggers = (shortcuts) => shortcuts.flatMap(({ trigger, isDefault }) => (isDefault ? [] : trigger)).sort()

async function usedDevice() {
  const device = new Device()
  const app = await device.openApp()
  app.dispatch(addShortcut({ trigger: ';old', expansion: 'kept' }))
  app.dispatch(updateSettings({ hijriOffset: 2 }))
  await settle()
  const keyboard = await device.openKeyboard()
  keyboard.learn('older')
  keyboard.store.updateSettings({ swipe: false })
  keyboard.store.noteEmoji('🌙')
  await keyboard.store.flush()
  return device
}

async function carryOn(device) {
  const [app, keyboard] = [await device.openApp(), await device.openKeyboard()]
  app.dispatch(addShortcut({ trigger: ';new', expansion: 'added' }))
  keyboard.learn('newer')
  keyboard.store.updateSettings({ haptics: false })
  await settle()
  return { app, keyboard }
}

async function expectNothingLost(device) {
  await device.openApp()
  const keyboard = await device.openKeyboard()
  const state = (await device.openApp()).getState()
  const settings = { hijriOffset: 2, swipe: false, haptics: false }
  expect(selectSettings(state)).toMatchObject(settings)
  expect(keyboard.store.getState()).toMatchObject({ settings, saveFailed: false })
  expect(ownTriggers(selectShortcuts(state))).toEqual([';new', ';old'])
  expect(ownTriggers(keyboard.store.getState().shortcuts)).toEqual([';new', ';old'])
  expect(selectWords(state)).toHaveLength(2)
  expect(['older', 'newer'].map((word) => keyboard.memory.has(word))).toEqual([true, true])
}

test('any one file cut short or garbled loses no shortcut, setting or word', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(), fc.constantFrom('', '\0\0', '}}'), async (pick, cut, junk) => {
      const device = await usedDevice()
      const [path, text] = [...device.disk][pick % device.disk.size]
      device.disk.set(path, text.slice(0, cut % (text.length - 2)) + junk)
      await carryOn(device)
      await expectNothingLost(device)
    }),
    { seed: 4, numRuns: 100 },
  )
})

test('a file of a newer version is left as it is, and new edits still last', async () => {
  for (const path of (await usedDevice()).disk.keys()) {
    const device = await usedDevice()
    device.disk.set(path, NEWER)
    await carryOn(device)
    await expectNothingLost(device)
    expect(device.disk.get(path)).toBe(NEWER)
  }
})

test('unreadable files are not overwritten, and join the new edits once they can be read', async () => {
  const paths = [...(await usedDevice()).disk.keys()]
  await fc.assert(
    fc.asyncProperty(fc.subarray(paths, { minLength: 1 }), async (locked) => {
      const device = await usedDevice()
      const before = locked.map((path) => device.disk.get(path))
      device.onAccess = (kind, path) => {
        if (kind === 'read' && locked.includes(path)) throw new Error('Locked')
      }
      const { app, keyboard } = await carryOn(device)
      expect(locked.map((path) => device.disk.get(path))).toEqual(before)
      expect(selectSaveFailed(app.getState())).toBe(locked.some((path) => path.endsWith('/app.json')))
      if (locked.includes('local/keyboard.json')) expect(keyboard.store.getState().saveFailed).toBe(true)

      device.onAccess = () => {}
      await app.dispatch(saveChanges())
      await keyboard.store.flush()
      await expectNothingLost(device)
    }),
    { seed: 4, numRuns: 100 },
  )
})

test('a write that fails half-way is shown, and a retry saves everything', async () => {
  const device = await usedDevice()
  device.onAccess = (kind, path, text) => {
    if (kind === 'read') return
    device.disk.set(path, text.slice(0, text.length / 2))
    throw new Error('Disk full')
  }
  const { app, keyboard } = await carryOn(device)
  expect([selectSaveFailed(app.getState()), keyboard.store.getState().saveFailed]).toEqual([true, true])
  await app.dispatch(refreshFromKeyboard())
  expect(ownTriggers(selectShortcuts(app.getState()))).toEqual([';new', ';old'])

  device.onAccess = () => {}
  await app.dispatch(saveChanges())
  await keyboard.store.flush()
  expect([selectSaveFailed(app.getState()), keyboard.store.getState().saveFailed]).toEqual([false, false])
  await expectNothingLost(device)
})

test("with both of the app's copies damaged, it says so and the keyboard keeps its shortcuts", async () => {
  const device = await usedDevice()
  device.disk.set('async/app.json', '{').set('shared/app.json', '{')
  const app = await device.openApp()
  expect(selectLoadFailed(app.getState())).toBe(true)
  expect(device.disk.get('async/app.json')).toBe('{')
  app.dispatch(addShortcut({ trigger: ';new', expansion: 'added' }))
  await settle()
  expect(ownTriggers((await device.openKeyboard()).store.getState().shortcuts)).toEqual([';new', ';old'])
})

test('a file that becomes unreadable after the start is a failed save, not a failed load', async () => {
  const device = await usedDevice()
  const app = await device.openApp()
  device.onAccess = () => Promise.reject(new Error('Locked'))
  app.dispatch(addShortcut({ trigger: ';new', expansion: 'added' }))
  await settle()
  expect([selectSaveFailed(app.getState()), selectLoadFailed(app.getState())]).toEqual([true, false])
})

test('two instances of the app and of one keyboard, as in two browser tabs, lose none of their edits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(fc.nat(1), { maxLength: 6 }), async (fullAccess, turns) => {
      const device = Object.assign(new Device(), { fullAccess })
      const openTab = async () => ({ app: await device.openApp(), keyboard: await device.openKeyboard('preview') })
      const tabs = [await openTab(), await openTab()]
      const names = turns.map((_, turn) => `zorb${'abcdef'[turn]}`)
      for (const [turn, name] of names.entries()) {
        const { app, keyboard } = tabs[turns[turn]]
        app.dispatch(addShortcut({ trigger: `;${name}`, expansion: 'text' }))
        keyboard.learn(name)
        await Promise.all([settle(), keyboard.store.flush()])
      }
      const { app, keyboard } = await openTab()
      expect(ownTriggers(selectShortcuts(app.getState()))).toEqual(names.map((name) => `;${name}`))
      expect(names.filter((name) => !keyboard.memory.has(name))).toEqual([])
    }),
    { seed: 4, numRuns: 50 },
  )
})
