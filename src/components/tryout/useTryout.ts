import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue, useEffect, useState, useSyncExternalStore } from 'react'
import { AppState, useColorScheme, useWindowDimensions } from 'react-native'

import { KeyboardRuntime } from '@/keyboard/KeyboardRuntime'
import { selectKeyboardStatus, useAppSelector } from '@/store'

import { TryoutField } from './TryoutField'
import { type LeaveReason, TryoutHost } from './TryoutHost'

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** A running keyboard joined to a test field. Only the first `onLeave` is used. */
export function useTryout(isOpen: boolean, onLeave: (reason: LeaveReason) => void) {
  const isInBackground = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'background')
  // Putting the keyboard to rest can wait until the next tab has been drawn.
  const isFocused = useDeferredValue(useIsFocused())
  const visible = isFocused && isOpen && !isInBackground
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const screenHeight = useWindowDimensions().height

  const [{ field, host, runtime }] = useState(() => {
    const field = new TryoutField()
    const host = new TryoutHost(field, { visible, fullAccess, scheme, screenHeight }, onLeave)
    return { field, host, runtime: new KeyboardRuntime(host) }
  })
  useEffect(
    () => host.update({ visible, fullAccess, scheme, screenHeight }),
    [host, visible, fullAccess, scheme, screenHeight],
  )
  useEffect(() => runtime.start(), [runtime])

  return { field, runtime }
}
