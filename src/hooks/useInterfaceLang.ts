import { useTranslation } from 'react-i18next'

import type { Lang } from '@/engine/language'
import { type Direction, DIRECTIONS } from '@/i18n/direction'

export function useInterfaceLang(): { lang: Lang; direction: Direction } {
  const lang = useTranslation().i18n.language === 'ar' ? 'ar' : 'en'
  return { lang, direction: DIRECTIONS[lang] }
}
