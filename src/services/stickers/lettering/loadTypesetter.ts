import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold'

import { pictureFiles } from '../pictureFiles'
import type { Typesetter } from './Typesetter'

/** The shaping library is large, so it is first run here and not when the app starts. */
export async function loadTypesetter(): Promise<Typesetter> {
  const [{ Typesetter }, fontFiles] = await Promise.all([
    import('./Typesetter'),
    Promise.all([Inter_600SemiBold, NotoSansArabic_600SemiBold].map(pictureFiles.readBundled)),
  ])
  return new Typesetter(fontFiles)
}
