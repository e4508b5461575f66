import arCommon from './locales/ar/common.json'
import arCredits from './locales/ar/credits.json'
import arHome from './locales/ar/home.json'
import arPrivacy from './locales/ar/privacy.json'
import arSettings from './locales/ar/settings.json'
import arShortcuts from './locales/ar/shortcuts.json'
import arStickers from './locales/ar/stickers.json'
import arTryout from './locales/ar/tryout.json'
import arWords from './locales/ar/words.json'
import enCommon from './locales/en/common.json'
import enCredits from './locales/en/credits.json'
import enHome from './locales/en/home.json'
import enPrivacy from './locales/en/privacy.json'
import enSettings from './locales/en/settings.json'
import enShortcuts from './locales/en/shortcuts.json'
import enStickers from './locales/en/stickers.json'
import enTryout from './locales/en/tryout.json'
import enWords from './locales/en/words.json'

/** The app's strings by topic. The keyboard reads its own files, without i18next. */
export const RESOURCES = {
  en: {
    common: enCommon,
    credits: enCredits,
    home: enHome,
    privacy: enPrivacy,
    settings: enSettings,
    shortcuts: enShortcuts,
    stickers: enStickers,
    tryout: enTryout,
    words: enWords,
  },
  ar: {
    common: arCommon,
    credits: arCredits,
    home: arHome,
    privacy: arPrivacy,
    settings: arSettings,
    shortcuts: arShortcuts,
    stickers: arStickers,
    tryout: arTryout,
    words: arWords,
  },
}
