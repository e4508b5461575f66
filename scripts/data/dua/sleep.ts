import { KNOWER_OF_THE_UNSEEN, LAST_THREE_SURAHS, TASBIH, THRONE_VERSE } from './common'
import type { BookEntry } from './types'

export const SLEEP: BookEntry[] = [
  {
    number: 99,
    words: LAST_THREE_SURAHS,
    counts: [3],
    note: {
      en: 'Cup your hands, blow lightly into them and recite. Then wipe what you can of your body, starting with the head, face and front.',
      ar: 'يجمع كفيه وينفث فيهما ويقرأ، ثم يمسح بهما ما استطاع من جسده، يبدأ برأسه ووجهه وما أقبل من جسده.',
    },
    collections: ['bukhari', 'muslim'],
  },
  { number: 100, words: THRONE_VERSE, collections: ['bukhari'] },
  {
    number: 101,
    words: {
      passages: [
        {
          surah: 2,
          first: 285,
          last: 286,
          transliteration:
            'Āmanar-rasūlu bimā unzila ilayhi min rabbihi wal-muʾminūn, kullun āmana billāhi wa malāʾikatihi wa kutubihi wa rusulih, lā nufarriqu bayna aḥadin min rusulih, wa qālū samiʿnā wa aṭaʿnā, ghufrānaka rabbanā wa ilaykal-maṣīr. Lā yukallifullāhu nafsan illā wusʿahā, lahā mā kasabat wa ʿalayhā maktasabat, rabbanā lā tuʾākhidhnā in nasīnā aw akhṭaʾnā, rabbanā wa lā taḥmil ʿalaynā iṣran kamā ḥamaltahu ʿalal-ladhīna min qablinā, rabbanā wa lā tuḥammilnā mā lā ṭāqata lanā bih, waʿfu ʿannā waghfir lanā warḥamnā, anta mawlānā fanṣurnā ʿalal-qawmil-kāfirīn.',
        },
      ],
    },
    collections: ['bukhari', 'muslim'],
  },
  {
    number: 102,
    words: {
      arabic: 'بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي، وَبِكَ أَرْفَعُهُ، فَإِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ',
      transliteration:
        'Bismika rabbī waḍaʿtu janbī, wa bika arfaʿuh, fa-in amsakta nafsī farḥamhā, wa in arsaltahā faḥfaẓhā bimā taḥfaẓu bihi ʿibādakaṣ-ṣāliḥīn.',
      translation:
        'In Your name, my Lord, I lie down, and through You I rise. If You keep my soul, be merciful to it, and if You send it back, guard it as You guard Your righteous servants.',
    },
    collections: ['bukhari', 'muslim'],
  },
  {
    number: 103,
    words: {
      arabic:
        'اللَّهُمَّ إِنَّكَ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا. اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ',
      transliteration:
        'Allāhumma innaka khalaqta nafsī wa anta tawaffāhā, laka mamātuhā wa maḥyāhā, in aḥyaytahā faḥfaẓhā, wa in amattahā faghfir lahā. Allāhumma innī asʾalukal-ʿāfiyah.',
      translation:
        'O Allah, You made my soul and You will take it back. Its death and its life are Yours. If You let it live, guard it, and if You let it die, forgive it. O Allah, I ask You for well-being.',
    },
    collections: ['muslim'],
  },
  {
    number: 104,
    words: {
      arabic: 'اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ',
      transliteration: 'Allāhumma qinī ʿadhābaka yawma tabʿathu ʿibādak.',
      translation: 'O Allah, shield me from Your punishment on the day You raise Your servants.',
    },
    note: { en: 'In one narration it is said three times.', ar: 'وفي رواية: ثلاث مرات.' },
    collections: ['abuDawud', 'tirmidhi'],
  },
  {
    number: 105,
    words: {
      arabic: 'بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا',
      transliteration: 'Bismikallāhumma amūtu wa aḥyā.',
      translation: 'In Your name, O Allah, I die and I live.',
    },
    collections: ['bukhari', 'muslim'],
  },
  {
    number: 106,
    words: TASBIH,
    counts: [33, 33, 34],
    note: {
      en: 'The first two phrases 33 times each, and the third 34 times.',
      ar: 'التسبيح ثلاثًا وثلاثين، والتحميد ثلاثًا وثلاثين، والتكبير أربعًا وثلاثين.',
    },
    collections: ['bukhari'],
  },
  {
    number: 107,
    words: {
      arabic:
        'اللَّهُمَّ رَبَّ السَّمَوَاتِ السَّبْعِ وَرَبَّ الْأَرْضِ، وَرَبَّ الْعَرْشِ الْعَظِيمِ، رَبَّنَا وَرَبَّ كُلِّ شَيْءٍ، فَالِقَ الْحَبِّ وَالنَّوَى، وَمُنْزِلَ التَّوْرَاةِ وَالْإِنْجِيلِ وَالْفُرْقَانِ، أَعُوذُ بِكَ مِنْ شَرِّ كُلِّ شَيْءٍ أَنْتَ آخِذٌ بِنَاصِيَتِهِ. اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ، وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ، وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ، وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ، اقْضِ عَنَّا الدَّيْنَ وَأَغْنِنَا مِنَ الْفَقْرِ',
      transliteration:
        'Allāhumma rabbas-samāwātis-sabʿi wa rabbal-arḍ, wa rabbal-ʿarshil-ʿaẓīm, rabbanā wa rabba kulli shayʾ, fāliqal-ḥabbi wan-nawā, wa munzilat-tawrāti wal-injīli wal-furqān, aʿūdhu bika min sharri kulli shayʾin anta ākhidhun bi-nāṣiyatih. Allāhumma antal-awwalu fa-laysa qablaka shayʾ, wa antal-ākhiru fa-laysa baʿdaka shayʾ, wa antaẓ-ẓāhiru fa-laysa fawqaka shayʾ, wa antal-bāṭinu fa-laysa dūnaka shayʾ, iqḍi ʿannad-dayna wa aghninā minal-faqr.',
      translation:
        'O Allah, Lord of the seven heavens, Lord of the earth and Lord of the mighty Throne, our Lord and the Lord of everything, who splits the grain and the date stone, who sent down the Torah, the Gospel and the Criterion: I take refuge in You from the evil of everything that You hold by the forelock. O Allah, You are the First, with nothing before You; You are the Last, with nothing after You; You are the Manifest, with nothing above You; You are the Hidden, with nothing nearer than You. Settle our debt for us, and free us from poverty.',
    },
    collections: ['muslim'],
  },
  {
    number: 108,
    words: {
      arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا، وَكَفَانَا، وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ',
      transliteration:
        'Alḥamdu lillāhil-ladhī aṭʿamanā wa saqānā, wa kafānā, wa āwānā, fa-kam mimman lā kāfiya lahu wa lā muʾwī.',
      translation:
        'Praise be to Allah, who has fed us, given us drink, met our needs and sheltered us. How many have no one to meet their needs or shelter them!',
    },
    collections: ['muslim'],
  },
  { number: 109, words: KNOWER_OF_THE_UNSEEN, collections: ['abuDawud'] },
  {
    number: 110,
    note: { en: 'Read Surah As-Sajdah (32) and Surah Al-Mulk (67).', ar: 'يقرأ سورة السجدة وسورة الملك.' },
    collections: ['tirmidhi'],
  },
  {
    number: 111,
    words: {
      arabic:
        'اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ',
      transliteration:
        'Allāhumma aslamtu nafsī ilayk, wa fawwaḍtu amrī ilayk, wa wajjahtu wajhī ilayk, wa aljaʾtu ẓahrī ilayk, raghbatan wa rahbatan ilayk, lā maljaʾa wa lā manjā minka illā ilayk, āmantu bi-kitābikal-ladhī anzalt, wa bi-nabiyyikal-ladhī arsalt.',
      translation:
        'O Allah, I give myself up to You, hand my affairs to You, turn my face to You and lean my back on You, in hope and in awe of You. There is no shelter and no escape from You except with You. I believe in Your Book, which You sent down, and in Your Prophet, whom You sent.',
    },
    collections: ['bukhari', 'muslim'],
  },
]
