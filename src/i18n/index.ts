import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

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
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws, and text that a user typed must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
})
