import { useState } from 'react'

import { useKeyboard, useObserved } from '../../context'
import type { KeyboardRuntime } from '../../KeyboardRuntime'

/** The last copy that each keyboard has put away. It outlives the keys, which a panel replaces. */
const dismissedStamps = new WeakMap<KeyboardRuntime, number>()

/** Offers the reply card once for each copy, knowing only that the clipboard has changed. */
export function useReplyOffer(): { isOffered: boolean; dismiss(): void } {
  const runtime = useKeyboard()
  const stamp = useObserved(runtime, ({ fullAccess, clipboardStamp }) => (fullAccess ? clipboardStamp : 0))
  const [dismissed, setDismissed] = useState(() => dismissedStamps.get(runtime))
  return {
    isOffered: stamp !== 0 && stamp !== dismissed,
    dismiss() {
      dismissedStamps.set(runtime, stamp)
      setDismissed(stamp)
    },
  }
}
