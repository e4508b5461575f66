import ar from '@/i18n/locales/ar/islamic.json'
import en from '@/i18n/locales/en/islamic.json'

import { useText } from '../../parts'

export type IslamicText = typeof en

export function useIslamicText(): IslamicText {
  return useText({ en, ar })
}
