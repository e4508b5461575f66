export type FontWeight = 'regular' | 'medium' | 'semibold'

/** Fonts go by their `@expo-google-fonts` names. Each weight is a family of its own, so never set `fontWeight`. */
export const FONTS = {
  latin: { regular: 'Inter_400Regular', medium: 'Inter_500Medium', semibold: 'Inter_600SemiBold' },
  /** The app's Arabic interface. The keyboard uses the system's Arabic font, to save memory. */
  arabic: {
    regular: 'NotoSansArabic_400Regular',
    medium: 'NotoSansArabic_500Medium',
    semibold: 'NotoSansArabic_600SemiBold',
  },
  dua: 'NotoNaskhArabic_400Regular',
  quran: 'AmiriQuran_400Regular',
} as const
