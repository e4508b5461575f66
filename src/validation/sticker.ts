import type { TFunction } from 'i18next'
import { object, string } from 'yup'

import { isolate } from '@/i18n/direction'

import { firstCharacters, fitsIn, onOneLine } from './characters'

export const MAX_STICKER_LENGTH = 20

/** They choose between an emoji and a plain symbol, and a sticker has only the plain one. */
const VARIATION_SELECTORS = /[\uFE0E\uFE0F]/g

export function cleanStickerText(typed: string): string {
  return onOneLine(typed.replace(VARIATION_SELECTORS, ''))
}

/** A typed sticker's rules, most basic first. `canSet` says whether the fonts have a character. */
export function stickerTextSchema(t: TFunction<'stickers'>, canSet: (character: string) => boolean) {
  return object({
    text: string()
      .transform(cleanStickerText)
      .required(t('errors.noText'))
      .matches(/[^ \u200C\u200D]/, t('errors.noText'))
      .test('length', t('errors.tooLong', { limit: MAX_STICKER_LENGTH }), (text = '') =>
        fitsIn(text, MAX_STICKER_LENGTH),
      )
      .test('fonts', (text = '', { createError }) => {
        const lacking = firstCharacters(text, MAX_STICKER_LENGTH).find((character) => !canSet(character))
        return !lacking || createError({ message: t('errors.unsupported', { character: isolate(lacking) }) })
      }),
  })
}
