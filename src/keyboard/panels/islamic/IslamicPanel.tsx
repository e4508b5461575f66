import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PanelHeader, Segments } from '../../parts'
import { DuaSegment } from './DuaSegment'
import { useFlow } from './flow'
import { HijriSegment } from './HijriSegment'
import { QuranSegment } from './QuranSegment'
import { useIslamicText } from './useIslamicText'

const SEGMENTS = ['dua', 'quran', 'hijri'] as const

/** A keyboard lower than this is in landscape. */
const SHORT_BELOW = 260

/** Each segment holds its own data, so leaving it or closing the panel lets that data go. */
export function IslamicPanel({ height, onClose }: { height: number; onClose(): void }) {
  const text = useIslamicText()
  const flow = useFlow()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('dua')
  const isShort = height < SHORT_BELOW
  const header = (hasBackspace: boolean) => (
    <PanelHeader onBack={onClose} hasBackspace={hasBackspace}>
      <Segments
        options={SEGMENTS.map((value) => ({ value, label: text.segments[value] }))}
        value={segment}
        onChange={setSegment}
        style={[flow.row, !hasBackspace && styles.sameWidth]}
      />
    </PanelHeader>
  )
  return (
    <View testID='islamic-panel' style={{ height }}>
      {segment === 'quran' ? (
        <QuranSegment height={height} isShort={isShort} header={header} onClose={onClose} />
      ) : (
        header(true)
      )}
      {segment === 'dua' && <DuaSegment isShort={isShort} />}
      {segment === 'hijri' && <HijriSegment />}
    </View>
  )
}

const styles = StyleSheet.create({
  sameWidth: { marginRight: 40 },
})
