import { NavigationContainer } from '@react-navigation/native'
import { renderHook } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { useAndroidBack } from './useAndroidBack'

test('takes the back button only while it has a handler', () => {
  const listeners = new Set()
  const pressBack = () => [...listeners].some((listener) => listener())
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })

  const onBack = jest.fn()
  const { rerender } = renderHook(useAndroidBack, { initialProps: onBack, wrapper: NavigationContainer })
  expect(pressBack()).toBe(true)
  rerender(null)
  expect(pressBack()).toBe(false)
  expect(onBack).toHaveBeenCalledTimes(1)
})
