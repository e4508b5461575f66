import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Provider } from 'react-redux'

import { showToast } from '@/components/Toasts'
import '@/i18n'
import { phone } from '@/services/phone'
import { refreshFromKeyboard, store } from '@/store'

import { SetupSteps } from './SetupSteps'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@/components/Toasts', () => ({ showToast: jest.fn() }))
jest.mock('@/services/phone', () => ({
  phone: {
    readFile: async () => null,
    writeFile: async () => {},
    readStatus: jest.fn(),
    openKeyboardSettings: jest.fn(),
  },
}))

function renderOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  render(
    <Provider store={store}>
      <SetupSteps />
    </Provider>,
  )
}

test('on iOS, the steps follow the keyboard’s status', async () => {
  renderOn('ios')
  expect(screen.getByText('Not added')).toBeTruthy()
  expect(screen.getByText('Off')).toBeTruthy()
  expect(screen.queryByRole('switch')).toBeNull()

  phone.readStatus.mockResolvedValue({ keyboardAdded: true, fullAccess: true })
  await act(() => store.dispatch(refreshFromKeyboard()))
  expect(screen.getByText('Added')).toBeTruthy()
  expect(screen.getByText('On')).toBeTruthy()
})

test('on Android, there is no Full Access step', () => {
  renderOn('android')
  expect(screen.getByText(/On-screen keyboard/)).toBeTruthy()
  expect(screen.queryByText('Allow Full Access')).toBeNull()
})

test('says so when system settings do not open', async () => {
  phone.openKeyboardSettings.mockRejectedValue(new Error('No activity'))
  renderOn('android')
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open system settings' })))
  expect(showToast).toHaveBeenCalledWith('System settings did not open. Follow the steps by hand.')
})
