import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { MemoryHost } from '../../scripts/support/MemoryHost'
import { KeyboardRuntime } from './KeyboardRuntime'
import { KeyboardView } from './KeyboardView'
import { keyLook } from './keys/appearance'

jest.mock('./keys/appearance', () => {
  const actual = jest.requireActual('./keys/appearance')
  return { ...actual, keyLook: jest.fn(actual.keyLook) }
})
jest.mock('./panels/islamic/IslamicPanel', () => ({
  IslamicPanel() {
    throw new Error('broken panel')
  },
}))
jest.mock('./strips/check/CheckStrip', () => ({
  CheckStrip() {
    throw new Error('broken strip')
  },
}))

/** Where the keys begin on the page, under the bar and the phrases. */
const KEYS_TOP = 74

/** The keyboard as an iPhone without Full Access hosts it. */
async function show() {
  const host = new MemoryHost('ios')
  host.environment.fullAccess = false
  for (const method of ['setHeight', 'nextKeyboard', 'vibrate']) jest.spyOn(host, method)
  const runtime = new KeyboardRuntime(host)
  runtime.start()
  render(<KeyboardView runtime={runtime} />)
  await act(async () =>
    fireEvent(screen.getByTestId('keyboard'), 'layout', { nativeEvent: { layout: { width: 390 } } }),
  )
  const change = (changed) => act(async () => host.changeEnvironment(changed))
  return { field: host.field, host, change }
}

/** Sends a native touch event for a finger on a key, while `others` more fingers are down. */
function touch(name, id, identifier = 0, others = 0) {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(`key-${id}`).props.style)
  const [x, y] = [left + width / 2, top + height / 2]
  const finger = { identifier, locationX: x, locationY: y, pageX: x, pageY: y + KEYS_TOP, timestamp: Date.now() }
  const nativeEvent = { ...finger, changedTouches: [finger], touches: Array(others + 1).fill(finger) }
  act(() => screen.getByTestId('key-surface').props[name]({ nativeEvent }))
}

function tap(...ids) {
  for (const id of ids) {
    touch('onTouchStart', id)
    touch('onTouchEnd', id)
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.restoreAllMocks())

it('types overlapping fingers in the order that they landed, and redraws no key for them', async () => {
  const { field } = await show()
  keyLook.mockClear()
  touch('onTouchStart', 'h', 0)
  touch('onTouchStart', 'i', 1, 1)
  touch('onTouchEnd', 'i', 1, 1)
  touch('onTouchEnd', 'h', 0)
  expect(field.text).toBe('hi')
  expect(keyLook).not.toHaveBeenCalled()
})

it('lets a screen reader press a key and choose an alternative', async () => {
  const { field } = await show()
  for (const actionName of ['activate', ';']) {
    fireEvent(screen.getByRole('button', { name: 'Comma' }), 'accessibilityAction', { nativeEvent: { actionName } })
  }
  expect(field.text).toBe(',;')
})

it('shows a bracket and its alternatives as Arabic text will, and types the opening one', async () => {
  const { field } = await show()
  tap('language', 'symbols', '(')
  touch('onTouchStart', '(')
  act(() => jest.advanceTimersByTime(500))
  expect(screen.getByTestId('key-(')).toHaveTextContent(')')
  expect(screen.getByTestId('key-alternatives', { includeHiddenElements: true })).toHaveTextContent('\uFD3F]}>')
  expect(field.text).toBe('(')
})

it('tells the host its height, and again when the phone turns', async () => {
  const { host, change } = await show()
  await change({ screenHeight: 390 })
  expect(host.setHeight.mock.calls.slice(-2)).toEqual([[314], [214]])
})

it('leads to the next keyboard by holding the language key, and by a key of its own where the host asks', async () => {
  const { host, change } = await show()
  expect(screen.queryByTestId('key-nextKeyboard')).toBeNull()
  touch('onTouchStart', 'language')
  act(() => jest.advanceTimersByTime(700))
  touch('onTouchEnd', 'language')
  await change({ needsNextKeyboardKey: true })
  tap('nextKeyboard')
  expect(host.nextKeyboard).toHaveBeenCalledTimes(2)
  expect(screen.getByTestId('key-language')).toHaveTextContent('ع')
})

it('has stickers and vibration on iOS only with Full Access', async () => {
  const { host, change } = await show()
  tap('a')
  expect([screen.queryByTestId('key-pictures'), host.vibrate.mock.calls]).toEqual([null, []])
  await change({ fullAccess: true })
  tap('a')
  expect(screen.getByTestId('key-pictures')).toBeTruthy()
  expect(host.vibrate).toHaveBeenCalledTimes(1)
})

it('closes its panel on hiding', async () => {
  const { change } = await show()
  tap('settings')
  expect(screen.getByTestId('settings-panel')).toBeTruthy()
  await change({ visible: false })
  expect(screen.queryByTestId('settings-panel')).toBeNull()
})

it('stops a held backspace on hiding, when no lift may ever be reported', async () => {
  const { host, change } = await show()
  tap(...'salam')
  touch('onTouchStart', 'backspace')
  await change({ visible: false })
  const send = jest.spyOn(host, 'send')
  await act(async () => jest.advanceTimersByTime(2000))
  expect(send).not.toHaveBeenCalled()
})

it('keeps typing after a panel and a strip have failed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const { field } = await show()
  tap('islamic')
  expect(screen.getByText('This could not be opened. Try again.')).toBeTruthy()
  fireEvent.press(screen.getByTestId('panel-back'))
  fireEvent.press(screen.getByTestId('check-button'))
  tap(...'ok')
  expect(field.text).toBe('ok')
  expect(screen.getByTestId('suggestion-bar')).toBeTruthy()
})
