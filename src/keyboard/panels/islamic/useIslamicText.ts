import ar from '@/i18n/locales/ar/islamic.json'
import en from '@/i18n/locales/en/islamic.json'

import { useText } from '../../parts'

export function useIslamicText(): typeof en {
  return useText({ en, ar })
}
