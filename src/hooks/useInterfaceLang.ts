import { createContext, use } from 'react'

import type { Lang } from '@/engine/language'
import { type Direction, DIRECTIONS } from '@/i18n/direction'

/** Set by `Surface`. */
export const InterfaceLangContext = createContext<Lang>('en')

export function useInterfaceLang(): { lang: Lang; direction: Direction } {
  const lang = use(InterfaceLangContext)
  return { lang, direction: DIRECTIONS[lang] }
}
