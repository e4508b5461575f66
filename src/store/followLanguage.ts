import { getLocales } from 'expo-localization'
import { AppState } from 'react-native'

import { type Lang, LANGS } from '@/engine/language'
import { i18n } from '@/i18n'

import { selectInterfaceLanguage, store } from './index'

/** The first of the user's preferred languages that the app speaks. */
function systemLang(): Lang {
  return getLocales().flatMap(({ languageCode }) => LANGS.filter((lang) => lang === languageCode))[0] ?? 'en'
}

function applyLanguage(): void {
  const choice = selectInterfaceLanguage(store.getState())
  const lang = choice === 'system' ? systemLang() : choice
  if (lang !== i18n.language) void i18n.changeLanguage(lang)
}

/** Keeps the interface in the chosen language. Android can change the system's while the app is away. */
export function followLanguage(): void {
  applyLanguage()
  store.subscribe(applyLanguage)
  AppState.addEventListener('change', applyLanguage)
}
