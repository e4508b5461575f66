import type { TouchEvent } from 'react'
import { Platform } from 'react-native'

function clickAmongFingers({ touches, cancelable, currentTarget }: TouchEvent<HTMLElement>): void {
  // The lift that ends a scroll cannot be cancelled.
  if (touches.length > 0 && cancelable) currentTarget.click()
}

/** Props for a button that is tapped in mid-flow. A browser drops its click if the next finger has already landed. */
export const OVERLAPPED_TAPS: object = Platform.OS === 'web' ? { onTouchEnd: clickAmongFingers } : {}
