// Checks on what a file holds. They are plain functions because a schema library is too slow for 10,000 words without
// a JIT, and too large for the keyboard.
import { LANGS } from '@/engine/language'

import type { Shortcut, Sticker } from './records'
import type { PersonalValues, SettingValues } from './snapshot'

export type Check = (value: unknown) => boolean
type Checks<Shape> = Record<keyof Shape, Check>

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

/** A count or a stamp. The limit leaves room to count past it exactly. */
export function isWhole(value: unknown): value is number {
  return Number.isInteger(value) && (value as number) >= 0 && (value as number) < 2 ** 52
}

export const isText = (value: unknown): value is string => typeof value === 'string' && value !== ''
const isBoolean: Check = (value) => typeof value === 'boolean'
const isFileName: Check = (value) => isText(value) && /^\w[\w.-]*$/.test(value)

function oneOf(...choices: unknown[]): Check {
  return (value) => choices.includes(value)
}

function orNull(check: Check): Check {
  return (value) => value === null || check(value)
}

function listOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check)
}

function shape(checks: Record<string, Check>): Check {
  const names = Object.keys(checks)
  return (value) => isObject(value) && names.every((name) => checks[name](value[name]))
}

export const isLang = oneOf(...LANGS)

export const SETTING_CHECKS: Checks<SettingValues> = {
  autocorrect: isBoolean,
  capitaliseIslamic: isBoolean,
  swipe: isBoolean,
  defaultLang: isLang,
  arabicDigits: isBoolean,
  haptics: isBoolean,
  phraseRowEnabled: isBoolean,
  translationLang: isText,
  hijriOffset: oneOf(-2, -1, 0, 1, 2),
  aiCheckEnabled: isBoolean,
}

export const PERSONAL_CHECKS: Checks<PersonalValues> = {
  interfaceLanguage: oneOf('system', ...LANGS),
  recentEmoji: listOf(isText),
  seenOnce: listOf(Number.isInteger),
}

export const isPhrasePlace = shape({ order: isWhole, visible: isBoolean })

export const isShortcutOrDeleted = orNull(
  shape({
    trigger: isText,
    expansion: isText,
    isDefault: isBoolean,
    createdAt: Number.isFinite,
  } satisfies Checks<Omit<Shortcut, 'id'>>),
)

export const isStickerOrDeleted = orNull(
  shape({
    kind: oneOf('drawn', 'typed', 'photo'),
    text: orNull((value) => typeof value === 'string'),
    strokes: orNull(listOf(listOf(shape({ x: Number.isFinite, y: Number.isFinite })))),
    animation: oneOf('pulse', 'bounce', 'writeOn', null),
    color: orNull(isText),
    filePath: isFileName,
    thumbnailPath: isFileName,
    createdAt: Number.isFinite,
  } satisfies Checks<Omit<Sticker, 'id'>>),
)
