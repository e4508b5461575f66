import { ScrollView, StyleSheet } from 'react-native'

import { type Lang, otherLang } from '@/engine/language'
import { PHRASE_ROW_HEIGHT } from '@/engine/layout/frame'
import type { Phrase } from '@/sharing/records'

import { useKeyboard, useObserved } from '../context'
import { useIslamicText } from '../panels/islamic/useIslamicText'
import { Chip, OVERLAPPED_TAPS, useLang } from '../parts'

const writtenIn = (phrase: Phrase, lang: Lang) => (lang === 'ar' ? phrase.arabic : phrase.latin)

/** The user's phrases in the layout's script. Holding one inserts it in the other script. */
export function PhraseRow() {
  const runtime = useKeyboard()
  const phrases = useObserved(runtime.store, (state) => state.phrases)
  const lang = useLang()
  const text = useIslamicText().phrases
  const insert = (written: string) => {
    runtime.vibrate()
    runtime.session.insertPhrase(written)
  }
  // Flipping the row, and each chip back, starts it from the right on every platform, whatever the phone's language.
  const flip = lang === 'ar' && styles.flipped
  return (
    <ScrollView
      key={lang}
      horizontal
      role='toolbar'
      aria-label={text.row}
      testID='phrase-row'
      showsHorizontalScrollIndicator={false}
      style={[styles.row, flip]}
      contentContainerStyle={styles.chips}
    >
      {phrases
        .filter((phrase) => phrase.visible)
        .map((phrase) => (
          <Chip
            key={phrase.id}
            label={writtenIn(phrase, lang)}
            accessibilityHint={text.holdHint}
            style={flip}
            {...OVERLAPPED_TAPS}
            onPress={() => insert(writtenIn(phrase, lang))}
            onLongPress={() => insert(writtenIn(phrase, otherLang(lang)))}
          />
        ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, height: PHRASE_ROW_HEIGHT },
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  flipped: { transform: [{ scaleX: -1 }] },
})
