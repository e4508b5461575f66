import { Platform } from 'react-native'

/** The corner radius of everything inside the keyboard. */
export const CORNER = 6

/** The least width or height of something that a thumb must hit. */
export const TOUCH_SIZE = 44

export const PANEL_HEADER_HEIGHT = 48

/**
 * For a view whose contents change with each key and whose size does not. A browser then lays out and paints it
 * alone, and leaves the page around it.
 */
export const SELF_CONTAINED: object = Platform.OS === 'web' ? { contain: 'size layout', willChange: 'opacity' } : {}

/** How a control looks while a finger is on it. */
export const PRESSED = { opacity: 0.55 }
