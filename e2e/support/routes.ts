import type { KeyPage } from '../../src/engine/editing/state'
import { type Lang, otherLang } from '../../src/engine/language'
import { layOutKeys } from '../../src/engine/layout/geometry'
import { A_MESSAGE, PHONE_KEYS } from '../../src/engine/layout/samples'

/** Where a character is: on `key`, or among its alternatives. */
export interface Route {
  lang: Lang
  page: KeyPage
  key: string
}

const PAGES: KeyPage[] = ['letters', 'symbols', 'moreSymbols']

/** Finds a character on the keys of a message field: on a key of its own if it has one, and in `lang` if possible. */
export function routeTo(character: string, lang: Lang): Route {
  const keys = [lang, otherLang(lang)].flatMap((each) =>
    PAGES.flatMap((page) =>
      layOutKeys({ ...A_MESSAGE, lang: each, page }, PHONE_KEYS).keys.map(({ key }) => ({ lang: each, page, key })),
    ),
  )
  const found =
    keys.find(({ key }) => key.id === character) ??
    keys.find(({ key }) => key.kind === 'text' && key.alternatives.includes(character))
  if (!found) throw new Error(`No key types ${character}.`)
  return { ...found, key: found.key.id }
}
