import { QURAN_LINKS } from '@/content/quran/translations'

/** Names, holders and licences are given as their owners write them, in every interface language. */
export interface Source {
  name: string
  terms: string
  url: string
}

export const QURAN_SOURCES: Source[] = [
  { name: 'Tanzil Project', terms: 'tanzil.net · CC BY 3.0', url: QURAN_LINKS.text },
  { name: 'Quranic Universal Library', terms: 'qul.tarteel.ai', url: QURAN_LINKS.library },
]

export const TRANSLATION_SOURCES: Source[] = [
  { name: 'Tanzil translations', terms: 'tanzil.net/trans', url: QURAN_LINKS.translations },
]

/** As in `licences/dictionaries.txt`, which has the full notices. */
export const DICTIONARY_SOURCES: Source[] = [
  { name: 'wordfreq', terms: 'Robyn Speer · CC BY-SA 4.0', url: 'https://github.com/rspeer/wordfreq' },
  {
    name: 'SUBTLEX',
    terms: 'Marc Brysbaert et al.',
    url: 'http://crr.ugent.be/programs-data/subtitle-frequencies',
  },
  { name: 'SCOWL', terms: '© Kevin Atkinson et al. · MIT, BSD', url: 'http://wordlist.sourceforge.net' },
  {
    name: 'CMU Sphinx US English model',
    terms: '© Alpha Cephei Inc. · BSD 2-Clause',
    url: 'https://github.com/cmusphinx/pocketsphinx',
  },
  { name: 'pyspellchecker', terms: '© Tyler Barrus · MIT', url: 'https://github.com/barrust/pyspellchecker' },
  { name: 'Ayaspell', terms: '© Mohamed Kebdani · MPL 1.1', url: 'https://sourceforge.net/projects/ayaspell/' },
  {
    name: 'naughty-words',
    terms: '© Shutterstock, Inc. · CC BY 4.0',
    url: 'https://github.com/LDNOOBW/List-of-Dirty-Naughty-Obscene-and-Otherwise-Bad-Words',
  },
  { name: 'CC BY-SA 4.0', terms: 'creativecommons.org', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
]

export const DESIGN_SOURCES: Source[] = [
  {
    name: 'Inter',
    terms: '© The Inter Project Authors · SIL Open Font License 1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    name: 'Noto Sans Arabic, Noto Naskh Arabic',
    terms: '© The Noto Project Authors · SIL Open Font License 1.1',
    url: 'https://github.com/notofonts/arabic',
  },
  {
    name: 'Amiri Quran',
    terms: '© The Amiri Quran Project Authors · SIL Open Font License 1.1',
    url: 'https://github.com/aliftype/amiri',
  },
  { name: 'Lucide', terms: '© Lucide Icons and Contributors · ISC. © Cole Bemis · MIT', url: 'https://lucide.dev' },
  {
    name: 'unicode-emoji-json',
    terms: '© Mu-An Chiou · MIT · Unicode Consortium',
    url: 'https://github.com/muan/unicode-emoji-json',
  },
  { name: 'Ansari', terms: '© Ansari Project · MIT', url: 'https://github.com/ansari-project/ansari-frontend' },
]
