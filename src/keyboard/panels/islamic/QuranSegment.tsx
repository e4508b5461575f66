import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Surah } from '@/content/quran/types'
import { QueryField } from '@/engine/editing/QueryField'

import { KeyArea } from '../../keys/KeyArea'
import { Chip, fillIn, IconButton, PANEL_HEADER_HEIGHT, useLang } from '../../parts'
import { useKeyboardText } from '../../parts/useKeyboardText'
import { QueryBox } from './QueryBox'
import { QuranNotice, QuranResults } from './QuranResults'
import { useIslamicText } from './useIslamicText'
import { useQuranSearch } from './useQuranSearch'
import { VersePreview } from './VerseCards'

/** The room over the keys: the best result with the query under it, or beside it in landscape. */
const OVER_KEYS = { stacked: 120, sideBySide: 74 }

interface Props {
  height: number
  isShort: boolean
  /** The panel's header. Its backspace deletes from the chat, so it is left out while a query is being typed. */
  header(hasBackspace: boolean): ReactNode
  onClose(): void
}

export function QuranSegment({ height, isShort, header, onClose }: Props) {
  const lang = useLang()
  const text = useIslamicText().quran
  const backLabel = useKeyboardText().panel.back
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
        <Chip
          icon='chevron-down'
          label={found.verses.length > 1 ? fillIn(text.all, { count: found.verses.length }) : text.read}
          testID='quran-show-results'
          style={styles.besideQuery}
          onPress={putKeysAway}
        />
      )}
    </QueryBox>
  )

  if (!isTyping) {
    return (
      <>
        {header(true)}
        {queryBox}
        {found ? (
          <QuranResults found={found} isShort={isShort} onOpenSurah={openSurah} />
        ) : (
          <QuranNotice answer={answer} />
        )}
      </>
    )
  }

  return (
    <>
      <View style={[styles.fill, isShort && styles.sideBySide]}>
        <View style={styles.fill}>
          {found ? (
            <View style={[styles.fill, styles.sideBySide]}>
              <IconButton
                icon='arrow-left'
                label={backLabel}
                testID='panel-back'
                style={styles.back}
                onPress={onClose}
              />
              <VersePreview
                verses={found.kind === 'range' ? found.verses : found.verses.slice(0, 1)}
                onInserted={putKeysAway}
              />
            </View>
          ) : (
            <>
              {header(false)}
              <QuranNotice answer={answer} />
            </>
          )}
        </View>
        <View style={isShort && styles.besideResult}>{queryBox}</View>
      </View>
      <KeyArea
        session={field.session}
        height={height - OVER_KEYS[isShort ? 'sideBySide' : 'stacked']}
        onEnter={putKeysAway}
      />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  back: { height: PANEL_HEADER_HEIGHT, marginLeft: 2 },
  besideResult: { width: '40%', justifyContent: 'center' },
  besideQuery: { height: 38 },
})
