import { StyleSheet, View } from 'react-native'

import { arabicOf, citation, quote, quoteWithTranslation, translationOf } from '@/content/quran/quotation'
import { translationFor } from '@/content/quran/translations'
import type { QuranVerse } from '@/content/quran/types'

import { useKeyboard, useObserved } from '../../context'
import { Label, useLang } from '../../parts'
import { Card, GUTTER } from './Card'
import { LEFT_TO_RIGHT, RIGHT_TO_LEFT, useFlow } from './flow'
import { useInsertPassage } from './useInsertPassage'

function useTranslation() {
  return translationFor(useObserved(useKeyboard().store, (state) => state.settings.translationLang))
}

/** A tap inserts the verses with their reference, and a long press adds the translation. */
export function useQuoting(verses: readonly QuranVerse[], onInserted?: () => void) {
  const lang = useLang()
  const { translator } = useTranslation()
  const insertPassage = useInsertPassage()
  const insert = (passage: string) => {
    insertPassage(passage)
    onInserted?.()
  }
  return {
    onPress: () => insert(quote(verses, lang)),
    onLongPress: () => insert(quoteWithTranslation(verses, lang, translator)),
  }
}

function Heading({ verses, isStacked }: { verses: readonly QuranVerse[]; isStacked?: boolean }) {
  const flow = useFlow()
  return (
    <View style={isStacked ? styles.stacked : [styles.heading, flow.row]}>
      <Label size={12} weight='semibold' color='amber' style={flow.text}>
        {citation(verses, useLang())}
      </Label>
      <Label size={isStacked ? 11 : 12} color='secondaryText' numberOfLines={1} style={styles.translator}>
        {useTranslation().translator}
      </Label>
    </View>
  )
}

function Translated({ verses, lines }: { verses: readonly QuranVerse[]; lines?: number }) {
  const { isRightToLeft } = useTranslation()
  const flow = isRightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT
  return (
    <Label size={lines ? 13 : 14} numberOfLines={lines} style={[{ lineHeight: lines ? 18 : 21 }, flow.text]}>
      {translationOf(verses)}
    </Label>
  )
}

export function VerseCard({ verse }: { verse: QuranVerse }) {
  return (
    <Card testID='quran-result' style={styles.card} {...useQuoting([verse])}>
      <Heading verses={[verse]} />
      <Label font='quran' size={21} style={[styles.arabic, RIGHT_TO_LEFT.text]}>
        {verse.arabic}
      </Label>
      <Translated verses={[verse]} />
    </Card>
  )
}

interface PreviewProps {
  verses: readonly QuranVerse[]
  onInserted(): void
}

/** The opening words of the best result, in the little room that the keys leave. */
export function VersePreview({ verses, onInserted }: PreviewProps) {
  return (
    <Card testID='quran-result' style={styles.preview} {...useQuoting(verses, onInserted)}>
      <View style={styles.previewLine}>
        <Heading verses={verses} isStacked />
        <Label font='quran' size={17} numberOfLines={1} style={[styles.previewArabic, RIGHT_TO_LEFT.text]}>
          {arabicOf(verses)}
        </Label>
      </View>
      <Translated verses={verses} lines={1} />
    </Card>
  )
}

// Amiri's pause marks sit high, so its lines keep the font's own height of 2.45.
const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  heading: { alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
  stacked: { alignItems: 'flex-start' },
  translator: { flexShrink: 1 },
  arabic: { lineHeight: 51, marginVertical: 2 },
  preview: {
    flex: 1,
    margin: GUTTER,
    marginLeft: 0,
    marginBottom: 4,
    paddingHorizontal: 8,
    justifyContent: 'center',
    paddingBottom: 4,
  },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  previewArabic: { flex: 1, lineHeight: 42 },
})
