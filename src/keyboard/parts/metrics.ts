/** The corner radius of everything inside the keyboard. */
export const CORNER = 6

/** The least width or height of something that a thumb must hit. */
export const TOUCH_SIZE = 44

export const PANEL_HEADER_HEIGHT = 48

/** How a control looks while a finger is on it. */
export const PRESSED = { opacity: 0.55 }
