export interface Translation {
  /** The value of the `translationLang` setting. */
  lang: string
  nativeName: string
  translator: string
  isRightToLeft: boolean
}

/** The bundled translations of the Quran. The first is the default. */
export const TRANSLATIONS: readonly Translation[] = [
  { lang: 'en', nativeName: 'English', translator: 'Saheeh International', isRightToLeft: false },
  { lang: 'ur', nativeName: 'اردو', translator: "Abul A'la Maududi", isRightToLeft: true },
  { lang: 'fr', nativeName: 'Français', translator: 'Muhammad Hamidullah', isRightToLeft: false },
  { lang: 'bn', nativeName: 'বাংলা', translator: 'Muhiuddin Khan', isRightToLeft: false },
  { lang: 'es', nativeName: 'Español', translator: 'Muhammad Isa García', isRightToLeft: false },
  { lang: 'ru', nativeName: 'Русский', translator: 'Elmir Kuliev', isRightToLeft: false },
]

/** A language that is not bundled, as a later version's settings may name, gets the default. */
export function translationFor(lang: string): Translation {
  return TRANSLATIONS.find((translation) => translation.lang === lang) ?? TRANSLATIONS[0]
}

/** The links that Tanzil's terms ask for, and the project through which the text reached us. */
export const QURAN_LINKS = {
  text: 'https://tanzil.net',
  translations: 'https://tanzil.net/trans',
  library: 'https://qul.tarteel.ai',
}

/** Tanzil's licence requires this notice, word for word, beside the text and on the credits screen. */
export const TANZIL_NOTICE = [
  'Tanzil Quran Text (Uthmani, Version 1.1)\nCopyright (C) 2007-2025 Tanzil Project\nLicense: Creative Commons Attribution 3.0',
  'This copy of the Quran text is carefully produced, highly verified and continuously monitored by a group of specialists at Tanzil Project.',
  'TERMS OF USE:',
  '- Permission is granted to copy and distribute verbatim copies of this text, but CHANGING IT IS NOT ALLOWED.',
  '- This Quran text can be used in any website or application, provided that its source (Tanzil Project) is clearly indicated, and a link is made to tanzil.net to enable users to keep track of changes.',
  '- This copyright notice shall be included in all verbatim copies of the text, and shall be reproduced appropriately in all files derived from or containing substantial portion of this text.',
  'Please check updates at: http://tanzil.net/updates/',
].join('\n\n')
