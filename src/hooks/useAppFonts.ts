// One import per weight: a family's index would bundle all of its files.
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular'
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular'
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium'
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold'
import { useFonts } from 'expo-font'

import { FONTS } from '@/theme/fonts'

const FILES = {
  [FONTS.latin.regular]: Inter_400Regular,
  [FONTS.latin.medium]: Inter_500Medium,
  [FONTS.latin.semibold]: Inter_600SemiBold,
  [FONTS.arabic.regular]: NotoSansArabic_400Regular,
  [FONTS.arabic.medium]: NotoSansArabic_500Medium,
  [FONTS.arabic.semibold]: NotoSansArabic_600SemiBold,
  [FONTS.dua]: NotoNaskhArabic_400Regular,
  [FONTS.quran]: AmiriQuran_400Regular,
}

/** Whether loading has ended. If it failed, the app goes on in the system's fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FILES)
  return isLoaded || error !== null
}
