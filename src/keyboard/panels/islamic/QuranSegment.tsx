import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { FoundVerses, Surah } from '@/content/quran/types'
import { QueryField } from '@/engine/editing/QueryField'

import { KeyArea } from '../../keys/KeyArea'
import { BackButton, Chip, fillIn, PANEL_HEADER_HEIGHT, useFlow, useLang } from '../../parts'
import { GUTTER } from './Card'
import { QueryBox } from './QueryBox'
import { QuranNotice, QuranResults } from './QuranResults'
import type { SegmentProps } from './segment'
import { useIslamicText } from './useIslamicText'
import { useQuranSearch } from './useQuranSearch'
import { VersePreview } from './VerseCards'

/** The room over the keys: the best result with the query under it, or beside it in landscape. */
const OVER_KEYS = { stacked: 120, sideBySide: 74 }

interface Props extends SegmentProps {
  height: number
  onClose(): void
}

export function QuranSegment({ height, isLandscape, header, onClose }: Props) {
  const lang = useLang()
  const text = useIslamicText().quran
  const flow = useFlow()
  const [field] = useState(() => new QueryField(lang))
  const [isTyping, setTyping] = useState(true)
  const answer = useQuranSearch(field)
  const found = answer.status === 'ready' && 'verses' in answer.value ? answer.value : undefined
  const namesake = found?.namesake
  const putKeysAway = () => setTyping(false)
  const openSurah = (surah: Surah) => {
    field.clear()
    field.session.insertSymbol(fillIn(text.surah, { name: surah.name[lang] }))
  }
  const resultsLabel = ({ kind, verses: { length: count } }: FoundVerses) =>
    kind === 'closest' ? fillIn(text.closest, { count }) : count > 1 ? fillIn(text.all, { count }) : text.read

  const queryBox = (
    <QueryBox field={field} isTyping={isTyping} onStartTyping={() => setTyping(true)}>
      {isTyping && namesake && (
        <Chip
          label={text.toSurah}
          aria-label={fillIn(text.openSurah, { name: namesake.name[lang] })}
          style={styles.besideQuery}
          onPress={() => openSurah(namesake)}
        />
      )}
      {isTyping && found && (
        <Chip icon='chevron-down' label={resultsLabel(found)} style={styles.besideQuery} onPress={putKeysAway} />
      )}
    </QueryBox>
  )

  if (!isTyping) {
    return (
      <>
        {header({ tools: queryBox })}
        {found ? (
          <QuranResults found={found} isLandscape={isLandscape} onOpenSurah={openSurah} />
        ) : (
          <QuranNotice answer={answer} />
        )}
      </>
    )
  }

  return (
    <>
      <View style={[styles.fill, isLandscape && flow.row]}>
        <View style={styles.fill}>
          {found ? (
            <View style={[styles.fill, styles.result, flow.row]}>
              <BackButton onPress={onClose} />
              <VersePreview
                verses={found.kind === 'range' ? found.verses : found.verses.slice(0, 1)}
                onInserted={putKeysAway}
              />
            </View>
          ) : (
            <>
              {header({ isTyping })}
              <QuranNotice answer={answer} />
            </>
          )}
        </View>
        <View style={[styles.query, isLandscape && styles.besideResult]}>{queryBox}</View>
      </View>
      <KeyArea
        session={field.session}
        height={height - OVER_KEYS[isLandscape ? 'sideBySide' : 'stacked']}
        onEnter={putKeysAway}
      />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  result: { paddingHorizontal: 2 },
  query: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  besideResult: { width: '40%', height: PANEL_HEADER_HEIGHT, paddingBottom: 0, justifyContent: 'center' },
  besideQuery: { height: 38 },
})
