import { KNOWER_OF_THE_UNSEEN, LAST_THREE_SURAHS, TAHLIL, THRONE_VERSE, USEFUL_KNOWLEDGE } from './common'
import type { DailyEntry } from './types'

/** The morning and evening entries whose words never change. */
export const DAILY_ONE_WORDING: DailyEntry[] = [
  {
    number: 75,
    words: {
      ...THRONE_VERSE,
      opening: {
        arabic: 'أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ',
        transliteration: 'Aʿūdhu billāhi minash-shayṭānir-rajīm.',
        translation: 'I take refuge in Allah from Satan, the outcast.',
      },
    },
    collections: ['hakim'],
  },
  { number: 76, words: LAST_THREE_SURAHS, counts: [3], collections: ['abuDawud', 'tirmidhi'] },
  {
    number: 79,
    words: {
      arabic:
        'اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
      transliteration:
        'Allāhumma anta rabbī lā ilāha illā ant, khalaqtanī wa ana ʿabduk, wa ana ʿalā ʿahdika wa waʿdika mastaṭaʿt, aʿūdhu bika min sharri mā ṣanaʿt, abūʾu laka bi-niʿmatika ʿalayy, wa abūʾu bi-dhanbī, faghfir lī, fa-innahu lā yaghfirudh-dhunūba illā ant.',
      translation:
        'O Allah, You are my Lord; there is no god but You. You made me and I am Your servant, and I hold to Your covenant and Your promise as well as I can. I take refuge in You from the evil that I have done. I admit to You Your favour to me, and I admit my sin, so forgive me, for no one forgives sins but You.',
    },
    collections: ['bukhari'],
  },
  {
    number: 82,
    words: {
      arabic:
        'اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَهَ إِلَّا أَنْتَ. اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَهَ إِلَّا أَنْتَ',
      transliteration:
        'Allāhumma ʿāfinī fī badanī, Allāhumma ʿāfinī fī samʿī, Allāhumma ʿāfinī fī baṣarī, lā ilāha illā ant. Allāhumma innī aʿūdhu bika minal-kufri wal-faqr, wa aʿūdhu bika min ʿadhābil-qabr, lā ilāha illā ant.',
      translation:
        'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I take refuge in You from disbelief and poverty, and I take refuge in You from the punishment of the grave. There is no god but You.',
    },
    counts: [3],
    collections: ['abuDawud'],
  },
  {
    number: 83,
    words: {
      arabic: 'حَسْبِيَ اللَّهُ لَا إِلَهَ إِلَّا هُوَ، عَلَيْهِ تَوَكَّلْتُ، وَهُوَ رَبُّ الْعَرْشِ الْعَظِيمِ',
      transliteration: 'Ḥasbiyallāhu lā ilāha illā huwa, ʿalayhi tawakkalt, wa huwa rabbul-ʿarshil-ʿaẓīm.',
      translation:
        'Allah is enough for me. There is no god but He. In Him I put my trust, and He is the Lord of the mighty Throne.',
    },
    counts: [7],
    collections: ['ibnSunni', 'abuDawudMawquf'],
  },
  {
    number: 84,
    words: {
      arabic:
        'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي، وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ، وَمِنْ خَلْفِي، وَعَنْ يَمِينِي، وَعَنْ شِمَالِي، وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي',
      transliteration:
        'Allāhumma innī asʾalukal-ʿafwa wal-ʿāfiyata fid-dunyā wal-ākhirah. Allāhumma innī asʾalukal-ʿafwa wal-ʿāfiyata fī dīnī wa dunyāya wa ahlī wa mālī. Allāhummastur ʿawrātī, wa āmin rawʿātī. Allāhummaḥfaẓnī min bayni yadayya, wa min khalfī, wa ʿan yamīnī, wa ʿan shimālī, wa min fawqī, wa aʿūdhu bi-ʿaẓamatika an ughtāla min taḥtī.',
      translation:
        'O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my property. O Allah, cover my faults and calm my fears. O Allah, guard me from in front and from behind, from my right, from my left and from above, and I take refuge in Your greatness from being struck unawares from below.',
    },
    collections: ['abuDawud', 'ibnMajah'],
  },
  { number: 85, words: KNOWER_OF_THE_UNSEEN, collections: ['tirmidhi', 'abuDawud'] },
  {
    number: 86,
    words: {
      arabic: 'بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ',
      transliteration:
        'Bismillāhil-ladhī lā yaḍurru maʿasmihi shayʾun fil-arḍi wa lā fis-samāʾ, wa huwas-samīʿul-ʿalīm.',
      translation:
        'In the name of Allah, with whose name nothing on earth or in heaven can do harm. He hears all and knows all.',
    },
    counts: [3],
    collections: ['abuDawud', 'tirmidhi'],
  },
  {
    number: 87,
    words: {
      arabic: 'رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ نَبِيًّا',
      transliteration:
        'Raḍītu billāhi rabbā, wa bil-islāmi dīnā, wa bi-Muḥammadin ṣallallāhu ʿalayhi wa sallama nabiyyā.',
      translation:
        'I am content with Allah as Lord, with Islam as religion, and with Muhammad, may Allah bless him and give him peace, as Prophet.',
    },
    counts: [3],
    collections: ['tirmidhi'],
  },
  {
    number: 88,
    words: {
      arabic: 'يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ',
      transliteration:
        'Yā ḥayyu yā qayyūmu bi-raḥmatika astaghīth, aṣliḥ lī shaʾnī kullah, wa lā takilnī ilā nafsī ṭarfata ʿayn.',
      translation:
        'O Living One, O Sustainer, by Your mercy I call for help. Put all my affairs right, and do not leave me to myself for the blink of an eye.',
    },
    collections: ['hakim'],
  },
  {
    number: 91,
    words: {
      arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
      transliteration: 'Subḥānallāhi wa bi-ḥamdih.',
      translation: 'Glory be to Allah, and praise be to Him.',
    },
    counts: [100],
    collections: ['muslim'],
  },
  {
    number: 92,
    words: TAHLIL,
    counts: [10],
    note: { en: 'Or once, when tired.', ar: 'أو مرة واحدة عند الكسل.' },
    collections: ['nasai', 'abuDawud'],
  },
  { number: 93, only: 'morning', words: TAHLIL, counts: [100], collections: ['bukhari', 'muslim'] },
  {
    number: 94,
    only: 'morning',
    words: {
      arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ',
      transliteration:
        'Subḥānallāhi wa bi-ḥamdih, ʿadada khalqih, wa riḍā nafsih, wa zinata ʿarshih, wa midāda kalimātih.',
      translation:
        'Glory be to Allah, and praise be to Him, as many times as He has creatures, as much as pleases Him, as much as His Throne weighs, and as much as the ink of His words.',
    },
    counts: [3],
    collections: ['muslim'],
  },
  { number: 95, only: 'morning', words: USEFUL_KNOWLEDGE, collections: ['ibnMajah'] },
  {
    number: 96,
    words: {
      arabic: 'أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ',
      transliteration: 'Astaghfirullāha wa atūbu ilayh.',
      translation: 'I ask Allah to forgive me, and I turn to Him in repentance.',
    },
    counts: [100],
    note: { en: 'A hundred times in the course of the day.', ar: 'مئة مرة في اليوم.' },
    collections: ['bukhari', 'muslim'],
  },
  {
    number: 97,
    only: 'evening',
    words: {
      arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
      transliteration: 'Aʿūdhu bi-kalimātillāhit-tāmmāti min sharri mā khalaq.',
      translation: "I take refuge in Allah's perfect words from the evil of what He has made.",
    },
    counts: [3],
    collections: ['ahmad'],
  },
  {
    number: 98,
    words: {
      arabic: 'اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ',
      transliteration: 'Allāhumma ṣalli wa sallim ʿalā nabiyyinā Muḥammad.',
      translation: 'O Allah, bless our Prophet Muhammad and give him peace.',
    },
    counts: [10],
    collections: ['tabarani'],
  },
]
