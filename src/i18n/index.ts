import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { toArabicDigits } from '@/engine/text/arabic'

import { RESOURCES } from './resources'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof RESOURCES.en
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  defaultNS: 'common',
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws, and text that a user typed must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
})

// `toLocaleString` would build one for each row of a list.
const ENGLISH_NUMBERS = new Intl.NumberFormat('en')

// Phones disagree on which digits plain `ar` means, so the app chooses them itself.
i18n.services.formatter?.add('number', (value: number, lang) => {
  return lang === 'ar' ? toArabicDigits(String(value)) : ENGLISH_NUMBERS.format(value)
})
