import ar from '@/i18n/locales/ar/pictures.json'
import en from '@/i18n/locales/en/pictures.json'
import { useText } from '../../parts'

export function usePicturesText(): typeof en {
  return useText({ en, ar })
}
