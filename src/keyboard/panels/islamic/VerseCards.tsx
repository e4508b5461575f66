import { StyleSheet, View } from 'react-native'

import {
  arabicOf,
  shownCitation,
  quote,
  quoteWithTranslation,
  translationOf,
  verseNumbers,
} from '@/content/quran/quotation'
import { translationFor } from '@/content/quran/translations'
import type { QuranVerse } from '@/content/quran/types'

import { useKeyboard, useObserved } from '../../context'
import { Label, LEFT_TO_RIGHT, RIGHT_TO_LEFT, useFlow, useInsertPassage, useLang } from '../../parts'
import { Card, GUTTER } from './Card'
import { FoldingCard } from './FoldingCard'

/** About a line of the mushaf's spelling. */
const FOLD_ABOVE = 70

function useChosenTranslation() {
  return translationFor(useObserved(useKeyboard().store, (state) => state.settings.translationLang))
}

/** A tap inserts the verses with their reference, and a long press adds the translation. */
export function useQuoting(verses: readonly QuranVerse[], onInserted?: () => void) {
  const lang = useLang()
  const { translator } = useChosenTranslation()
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

function Citation({ verses }: { verses: readonly QuranVerse[] }) {
  return (
    <Label size={12} weight='semibold' color='amber' style={useFlow().text}>
      {shownCitation(verses, useLang())}
    </Label>
  )
}

function Translator({ size }: { size: number }) {
  return (
    <Label size={size} color='secondaryText' numberOfLines={1} style={styles.translator}>
      {useChosenTranslation().translator}
    </Label>
  )
}

function Translated({ verses, size, lines }: { verses: readonly QuranVerse[]; size: number; lines?: number }) {
  const flow = useChosenTranslation().isRightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT
  return (
    <Label size={size} numberOfLines={lines} style={[{ lineHeight: size * 1.5 }, flow.text]}>
      {translationOf(verses)}
    </Label>
  )
}

/** A verse that was asked for is shown whole, and one among search results is skimmed. */
export function VerseCard({ verse, isSkimmed }: { verse: QuranVerse; isSkimmed: boolean }) {
  const verses = [verse]
  const flow = useFlow()
  return (
    <FoldingCard
      itemId={verseNumbers(verses)}
      testID='quran-result'
      canFold={isSkimmed && verse.arabic.length > FOLD_ABOVE}
      {...useQuoting(verses)}
      heading={() => (
        <View style={[styles.heading, flow.row]}>
          <Citation verses={verses} />
          <Translator size={12} />
        </View>
      )}
    >
      {(lines) => (
        <>
          <Label font='quran' size={21} numberOfLines={lines(1)} style={[styles.arabic, RIGHT_TO_LEFT.text]}>
            {verse.arabic}
          </Label>
          <Translated verses={verses} size={14} lines={lines(2)} />
        </>
      )}
    </FoldingCard>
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
        <View style={styles.stacked}>
          <Citation verses={verses} />
          <Translator size={11} />
        </View>
        <Label font='quran' size={17} numberOfLines={1} style={[styles.previewArabic, RIGHT_TO_LEFT.text]}>
          {arabicOf(verses)}
        </Label>
      </View>
      <Translated verses={verses} size={13} lines={1} />
    </Card>
  )
}

// Amiri's pause marks sit high, so its lines keep the font's own height of 2.45.
const styles = StyleSheet.create({
  heading: { flex: 1, height: 20, alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
  stacked: { alignItems: 'flex-start' },
  translator: { flexShrink: 1 },
  arabic: { lineHeight: 51 },
  preview: {
    flex: 1,
    marginTop: GUTTER,
    marginHorizontal: 4,
    marginBottom: 4,
    paddingHorizontal: 8,
    justifyContent: 'center',
    paddingBottom: 2,
  },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  previewArabic: { flex: 1, lineHeight: 42 },
})
