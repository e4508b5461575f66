import type { TFunction } from 'i18next'
import { object, string } from 'yup'

import { type TextShortcut, triggerKey } from '@/engine/shortcuts/triggers'
import { isolate } from '@/i18n/direction'

import { excerpt, fitsIn, withoutInvisible } from './characters'

const MAX_TRIGGER_LENGTH = 12
export const MAX_EXPANSION_LENGTH = 500

export function cleanTrigger(typed: string): string {
  return withoutInvisible(typed).trim().replace(/؛/g, ';')
}

/**
 * A shortcut's rules, most basic first, with their messages. `others` are the shortcuts whose triggers are taken.
 * Casting gives the form to store: the trigger cleaned, the expansion exactly as typed.
 */
export function shortcutSchema(t: TFunction<'shortcuts'>, others: readonly TextShortcut[]) {
  const byTrigger = new Map(others.map((other) => [triggerKey(other.trigger), other]))
  const example = isolate(t('form.example'))

  return object({
    trigger: string()
      .transform(cleanTrigger)
      .required(t('errors.triggerMissing', { example }))
      .matches(/^;/, t('errors.triggerStart', { example }))
      .test('spaces', t('errors.triggerSpaces'), (trigger = '') => !/\s/.test(trigger))
      .min(2, t('errors.triggerShort'))
      .test('length', t('errors.triggerLong', { max: MAX_TRIGGER_LENGTH }), (trigger = '') =>
        fitsIn(trigger, MAX_TRIGGER_LENGTH),
      )
      .test('unique', (trigger = '', { createError }) => {
        const other = byTrigger.get(triggerKey(trigger))
        if (!other) return true
        const names = { trigger: isolate(other.trigger), expansion: isolate(excerpt(other.expansion)) }
        // Yup would fill in `${...}` if the user's text reached it as a string.
        return createError({ message: () => t('errors.triggerTaken', names) })
      }),
    expansion: string()
      .required(t('errors.expansionMissing'))
      .test('visible', t('errors.expansionMissing'), (expansion = '') => /\S/.test(withoutInvisible(expansion)))
      .test('length', t('errors.expansionLong', { max: MAX_EXPANSION_LENGTH }), (expansion = '') =>
        fitsIn(expansion, MAX_EXPANSION_LENGTH),
      ),
  })
}
