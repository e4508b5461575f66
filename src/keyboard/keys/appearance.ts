import type { ShiftState } from '@/engine/editing/state'
import { mirrored, standalone } from '@/engine/layout/characters'
import type { KeyLayout } from '@/engine/layout/geometry'
import type { CommandKey, Key, LayoutChoice } from '@/engine/layout/keys'
import type { Palette } from '@/theme/palette'

import type { KeyboardIconName } from '../parts'
import type { KeyboardText } from '../parts/useKeyboardText'

/** How a key is drawn and announced. It shows `icon` if it has one, and otherwise `caption`. */
export interface KeyLook {
  spoken: string
  caption?: string
  icon?: KeyboardIconName
  size: number
  isBold?: boolean
  /** Points by which a caption is lifted to look centred. */
  rise?: number
  ink: keyof Palette
  /** Null for a key that is only its icon. */
  fill: keyof Palette | null
}

const SHIFT_ICONS = { off: 'shift-off', once: 'shift-on', locked: 'shift-locked' } as const
const ICON_SIZE = 22

function inCase(text: string, shift: ShiftState): string {
  const capital = text.toUpperCase()
  return shift !== 'off' && capital.length === 1 ? capital : text
}

/** A character as its key, preview or menu shows it. */
export function shownAs(text: string, shift: ShiftState, choice: LayoutChoice): string {
  return standalone(mirrored(inCase(text, shift), choice))
}

export function characterSize({ choice, keyWidth, rowHeight }: KeyLayout): number {
  const hasArabicLetters = choice.lang === 'ar' && choice.page === 'letters' && choice.fieldKind !== 'number'
  return Math.round(Math.min(keyWidth * (hasArabicLetters ? 0.55 : 0.62), rowHeight * 0.52, rowHeight > 60 ? 25 : 22))
}

/** For a key that is captioned with a word. */
function wordSize({ size }: KeyLayout): number {
  return size.width < 360 ? 13 : 15
}

function returnLook(layout: KeyLayout, text: KeyboardText): KeyLook {
  const { action } = layout.choice
  const look = { spoken: text.actions[action], ink: 'onAccent', fill: 'accent' } as const
  return action === 'newline'
    ? { ...look, icon: 'corner-down-left', size: ICON_SIZE }
    : { ...look, caption: look.spoken, size: wordSize(layout), isBold: true }
}

function commandLook(id: CommandKey['id'], layout: KeyLayout, shift: ShiftState, text: KeyboardText): KeyLook {
  const { choice } = layout
  const plain = { size: ICON_SIZE, ink: 'text', fill: 'functionKey' } as const
  switch (id) {
    case 'shift': {
      const spoken = { off: text.keys.shift, once: text.keys.shiftOn, locked: text.keys.capsLock }[shift]
      return { ...plain, spoken, icon: SHIFT_ICONS[shift], fill: shift === 'off' ? 'functionKey' : 'letterKey' }
    }
    case 'space': {
      const caption = choice.fieldKind === 'number' ? text.keys.space : text.language
      return { spoken: text.keys.space, caption, size: 14, ink: 'secondaryText', fill: 'letterKey' }
    }
    case 'enter':
      return returnLook(layout, text)
    case 'language':
      return choice.hasNextKeyboardKey
        ? { ...plain, spoken: text.keys.language, caption: choice.lang === 'en' ? 'ع' : 'EN', size: 17, isBold: true }
        : { ...plain, spoken: text.keys.language, icon: 'globe', size: 21 }
    case 'nextKeyboard':
      return { ...plain, spoken: text.keys.nextKeyboard, icon: 'globe', size: 21 }
    case 'backspace':
      return { ...plain, spoken: text.keys.backspace, icon: 'delete' }
    case 'pictures':
      return { ...plain, spoken: text.keys.pictures, icon: 'sticker', size: 21 }
    case 'settings':
      return {
        ...plain,
        spoken: text.keys.settings,
        icon: 'settings',
        size: 21,
        fill: layout.size.slimRowHeight > 0 ? null : 'functionKey',
      }
    case 'islamic':
      return { spoken: text.keys.islamic, icon: 'mosque', size: 25, ink: 'onTint', fill: 'chip' }
  }
}

export function keyLook(key: Key, layout: KeyLayout, shift: ShiftState, text: KeyboardText): KeyLook {
  if (key.kind === 'command') return commandLook(key.id, layout, shift, text)
  if (key.kind === 'page') {
    return {
      spoken: text.keys[key.id],
      caption: key.label,
      size: wordSize(layout),
      isBold: true,
      ink: 'text',
      fill: 'functionKey',
    }
  }
  // Screen readers pass over a lone comma or period.
  const names: Record<string, string> = { ',': text.keys.comma, '،': text.keys.comma, '.': text.keys.period }
  const name = names[key.text]
  return {
    spoken: name ?? inCase(key.text, shift),
    caption: shownAs(key.text, shift, layout.choice),
    size: characterSize(layout),
    isBold: name !== undefined,
    rise: key.text === ',' || key.text === '.' ? 5 : 1,
    ink: 'text',
    fill: 'letterKey',
  }
}
