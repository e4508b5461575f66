import type { Surah } from '@/content/quran/types'

interface Erratum {
  lang: string
  surah: number
  ayah: number
  wrong: string
  right: string
}

/** Misprints in the translations. The Arabic is never corrected. */
const ERRATA: Erratum[] = [
  { lang: 'en', surah: 5, ayah: 105, wrong: 'is you return', right: 'is your return' },
  { lang: 'en', surah: 17, ayah: 61, wrong: 'angles', right: 'angels' },
  ...[71, 72, 74, 75, 77, 78].map((ayah) => ({ lang: 'en', surah: 18, ayah, wrong: 'Khidh r', right: 'Khidhr' })),
  { lang: 'ru', surah: 18, ayah: 7, wrong: 'ивыявить', right: 'и выявить' },
]

export function correct(lang: string, verses: readonly string[], surahs: readonly Surah[]): string[] {
  const corrected = [...verses]
  for (const { surah, ayah, wrong, right } of ERRATA.filter((erratum) => erratum.lang === lang)) {
    const at = surahs[surah - 1].start + ayah - 1
    if (!corrected[at].includes(wrong)) throw new Error(`${surah}:${ayah} (${lang}) no longer reads "${wrong}".`)
    corrected[at] = corrected[at].replaceAll(wrong, right)
  }
  return corrected
}
