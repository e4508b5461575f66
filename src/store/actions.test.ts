import { PHRASES } from '@/content/phrases'
import { DEFAULT_SETTINGS } from '@/sharing/records'
import { BUILT_IN_SHORTCUTS } from '@/sharing/views'

import { Device, settle } from '../../scripts/storage/Device'
import { resetAll } from './resetAll'
import { selectRemainingAiChecks } from './slices/aiQuota'
import { movePhrase, selectPhrases, setPhraseVisible } from './slices/phrases'
import { selectInterfaceLanguage, selectSettings, setInterfaceLanguage, updateSettings } from './slices/settings'
import {
  addShortcut,
  deleteShortcut,
  putShortcut,
  restoreDefaultShortcuts,
  selectShortcuts,
  shortcutsSlice,
} from './slices/shortcuts'
import { addSticker, deleteSticker, selectStickers } from './slices/stickers'
import { selectWords } from './slices/words'
import { refreshFromKeyboard, saveChanges } from './sync'

const STICKER = {
  id: 'one',
  kind: 'drawn',
  text: null,
  strokes: [[{ x: 1, y: 2 }]],
  animation: 'pulse',
  color: '#000000',
  filePath: 'one.gif',
  thumbnailPath: 'one-small.gif',
}

let device, app
const read = (selector) => selector(app.getState())
const find = (trigger) => read(selectShortcuts).find((shortcut) => shortcut.trigger === trigger)
async function restart() {
  await settle()
  app = await device.openApp()
}

beforeEach(async () => {
  device = new Device()
  app = await device.openApp()
})

test('a first start writes nothing', () => {
  expect(read(selectShortcuts)).toEqual(BUILT_IN_SHORTCUTS)
  expect(device.writes).toEqual([])
})

describe('shortcuts', () => {
  test('are added, edited and deleted, across a restart', async () => {
    app.dispatch(addShortcut({ trigger: ';jk', expansion: ' two\nlines 🌙 ' }))
    app.dispatch(putShortcut({ ...find(';ia'), trigger: ';IA', expansion: 'God willing' }))
    app.dispatch(deleteShortcut(find(';sa').id))
    await restart()
    expect(read(selectShortcuts).slice(0, 3)).toMatchObject([
      { trigger: ';jk', expansion: ' two\nlines 🌙 ', isDefault: false },
      { trigger: ';IA', expansion: 'God willing', isDefault: true },
      { trigger: ';ws' },
    ])
  })

  test('cannot share a trigger', () => {
    const deleted = find(';sa')
    expect(app.dispatch(addShortcut({ trigger: '؛IA', expansion: 'x' }))).toBe(false)
    expect(app.dispatch(putShortcut({ ...deleted, trigger: ';ia' }))).toBe(false)
    app.dispatch(deleteShortcut(deleted.id))
    expect(app.dispatch(addShortcut({ trigger: ';sa', expansion: 'mine' }))).toBe(true)
    expect(app.dispatch(putShortcut(deleted))).toBe(false)
  })

  test('return to their place on undo, in the keyboard too', async () => {
    for (const trigger of [';a1', ';a2', ';a3']) {
      device.time += 1
      app.dispatch(addShortcut({ trigger, expansion: 'x' }))
    }
    const [before, deleted] = [read(selectShortcuts), find(';a2')]
    app.dispatch(deleteShortcut(deleted.id))
    await settle()
    const keyboard = await device.openKeyboard()
    app.dispatch(putShortcut(deleted))
    await settle()
    await keyboard.show()
    expect(read(selectShortcuts)).toEqual(before)
    expect(keyboard.store.getState().shortcuts).toEqual(before)
  })

  test("are restored without touching the user's own, even on a clash", () => {
    app.dispatch(putShortcut({ ...find(';ws'), trigger: ';zz', expansion: 'edited' }))
    app.dispatch(deleteShortcut(find(';sa').id))
    app.dispatch(deleteShortcut(find(';ia').id))
    app.dispatch(addShortcut({ trigger: ';IA', expansion: 'mine' }))
    app.dispatch(restoreDefaultShortcuts())
    expect(read(selectShortcuts)).toEqual([
      expect.objectContaining({ trigger: ';IA', expansion: 'mine' }),
      ...BUILT_IN_SHORTCUTS.filter(({ trigger }) => trigger !== ';ia'),
    ])
  })

  test('survive at 2,000 of the greatest length', async () => {
    const expansion = '🌙'.repeat(500)
    const stored = Array.from({ length: 1999 }, (_, index) => [
      `id${index}`,
      { at: 1, value: { trigger: `;n${index}`, expansion, isDefault: false, createdAt: index } },
    ])
    app.dispatch(shortcutsSlice.edited(Object.fromEntries(stored)))
    app.dispatch(addShortcut({ trigger: ';last', expansion }))
    await settle()
    device.disk.delete('shared/app.json')
    await restart()
    expect(read(selectShortcuts).filter((shortcut) => shortcut.expansion === expansion)).toHaveLength(2000)
  })
})

test('a new shortcut or sticker heads its list, even after the clock is set back', () => {
  for (const name of ['a', 'b', 'c']) {
    device.time -= 86_400_000
    app.dispatch(addShortcut({ trigger: `;${name}`, expansion: name }))
    app.dispatch(addSticker({ ...STICKER, id: name }))
  }
  expect(
    read(selectShortcuts)
      .slice(0, 3)
      .map(({ expansion }) => expansion),
  ).toEqual(['c', 'b', 'a'])
  expect(read(selectStickers).map(({ id }) => id)).toEqual(['c', 'b', 'a'])
})

test('phrases are moved and hidden, and the keyboard follows', async () => {
  app.dispatch(setPhraseVisible({ id: 'salam', visible: false }))
  app.dispatch(movePhrase({ id: 'eid', toIndex: 0 }))
  app.dispatch(movePhrase({ id: 'salam', toIndex: 2 }))
  await restart()
  expect(read(selectPhrases).slice(0, 3)).toMatchObject([
    { id: 'eid', order: 0 },
    { id: 'inshaallah', order: 1 },
    { id: 'salam', order: 2, visible: false },
  ])
  expect((await device.openKeyboard()).store.getState().phrases).toEqual(read(selectPhrases))
})

describe('a sticker', () => {
  test('keeps its drawing in the app and reaches the keyboard without it', async () => {
    app.dispatch(addSticker(STICKER))
    await restart()
    expect(read(selectStickers)).toEqual([{ ...STICKER, createdAt: device.time }])
    expect((await device.openKeyboard()).store.getState().stickers).toMatchObject([{ ...STICKER, strokes: null }])
  })

  test('keeps its pictures until its deletion is saved', async () => {
    app.dispatch(addSticker(STICKER))
    await settle()
    device.onAccess = () => Promise.reject(new Error('Disk full'))
    app.dispatch(deleteSticker('one'))
    await settle()
    expect(device.removedPictures).toEqual([])

    device.onAccess = () => {}
    await app.dispatch(saveChanges())
    expect(device.removedPictures).toEqual(['one.gif'])
  })
})

test('reset all tells whether it was saved', async () => {
  app.dispatch(updateSettings({ swipe: false }))
  await settle()
  device.onAccess = () => Promise.reject(new Error('Disk full'))
  expect(await app.dispatch(resetAll())).toBe(false)
  device.onAccess = () => {}
  expect(await app.dispatch(resetAll())).toBe(true)
})

test('reset all restores everything but the AI checks used', async () => {
  const keyboard = await device.openKeyboard()
  keyboard.learn('zorbly')
  keyboard.store.updateSettings({ swipe: false })
  keyboard.store.setAiQuota({ date: '2027-01-06', used: 7 })
  await settle()
  await app.dispatch(refreshFromKeyboard())
  app.dispatch(updateSettings({ aiCheckEnabled: true }))
  app.dispatch(setInterfaceLanguage('ar'))
  app.dispatch(deleteShortcut(find(';ia').id))
  app.dispatch(addShortcut({ trigger: ';ia', expansion: 'mine' }))
  app.dispatch(movePhrase({ id: 'eid', toIndex: 0 }))
  app.dispatch(addSticker(STICKER))
  await restart()
  expect(read(selectInterfaceLanguage)).toBe('ar')
  expect(read(selectWords)).toHaveLength(1)

  await app.dispatch(resetAll())
  await restart()
  await keyboard.show()
  const defaults = { ...DEFAULT_SETTINGS, updatedAt: expect.any(Number) }
  expect([read(selectSettings), keyboard.store.getState().settings]).toEqual([defaults, defaults])
  expect(read(selectInterfaceLanguage)).toBe('system')
  expect(read(selectShortcuts)).toEqual(BUILT_IN_SHORTCUTS)
  expect(read(selectPhrases)).toMatchObject(PHRASES)
  expect([read(selectStickers), read(selectWords), device.removedPictures]).toEqual([[], [], ['one.gif']])
  expect(keyboard.memory.has('zorbly')).toBe(false)
  expect(selectRemainingAiChecks(app.getState(), device.time)).toBe(13)
  expect(keyboard.store.getState().aiQuota.used).toBe(7)
})
