import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

const today = () => startOfDay(Date.now()).getTime()

function watchForNewDay(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>
  const waitForMidnight = () => {
    clearTimeout(timer)
    timer = setTimeout(waitForMidnight, addDays(today(), 1).getTime() - Date.now())
    onChange()
  }
  waitForMidnight()
  // Timers stand still while the app is in the background.
  const appState = AppState.addEventListener('change', waitForMidnight)
  return () => {
    clearTimeout(timer)
    appState.remove()
  }
}

/** The start of the local day, which changes at midnight. */
export function useToday(): number {
  return useSyncExternalStore(watchForNewDay, today)
}
