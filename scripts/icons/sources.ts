/** Lucide icons that the keyboard shows. The app can show them too. */
export const KEYBOARD_ICONS = [
  'arrow-left',
  'arrow-right',
  'check',
  'chevron-down',
  'circle-alert',
  'clipboard',
  'clock',
  'corner-down-left',
  'delete',
  'globe',
  'keyboard',
  'lock',
  'minus',
  'plus',
  'search',
  'settings',
  'sparkles',
  'spell-check',
  'sticker',
  'x',
]

/** Lucide icons that only the app shows. */
export const APP_ICONS = [
  'arrow-up-right',
  'at-sign',
  'book-a',
  'chevron-right',
  'chevron-up',
  'copy',
  'eraser',
  'eye-off',
  'hand-heart',
  'hash',
  'house',
  'image',
  'keyboard-off',
  'link',
  'message-square',
  'pencil',
  'rotate-ccw',
  'shield-check',
  'trash-2',
  'undo-2',
  'zap',
]

/** Our own icons, on Lucide's 24-unit grid. Both the app and the keyboard show them. */
export const OWN_ICONS: Record<string, string> = {
  mosque:
    '<g stroke-width="1.45"><path d="M1 21.5h22M12 2.5v2M12 4.5c-1.6 2-5.2 3-5.2 6.2 0 .9.2 1.6.7 2.3h9c.5-.7.7-1.4.7-2.3 0-3.2-3.6-4.2-5.2-6.2Z"/>' +
    '<path d="M6 21.5V13h12v8.5M10 21.5v-3c0-1.1.9-1.9 2-2.5 1.1.6 2 1.4 2 2.5v3M2.5 21.5V9M21.5 21.5V9M1.4 9l1.1-3 1.1 3ZM20.4 9l1.1-3 1.1 3Z"/></g>',
  'shift-on': '<path fill="currentColor" d="M12 3.5 20 12h-4.5v8h-7v-8H4Z"/>',
  'shift-off': '<path d="M12 3.5 20 12h-4.5v8h-7v-8H4Z"/>',
  'shift-locked': '<path fill="currentColor" d="M12 3 20 11.5h-4.5v5h-7v-5H4Z"/><path d="M8.5 20.5h7"/>',
}
