import { ScrollView, StyleSheet, View } from 'react-native'

import { dayAndMonth, formatHijri, type HijriDate, hijriDateOf, MAX_HIJRI_OFFSET } from '@/content/hijri/hijri'
import { type Lang, otherLang } from '@/engine/language'

import { useKeyboard, useObserved } from '../../context'
import {
  CORNER,
  flowOf,
  Label,
  Lattice,
  useFlow,
  useInsertPassage,
  useLang,
  useLocalDigits,
  usePalette,
  useToday,
} from '../../parts'
import { Card, GUTTER } from './Card'
import { HijriStep } from './HijriStep'
import { Notice } from './Notice'
import type { SegmentProps } from './segment'
import { SmallPrint } from './SmallPrint'
import { useIslamicText } from './useIslamicText'

export function HijriSegment({ isLandscape, header }: SegmentProps) {
  const offset = useObserved(useKeyboard().store, (state) => state.settings.hijriOffset)
  const lang = useLang()
  const flow = useFlow()
  const text = useIslamicText().hijri
  const today = useToday()
  const date = hijriDateOf(today, offset)
  return (
    <>
      {header()}
      {date ? (
        <ScrollView contentContainerStyle={styles.page}>
          <View style={[styles.parts, isLandscape && flow.row]}>
            <View style={isLandscape ? styles.half : styles.grown}>
              <Banner today={today} date={date} offset={offset} />
            </View>
            <View style={[styles.choices, isLandscape && styles.half]}>
              <WrittenDate date={date} lang={lang} />
              <WrittenDate date={date} lang={otherLang(lang)} />
            </View>
          </View>
          <SmallPrint>{text.note}</SmallPrint>
        </ScrollView>
      ) : (
        <Notice message={text.outOfRange} />
      )}
    </>
  )
}

function Banner({ today, date, offset }: { today: Date; date: HijriDate; offset: number }) {
  const lang = useLang()
  const flow = useFlow()
  const palette = usePalette()
  const text = useIslamicText().hijri
  const inLocalDigits = useLocalDigits()
  const gregorian = [text.weekdays[today.getDay()], today.getDate(), text.months[today.getMonth()], today.getFullYear()]
  return (
    <View style={[styles.banner, flow.row, { backgroundColor: palette.banner }]}>
      <Lattice />
      <HijriStep days={-1} color='onBanner' />
      <View aria-live='polite' style={styles.dates}>
        <Label size={13} weight='medium' color='bannerAmber' style={[styles.line, flow.text]}>
          {inLocalDigits(gregorian.join(' '))}
        </Label>
        <Label size={24} weight='semibold' color='onBanner' style={[styles.day, flow.text]}>
          {inLocalDigits(dayAndMonth(date, lang))}
        </Label>
        <Label size={13} color='onBanner' style={[styles.line, flow.text]}>
          {text.calendarByOffset[offset + MAX_HIJRI_OFFSET]}
        </Label>
      </View>
      <HijriStep days={1} color='onBanner' />
    </View>
  )
}

function WrittenDate({ date, lang }: { date: HijriDate; lang: Lang }) {
  const { store } = useKeyboard()
  const arabicDigits = useObserved(store, (state) => state.settings.arabicDigits)
  const flow = useFlow()
  const palette = usePalette()
  const text = useIslamicText().hijri
  const insert = useInsertPassage()
  const written = formatHijri(date, lang, arabicDigits)
  return (
    <Card testID={`hijri-${lang}`} style={[styles.choice, flow.row]} onPress={() => insert(written)}>
      <Label style={[styles.written, flowOf(lang).text]}>{written}</Label>
      <Label size={14} weight='medium' color='onTint' style={[styles.insert, { backgroundColor: palette.chip }]}>
        {text.insert}
      </Label>
    </Card>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: GUTTER },
  parts: { flexGrow: 1, gap: GUTTER },
  grown: { flexGrow: 1 },
  half: { flex: 1 },
  banner: { flexGrow: 1, borderRadius: CORNER, overflow: 'hidden' },
  dates: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 6 },
  line: { lineHeight: 20 },
  day: { lineHeight: 34 },
  choices: { gap: GUTTER },
  choice: { minHeight: 46, flexGrow: 1, alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  written: { flexShrink: 1 },
  insert: { lineHeight: 30, paddingHorizontal: 12, borderRadius: CORNER, overflow: 'hidden' },
})
