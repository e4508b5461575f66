import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FIELD_PIECES } from '@/engine/layout/characters'
import type { Frame } from '@/engine/layout/frame'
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

type StripName = 'check' | 'replies'

/** Without the phrase row the bar takes this much of its height, and the keys take the rest. */
const LONE_BAR_BONUS = 10

// The keyboard's bundle runs a module when it is first named, so these are named only when they are shown.
function Strip({ name, ...props }: { name: StripName; height: number; onClose(): void }) {
  return name === 'check' ? <CheckStrip {...props} /> : <ReplyCard {...props} />
}

function Phrases({ height }: { height: number }) {
  return <PhraseRow height={height} />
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
  const hasPhrases = useObserved(runtime.store, (state) => state.settings.phraseRowEnabled)
  const flow = useFlow()
  const reply = useReplyOffer()
  const [isChecking, setChecking] = useState(false)

  const takesMessages = visible && fieldKind === 'text'
  if (isChecking && !takesMessages) setChecking(false)
  const strip = isChecking ? 'check' : takesMessages && reply.isOffered ? 'replies' : null
  const closeStrip = isChecking ? () => setChecking(false) : reply.dismiss

  const { isLandscape, phraseRowHeight, stripHeight, slimRowHeight } = frame
  const barHeight = frame.barHeight + (hasPhrases || isLandscape ? 0 : LONE_BAR_BONUS)
  const hasTwoRows = hasPhrases && !isLandscape
  const topHeight = strip || hasTwoRows ? stripHeight : barHeight

  const bar = (
    <View style={isLandscape && [flow.row, styles.sideBySide]}>
      <View style={isLandscape && styles.half}>
        <SuggestionBar height={barHeight} onCheck={takesMessages ? () => setChecking(true) : undefined} />
      </View>
      {hasPhrases && (
        <View style={isLandscape && styles.half}>
          <Boundary fallback={null}>
            <Phrases height={phraseRowHeight} />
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
        <Strip name={strip} height={stripHeight} onClose={closeStrip} />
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
