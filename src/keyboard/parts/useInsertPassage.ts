import { useKeyboard } from '../context'

/** Puts text into the chat exactly as it is given. */
export function useInsertPassage(): (passage: string) => void {
  const runtime = useKeyboard()
  return (passage) => {
    runtime.vibrate()
    runtime.session.insertPassage(passage)
  }
}
