import { joined, TAHLIL } from './common'
import type { DailyEntry } from './types'

const REFUGE_FROM_IDLENESS = {
  arabic: 'رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
  transliteration:
    'Rabbi aʿūdhu bika minal-kasali wa sūʾil-kibar, rabbi aʿūdhu bika min ʿadhābin fin-nāri wa ʿadhābin fil-qabr.',
  translation:
    'My Lord, I take refuge in You from idleness and the misery of old age. My Lord, I take refuge in You from any punishment in the Fire and any punishment in the grave.',
}

/** The morning and evening entries that name the time of day. */
export const DAILY_TWO_WORDINGS: DailyEntry[] = [
  {
    number: 77,
    words: joined(
      {
        arabic: 'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ',
        transliteration: 'Aṣbaḥnā wa aṣbaḥal-mulku lillāh, wal-ḥamdu lillāh.',
        translation: "Morning has come to us, and the kingdom is Allah's. Praise be to Allah.",
      },
      TAHLIL,
      {
        arabic: 'رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ',
        transliteration:
          'Rabbi asʾaluka khayra mā fī hādhal-yawmi wa khayra mā baʿdah, wa aʿūdhu bika min sharri mā fī hādhal-yawmi wa sharri mā baʿdah.',
        translation:
          'My Lord, I ask You for the good in this day and the good after it, and I take refuge in You from the evil in this day and the evil after it.',
      },
      REFUGE_FROM_IDLENESS,
    ),
    eveningWords: joined(
      {
        arabic: 'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ',
        transliteration: 'Amsaynā wa amsal-mulku lillāh, wal-ḥamdu lillāh.',
        translation: "Evening has come to us, and the kingdom is Allah's. Praise be to Allah.",
      },
      TAHLIL,
      {
        arabic: 'رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا',
        transliteration:
          'Rabbi asʾaluka khayra mā fī hādhihil-laylati wa khayra mā baʿdahā, wa aʿūdhu bika min sharri mā fī hādhihil-laylati wa sharri mā baʿdahā.',
        translation:
          'My Lord, I ask You for the good in this night and the good after it, and I take refuge in You from the evil in this night and the evil after it.',
      },
      REFUGE_FROM_IDLENESS,
    ),
    collections: ['muslim'],
  },
  {
    number: 78,
    words: {
      arabic: 'اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
      transliteration: 'Allāhumma bika aṣbaḥnā, wa bika amsaynā, wa bika naḥyā, wa bika namūt, wa ilaykan-nushūr.',
      translation:
        'O Allah, through You we reach the morning and through You we reach the evening. Through You we live and through You we die, and to You we shall be raised.',
    },
    eveningWords: {
      arabic: 'اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ',
      transliteration: 'Allāhumma bika amsaynā, wa bika aṣbaḥnā, wa bika naḥyā, wa bika namūt, wa ilaykal-maṣīr.',
      translation:
        'O Allah, through You we reach the evening and through You we reach the morning. Through You we live and through You we die, and with You the journey ends.',
    },
    collections: ['tirmidhi'],
  },
  {
    number: 80,
    words: {
      arabic:
        'اللَّهُمَّ إِنِّي أَصْبَحْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
      transliteration:
        'Allāhumma innī aṣbaḥtu ushhiduk, wa ushhidu ḥamalata ʿarshik, wa malāʾikatak, wa jamīʿa khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ʿabduka wa rasūluk.',
      translation:
        'O Allah, this morning I call You to witness, and I call the bearers of Your Throne, Your angels and all that You have created, that You are Allah, that there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.',
    },
    eveningWords: {
      arabic:
        'اللَّهُمَّ إِنِّي أَمْسَيْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
      transliteration:
        'Allāhumma innī amsaytu ushhiduk, wa ushhidu ḥamalata ʿarshik, wa malāʾikatak, wa jamīʿa khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ʿabduka wa rasūluk.',
      translation:
        'O Allah, this evening I call You to witness, and I call the bearers of Your Throne, Your angels and all that You have created, that You are Allah, that there is no god but You alone, with no partner, and that Muhammad is Your servant and Your Messenger.',
    },
    counts: [4],
    collections: ['abuDawud'],
  },
  {
    number: 81,
    words: {
      arabic: 'اللَّهُمَّ مَا أَصْبَحَ بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
      transliteration:
        'Allāhumma mā aṣbaḥa bī min niʿmatin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.',
      translation:
        'O Allah, every blessing that I or any of Your creatures have this morning is from You alone, who have no partner. So praise is Yours, and thanks are Yours.',
    },
    eveningWords: {
      arabic: 'اللَّهُمَّ مَا أَمْسَى بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
      transliteration:
        'Allāhumma mā amsā bī min niʿmatin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.',
      translation:
        'O Allah, every blessing that I or any of Your creatures have this evening is from You alone, who have no partner. So praise is Yours, and thanks are Yours.',
    },
    collections: ['abuDawud'],
  },
  {
    number: 89,
    words: {
      arabic:
        'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذَا الْيَوْمِ: فَتْحَهُ، وَنَصْرَهُ، وَنُورَهُ، وَبَرَكَتَهُ، وَهُدَاهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهِ وَشَرِّ مَا بَعْدَهُ',
      transliteration:
        'Aṣbaḥnā wa aṣbaḥal-mulku lillāhi rabbil-ʿālamīn. Allāhumma innī asʾaluka khayra hādhal-yawm: fatḥahu, wa naṣrahu, wa nūrahu, wa barakatahu, wa hudāh, wa aʿūdhu bika min sharri mā fīhi wa sharri mā baʿdah.',
      translation:
        "Morning has come to us, and the kingdom is Allah's, the Lord of the worlds. O Allah, I ask You for the good of this day: its success, its help, its light, its blessing and its guidance. I take refuge in You from the evil in it and the evil after it.",
    },
    eveningWords: {
      arabic:
        'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَذِهِ اللَّيْلَةِ: فَتْحَهَا، وَنَصْرَهَا، وَنُورَهَا، وَبَرَكَتَهَا، وَهُدَاهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهَا وَشَرِّ مَا بَعْدَهَا',
      transliteration:
        'Amsaynā wa amsal-mulku lillāhi rabbil-ʿālamīn. Allāhumma innī asʾaluka khayra hādhihil-laylah: fatḥahā, wa naṣrahā, wa nūrahā, wa barakatahā, wa hudāhā, wa aʿūdhu bika min sharri mā fīhā wa sharri mā baʿdahā.',
      translation:
        "Evening has come to us, and the kingdom is Allah's, the Lord of the worlds. O Allah, I ask You for the good of this night: its success, its help, its light, its blessing and its guidance. I take refuge in You from the evil in it and the evil after it.",
    },
    collections: ['abuDawud'],
  },
  {
    number: 90,
    words: {
      arabic:
        'أَصْبَحْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
      transliteration:
        'Aṣbaḥnā ʿalā fiṭratil-islām, wa ʿalā kalimatil-ikhlāṣ, wa ʿalā dīni nabiyyinā Muḥammadin ṣallallāhu ʿalayhi wa sallam, wa ʿalā millati abīnā Ibrāhīm, ḥanīfan musliman wa mā kāna minal-mushrikīn.',
      translation:
        'We begin the morning on the natural way of Islam, on the word of pure faith, on the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the creed of our father Abraham, who was upright, submitted to Allah and was not one of the idolaters.',
    },
    eveningWords: {
      arabic:
        'أَمْسَيْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ، حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
      transliteration:
        'Amsaynā ʿalā fiṭratil-islām, wa ʿalā kalimatil-ikhlāṣ, wa ʿalā dīni nabiyyinā Muḥammadin ṣallallāhu ʿalayhi wa sallam, wa ʿalā millati abīnā Ibrāhīm, ḥanīfan musliman wa mā kāna minal-mushrikīn.',
      translation:
        'We begin the evening on the natural way of Islam, on the word of pure faith, on the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the creed of our father Abraham, who was upright, submitted to Allah and was not one of the idolaters.',
    },
    collections: ['ahmad'],
  },
]
