import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FIELD_PIECES } from '@/engine/layout/characters'
import { type Frame, PHRASE_ROW_HEIGHT } from '@/engine/layout/frame'
import type { PanelName } from '@/engine/layout/keys'

import { FieldChips } from './bar/FieldChips'
import { PasswordNote } from './bar/PasswordNote'
import { SuggestionBar } from './bar/SuggestionBar'
import { Boundary } from './Boundary'
import { useKeyboard, useObserved } from './context'
import { KeyGrid } from './keys/KeyGrid'
import { useFlow } from './parts'
import { CheckStrip } from './strips/check/CheckStrip'
import { PhraseRow } from './strips/PhraseRow'
import { ReplyCard } from './strips/replies/ReplyCard'
import { useReplyOffer } from './strips/replies/useReplyOffer'
import type { StripProps } from './strips/strip'

type StripName = 'check' | 'replies'

/** Without the phrase row the bar takes this much of its height, and the keys take the rest. */
const LONE_BAR_BONUS = 14

// The keyboard's bundle runs a module when it is first named, so these are named only when they are shown.
function Strip({ name, ...props }: StripProps & { name: StripName }) {
  return name === 'check' ? <CheckStrip {...props} /> : <ReplyCard {...props} />
}

function Phrases() {
  return <PhraseRow />
}

interface Props {
  width: number
  frame: Frame
  onOpenPanel(panel: PanelName): void
}

/** The keys, and above them the bar and the phrases or a strip in their place. */
export function TypingView({ width, frame, onOpenPanel }: Props) {
  const runtime = useKeyboard()
  const visible = useObserved(runtime, (environment) => environment.visible)
  const fieldKind = useObserved(runtime.session, (state) => state.traits.kind)
  const hasPhrases = useObserved(
    runtime.store,
    ({ settings, phrases }) => settings.phraseRowEnabled && phrases.some((phrase) => phrase.visible),
  )
  const flow = useFlow()
  const reply = useReplyOffer()
  const [isChecking, setChecking] = useState(false)

  const takesMessages = visible && fieldKind === 'text'
  if (isChecking && !takesMessages) setChecking(false)
  const strip = isChecking ? 'check' : takesMessages && reply.isOffered ? 'replies' : null
  const closeStrip = isChecking ? () => setChecking(false) : reply.dismiss

  const { isLandscape, slimRowHeight } = frame
  const barHeight = frame.barHeight + (hasPhrases || isLandscape ? 0 : LONE_BAR_BONUS)
  const hasTwoRows = hasPhrases && !isLandscape
  const topHeight = barHeight + (hasTwoRows ? PHRASE_ROW_HEIGHT : 0)
  const barWidth = hasPhrases && isLandscape ? width / 2 : width

  const bar = (
    <View style={isLandscape && [flow.row, styles.sideBySide]}>
      <View style={isLandscape && styles.half}>
        <SuggestionBar
          width={barWidth}
          height={barHeight}
          onCheck={takesMessages ? () => setChecking(true) : undefined}
        />
      </View>
      {hasPhrases && (
        <View style={isLandscape && styles.half}>
          <Boundary fallback={null}>
            <Phrases />
          </Boundary>
        </View>
      )}
    </View>
  )

  function top() {
    if (fieldKind === 'password') return <PasswordNote />
    const pieces = FIELD_PIECES[fieldKind]
    if (pieces) return <FieldChips pieces={pieces} />
    if (!strip) return bar
    return (
      <Boundary key={strip} fallback={bar}>
        <Strip name={strip} shape={isLandscape ? 'line' : hasTwoRows ? 'tall' : 'low'} onClose={closeStrip} />
      </Boundary>
    )
  }

  return (
    <>
      <View style={{ height: topHeight }}>{top()}</View>
      <KeyGrid
        session={runtime.session}
        size={{ width, height: frame.height - topHeight, slimRowHeight, headroom: topHeight }}
        catchesHighTouches={hasTwoRows && !strip}
        onOpenPanel={onOpenPanel}
      />
    </>
  )
}

const styles = StyleSheet.create({
  sideBySide: { alignItems: 'center' },
  half: { flex: 1 },
})
