import { joined, LAST_THREE_SURAHS, TAHLIL, TASBIH, THRONE_VERSE, USEFUL_KNOWLEDGE } from './common'
import type { BookEntry } from './types'

export const AFTER_PRAYER: BookEntry[] = [
  {
    number: 66,
    words: {
      arabic: 'أَسْتَغْفِرُ اللَّهَ. اللَّهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ',
      transliteration: 'Astaghfirullāh. Allāhumma antas-salām, wa minkas-salām, tabārakta yā dhal-jalāli wal-ikrām.',
      translation:
        'I ask Allah to forgive me. O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and generosity.',
    },
    counts: [3, 1],
    note: { en: 'The first sentence three times, then the rest once.', ar: 'الاستغفار ثلاثًا، ثم الباقي مرة واحدة.' },
    collections: ['muslim'],
  },
  {
    number: 67,
    words: joined(TAHLIL, {
      arabic: 'اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ',
      transliteration:
        'Allāhumma lā māniʿa limā aʿṭayt, wa lā muʿṭiya limā manaʿt, wa lā yanfaʿu dhal-jaddi minkal-jadd.',
      translation:
        "O Allah, no one can hold back what You give, no one can give what You hold back, and no one's fortune can help him against You.",
    }),
    note: { en: 'In one narration the first part is said three times.', ar: 'وفي رواية يُقال التهليل ثلاثًا.' },
    collections: ['bukhari', 'muslim'],
  },
  {
    number: 68,
    words: joined(TAHLIL, {
      arabic:
        'لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ، لَا إِلَهَ إِلَّا اللَّهُ، وَلَا نَعْبُدُ إِلَّا إِيَّاهُ، لَهُ النِّعْمَةُ وَلَهُ الْفَضْلُ وَلَهُ الثَّنَاءُ الْحَسَنُ، لَا إِلَهَ إِلَّا اللَّهُ مُخْلِصِينَ لَهُ الدِّينَ وَلَوْ كَرِهَ الْكَافِرُونَ',
      transliteration:
        'Lā ḥawla wa lā quwwata illā billāh, lā ilāha illallāh, wa lā naʿbudu illā iyyāh, lahun-niʿmatu wa lahul-faḍlu wa lahuth-thanāʾul-ḥasan, lā ilāha illallāhu mukhliṣīna lahud-dīna wa law karihal-kāfirūn.',
      translation:
        'There is no power and no strength except through Allah. There is no god but Allah, and we worship only Him. Blessing is His, bounty is His, and fine praise is His. There is no god but Allah; we devote our religion to Him alone, even if the disbelievers dislike it.',
    }),
    collections: ['muslim'],
  },
  {
    number: 69,
    words: joined(TASBIH, TAHLIL),
    counts: [33, 33, 33, 1],
    note: {
      en: 'Each of the first three phrases 33 times, then the rest once.',
      ar: 'التسبيح والتحميد والتكبير ثلاثًا وثلاثين، ثم التهليل مرة واحدة.',
    },
    collections: ['muslim'],
  },
  { number: 70, words: LAST_THREE_SURAHS, collections: ['abuDawud', 'tirmidhi'] },
  { number: 71, words: THRONE_VERSE, collections: ['nasai'] },
  {
    number: 72,
    words: {
      arabic: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، يُحْيِي وَيُمِيتُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
      transliteration:
        'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, yuḥyī wa yumīt, wa huwa ʿalā kulli shayʾin qadīr.',
      translation:
        'There is no god but Allah alone, who has no partner. The kingdom is His and praise is His. He gives life and gives death, and He has power over everything.',
    },
    counts: [10],
    note: { en: 'After Fajr and Maghrib.', ar: 'بعد صلاتي الفجر والمغرب.' },
    collections: ['tirmidhi'],
  },
  {
    number: 73,
    words: USEFUL_KNOWLEDGE,
    note: { en: 'After Fajr.', ar: 'بعد السلام من صلاة الفجر.' },
    collections: ['ibnMajah'],
  },
]
