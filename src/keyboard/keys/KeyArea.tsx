import { useState } from 'react'
import { View } from 'react-native'

import type { TypingSession } from '@/engine/editing/TypingSession'

import { PANEL_HEADER_HEIGHT } from '../parts'
import { KeyGrid } from './KeyGrid'

interface Props {
  session: TypingSession
  height: number
  onEnter?(): void
}

/** Four rows of keys for a search field inside a panel. */
export function KeyArea({ session, height, onEnter }: Props) {
  const [width, setWidth] = useState(0)
  const size = { width, height, slimRowHeight: 0, headroom: PANEL_HEADER_HEIGHT }
  return (
    <View style={{ height, zIndex: 1 }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <KeyGrid session={session} size={size} onEnter={onEnter} />}
    </View>
  )
}
