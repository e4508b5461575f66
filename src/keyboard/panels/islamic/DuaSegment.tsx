import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { loadDua, momentAt, MOMENTS } from '@/content/dua/dua'

import { useKeyboard } from '../../context'
import { Chip, useFlow } from '../../parts'
import { GUTTER } from './Card'
import { CardList } from './CardList'
import { DuaCard } from './DuaCard'
import { LoadNotice } from './Notice'
import type { SegmentProps } from './segment'
import { useIslamicText } from './useIslamicText'
import { useLoaded } from './useLoaded'

export function DuaSegment({ isLandscape, header }: SegmentProps) {
  const { host } = useKeyboard()
  const text = useIslamicText().dua
  const flow = useFlow()
  const [moment, setMoment] = useState(() => momentAt(new Date().getHours()))
  const entries = useLoaded(useCallback(() => loadDua((name) => host.loadAsset(name)), [host]))
  const moments = (
    <View role='radiogroup' style={[styles.moments, flow.row]}>
      {MOMENTS.map((choice) => (
        <Chip
          key={choice}
          label={text.moments[choice]}
          tone={choice === moment ? 'selected' : 'outline'}
          role='radio'
          aria-checked={choice === moment}
          style={styles.moment}
          onPress={() => setMoment(choice)}
        />
      ))}
    </View>
  )
  return (
    <>
      {header({ tools: moments })}
      {entries.status === 'ready' ? (
        <CardList
          key={moment}
          data={entries.value.filter((entry) => entry.moment === moment)}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <DuaCard entry={item} />}
          footnote={text.credit}
          isLandscape={isLandscape}
        />
      ) : (
        <LoadNotice loaded={entries} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  moments: { gap: GUTTER },
  moment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
})
