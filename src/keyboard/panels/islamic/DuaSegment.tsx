import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { loadDua, momentAt, MOMENTS } from '@/content/dua/dua'

import { useKeyboard } from '../../context'
import { Chip } from '../../parts'
import { GUTTER } from './Card'
import { CardList } from './CardList'
import { DuaCard } from './DuaCard'
import { useFlow } from './flow'
import { LoadNotice } from './Notice'
import { useIslamicText } from './useIslamicText'
import { useLoaded } from './useLoaded'

export function DuaSegment({ isShort }: { isShort: boolean }) {
  const { host } = useKeyboard()
  const text = useIslamicText().dua
  const flow = useFlow()
  const [moment, setMoment] = useState(() => momentAt(new Date().getHours()))
  const entries = useLoaded(useCallback(() => loadDua((name) => host.loadAsset(name)), [host]))
  return (
    <>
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
      {entries.status === 'ready' ? (
        <CardList
          key={moment}
          data={entries.value.filter((entry) => entry.moment === moment)}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <DuaCard entry={item} />}
          footnote={text.credit}
          isShort={isShort}
        />
      ) : (
        <LoadNotice loaded={entries} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  moments: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  moment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
})
