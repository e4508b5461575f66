import { ScrollView, StyleSheet, View } from 'react-native'

import { dayAndMonth, formatHijri, hijriDateOf } from '@/content/hijri/hijri'
import { otherLang } from '@/engine/language'

import { useKeyboard, useObserved } from '../../context'
import { CORNER, fillIn, Label, Lattice, useLang, usePalette } from '../../parts'
import { Card, GUTTER } from './Card'
import { SmallPrint } from './CardList'
import { LEFT_TO_RIGHT, RIGHT_TO_LEFT, useFlow } from './flow'
import { HijriStep } from './HijriStep'
import { Notice } from './Notice'
import { useInsertPassage } from './useInsertPassage'
import { useIslamicText } from './useIslamicText'
import { useLocalDigits } from './useLocalDigits'
import { useToday } from './useToday'

export function HijriSegment() {
  const { store } = useKeyboard()
  const { hijriOffset, arabicDigits } = useObserved(store, (state) => state.settings)
  const lang = useLang()
  const flow = useFlow()
  const palette = usePalette()
  const text = useIslamicText().hijri
  const insert = useInsertPassage()
  const inLocalDigits = useLocalDigits()
  const today = useToday()
  const date = hijriDateOf(today, hijriOffset)
  if (!date) return <Notice message={text.outOfRange} />

  const gregorian = `${text.weekdays[today.getDay()]} ${today.getDate()} ${text.months[today.getMonth()]} ${today.getFullYear()}`
  const days = `${hijriOffset > 0 ? '+' : '−'}${Math.abs(hijriOffset)}`

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={[styles.banner, flow.row, { backgroundColor: palette.banner }]}>
        <Lattice />
        <HijriStep days={-1} color='onBanner' />
        <View aria-live='polite' style={styles.dates}>
          <Label size={13} weight='medium' color='bannerAmber' style={flow.text}>
            {inLocalDigits(gregorian)}
          </Label>
          <Label size={24} weight='semibold' color='onBanner' numberOfLines={1} style={flow.text}>
            {inLocalDigits(dayAndMonth(date, lang))}
          </Label>
          <Label size={13} color='onBanner' style={flow.text}>
            {hijriOffset === 0 ? text.calendar : inLocalDigits(fillIn(text.adjusted, { days }))}
          </Label>
        </View>
        <HijriStep days={1} color='onBanner' />
      </View>
      {[lang, otherLang(lang)].map((dateLang) => {
        const written = formatHijri(date, dateLang, arabicDigits)
        return (
          <Card
            key={dateLang}
            testID={`hijri-${dateLang}`}
            style={[styles.choice, flow.row]}
            onPress={() => insert(written)}
          >
            <Label style={dateLang === 'ar' ? RIGHT_TO_LEFT.text : LEFT_TO_RIGHT.text}>{written}</Label>
            <Label size={14} weight='medium' color='onTint' style={[styles.insert, { backgroundColor: palette.chip }]}>
              {text.insert}
            </Label>
          </Card>
        )
      })}
      <SmallPrint>{text.note}</SmallPrint>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER },
  banner: { flexGrow: 1, borderRadius: CORNER, overflow: 'hidden' },
  dates: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
  choice: { height: 46, alignItems: 'center', justifyContent: 'space-between' },
  insert: { lineHeight: 30, paddingHorizontal: 12, borderRadius: CORNER, overflow: 'hidden' },
})
