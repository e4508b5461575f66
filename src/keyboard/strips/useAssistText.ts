import ar from '@/i18n/locales/ar/assist.json'
import en from '@/i18n/locales/en/assist.json'

import { useText } from '../parts'

/** The wording of the check strip and the reply card. */
export function useAssistText(): typeof en {
  return useText({ en, ar })
}
