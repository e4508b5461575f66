// Wordings that stand in more than one entry.
import type { Recitation, Wording } from './types'

/** One wording after another. */
export function joined(...parts: Wording[]): Wording {
  const join = (field: keyof Wording, separator: string) => parts.map((part) => part[field]).join(separator)
  return {
    arabic: join('arabic', '، '),
    transliteration: join('transliteration', ' '),
    translation: join('translation', ' '),
  }
}

export const TAHLIL: Wording = {
  arabic: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
  transliteration:
    'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamdu wa huwa ʿalā kulli shayʾin qadīr.',
  translation:
    'There is no god but Allah alone, who has no partner. The kingdom is His, praise is His, and He has power over everything.',
}

export const TASBIH: Wording = {
  arabic: 'سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَاللَّهُ أَكْبَرُ',
  transliteration: 'Subḥānallāh, wal-ḥamdu lillāh, wallāhu akbar.',
  translation: 'Glory be to Allah, praise be to Allah, and Allah is the Greatest.',
}

export const USEFUL_KNOWLEDGE: Wording = {
  arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
  transliteration: 'Allāhumma innī asʾaluka ʿilman nāfiʿā, wa rizqan ṭayyibā, wa ʿamalan mutaqabbalā.',
  translation:
    'O Allah, I ask You for knowledge that benefits, provision that is wholesome, and work that is accepted.',
}

export const KNOWER_OF_THE_UNSEEN: Wording = {
  arabic:
    'اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا، أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ',
  transliteration:
    'Allāhumma ʿālimal-ghaybi wash-shahādah, fāṭiras-samāwāti wal-arḍ, rabba kulli shayʾin wa malīkah, ashhadu an lā ilāha illā ant, aʿūdhu bika min sharri nafsī, wa min sharrish-shayṭāni wa shirkih, wa an aqtarifa ʿalā nafsī sūʾan, aw ajurrahu ilā muslim.',
  translation:
    'O Allah, Knower of what is hidden and what is seen, Maker of the heavens and the earth, Lord and King of everything: I testify that there is no god but You. I take refuge in You from the evil in myself, from the evil of Satan and his call to idolatry, and from doing myself a wrong or bringing one upon a Muslim.',
}

export const THRONE_VERSE: Recitation = {
  passages: [
    {
      surah: 2,
      first: 255,
      last: 255,
      transliteration:
        'Allāhu lā ilāha illā huwal-ḥayyul-qayyūm, lā taʾkhudhuhu sinatun wa lā nawm, lahu mā fis-samāwāti wa mā fil-arḍ, man dhal-ladhī yashfaʿu ʿindahu illā bi-idhnih, yaʿlamu mā bayna aydīhim wa mā khalfahum, wa lā yuḥīṭūna bi-shayʾin min ʿilmihi illā bimā shāʾ, wasiʿa kursiyyuhus-samāwāti wal-arḍ, wa lā yaʾūduhu ḥifẓuhumā, wa huwal-ʿaliyyul-ʿaẓīm.',
    },
  ],
}

export const LAST_THREE_SURAHS: Recitation = {
  passages: [
    {
      surah: 112,
      first: 1,
      last: 4,
      transliteration: 'Qul huwallāhu aḥad. Allāhuṣ-ṣamad. Lam yalid wa lam yūlad. Wa lam yakun lahu kufuwan aḥad.',
    },
    {
      surah: 113,
      first: 1,
      last: 5,
      transliteration:
        'Qul aʿūdhu bi-rabbil-falaq. Min sharri mā khalaq. Wa min sharri ghāsiqin idhā waqab. Wa min sharrin-naffāthāti fil-ʿuqad. Wa min sharri ḥāsidin idhā ḥasad.',
    },
    {
      surah: 114,
      first: 1,
      last: 6,
      transliteration:
        'Qul aʿūdhu bi-rabbin-nās. Malikin-nās. Ilāhin-nās. Min sharril-waswāsil-khannās. Alladhī yuwaswisu fī ṣudūrin-nās. Minal-jinnati wan-nās.',
    },
  ],
}
