import { createContext, useContext, useSyncExternalStore } from 'react'

import type { Observable } from '@/engine/Observable'

import type { KeyboardRuntime } from './KeyboardRuntime'

export const KeyboardContext = createContext<KeyboardRuntime | null>(null)

export function useKeyboard(): KeyboardRuntime {
  const runtime = useContext(KeyboardContext)
  if (!runtime) throw new Error('Keyboard parts must be drawn inside KeyboardView.')
  return runtime
}

/** Redraws only when the selected value changes, so `select` must not build a new object. */
export function useObserved<State, Value>(observable: Observable<State>, select: (state: State) => Value): Value {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getState()))
}
