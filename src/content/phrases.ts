export interface PhraseText {
  id: string
  latin: string
  arabic: string
}

/** The phrase row, in its default order. Ids are stored with the user's order, so they never change. */
export const PHRASES: readonly PhraseText[] = [
  { id: 'salam', latin: 'Assalamu alaikum', arabic: 'السلام عليكم' },
  { id: 'inshaallah', latin: 'InshaAllah', arabic: 'إن شاء الله' },
  { id: 'alhamdulillah', latin: 'Alhamdulillah', arabic: 'الحمد لله' },
  { id: 'mashaallah', latin: 'MashaAllah', arabic: 'ما شاء الله' },
  { id: 'jazakallah', latin: 'JazakAllahu khairan', arabic: 'جزاك الله خيرًا' },
  { id: 'salam-reply', latin: 'Wa alaikum assalam', arabic: 'وعليكم السلام' },
  { id: 'ameen', latin: 'Ameen', arabic: 'آمين' },
  { id: 'bismillah', latin: 'Bismillah', arabic: 'بسم الله' },
  { id: 'subhanallah', latin: 'SubhanAllah', arabic: 'سبحان الله' },
  { id: 'takbir', latin: 'Allahu akbar', arabic: 'الله أكبر' },
  { id: 'astaghfirullah', latin: 'Astaghfirullah', arabic: 'أستغفر الله' },
  { id: 'barakallah', latin: 'BarakAllahu feek', arabic: 'بارك الله فيك' },
  { id: 'fi-amanillah', latin: 'Fi amanillah', arabic: 'في أمان الله' },
  { id: 'salawat', latin: 'Sallallahu alayhi wa sallam', arabic: 'صلى الله عليه وسلم' },
  { id: 'hawqala', latin: 'La hawla wa la quwwata illa billah', arabic: 'لا حول ولا قوة إلا بالله' },
  { id: 'istirja', latin: "Inna lillahi wa inna ilayhi raji'un", arabic: 'إنا لله وإنا إليه راجعون' },
  { id: 'jumuah', latin: 'Jumuah Mubarak', arabic: 'جمعة مباركة' },
  { id: 'ramadan', latin: 'Ramadan Mubarak', arabic: 'رمضان مبارك' },
  { id: 'eid', latin: 'Eid Mubarak', arabic: 'عيد مبارك' },
]
