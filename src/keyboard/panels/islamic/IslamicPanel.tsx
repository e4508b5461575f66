import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PanelHeader, Segments, useFlow } from '../../parts'
import type { PanelProps } from '../PanelProps'
import { GUTTER } from './Card'
import { DuaSegment } from './DuaSegment'
import { HijriSegment } from './HijriSegment'
import { QuranSegment } from './QuranSegment'
import type { SegmentProps } from './segment'
import { useIslamicText } from './useIslamicText'

const SEGMENTS = ['dua', 'quran', 'hijri'] as const

/** Each segment holds its own data, so leaving it or closing the panel lets that data go. */
export function IslamicPanel({ frame: { height, isLandscape }, onClose }: PanelProps) {
  const text = useIslamicText()
  const flow = useFlow()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('dua')
  const header: SegmentProps['header'] = ({ tools, isTyping = false } = {}) => (
    <>
      <PanelHeader onBack={onClose} hasBackspace={!isTyping}>
        <View style={[styles.middle, flow.row]}>
          <Segments
            options={SEGMENTS.map((value) => ({ value, label: text.segments[value] }))}
            value={segment}
            onChange={setSegment}
            style={styles.segments}
          />
          {isLandscape && !isTyping && <View style={styles.toolsBeside}>{tools}</View>}
        </View>
      </PanelHeader>
      {!isLandscape && tools && <View style={styles.toolsBelow}>{tools}</View>}
    </>
  )
  const props = { isLandscape, header }
  return (
    <View testID='islamic-panel' style={{ height }}>
      {segment === 'dua' && <DuaSegment {...props} />}
      {segment === 'quran' && <QuranSegment {...props} height={height} onClose={onClose} />}
      {segment === 'hijri' && <HijriSegment {...props} />}
    </View>
  )
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: 2 * GUTTER },
  segments: { flex: 2 },
  toolsBeside: { flex: 3 },
  toolsBelow: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
})
