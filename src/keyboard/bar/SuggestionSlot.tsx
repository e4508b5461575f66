import { useEffect, useState } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import type { Suggestion } from '@/engine/editing/state'

import { useKeyboard, useObserved } from '../context'
import { CORNER, Label, usePalette } from '../parts'
import { hasArabic } from '../parts/Label'
import { useKeyboardText } from '../parts/useKeyboardText'

const FORGOTTEN_NOTICE_MS = 1200
/** More than any slot can show. Laying out a whole pasted page or expansion would stall the key. */
const MOST_SHOWN = 60

/** One of the bar's three places. */
export function SuggestionSlot({ rank }: { rank: number }) {
  const runtime = useKeyboard()
  const palette = usePalette()
  const text = useKeyboardText()
  const isEmpty = useSuggestion(rank, (suggestion) => !suggestion)
  const isLearned = useSuggestion(rank, (suggestion) => suggestion?.isLearned === true)
  const isShortcut = useSuggestion(rank, (suggestion) => suggestion?.kind === 'shortcut')
  const [hasForgotten, setForgotten] = useState(false)

  useEffect(() => {
    if (!hasForgotten) return
    const timer = setTimeout(() => setForgotten(false), FORGOTTEN_NOTICE_MS)
    return () => clearTimeout(timer)
  }, [hasForgotten])

  const withSuggestion = (act: (suggestion: Suggestion) => void) => () => {
    const suggestion = runtime.session.getState().bar[rank]
    if (!suggestion) return
    runtime.vibrate()
    act(suggestion)
  }
  const pick = withSuggestion((suggestion) => runtime.session.pick(suggestion))
  const forget = withSuggestion((suggestion) => {
    runtime.forgetWord(suggestion.text)
    setForgotten(true)
  })

  return (
    <Pressable
      role='button'
      testID={`suggestion-${rank}`}
      aria-hidden={isEmpty && !hasForgotten}
      disabled={isEmpty || hasForgotten}
      accessibilityHint={isLearned ? text.bar.holdToForget : undefined}
      onPress={pick}
      onLongPress={isLearned ? forget : undefined}
      style={({ pressed }) => [
        styles.slot,
        isShortcut && styles.wide,
        pressed && { backgroundColor: palette.functionKey },
      ]}
    >
      {hasForgotten ? (
        <Label size={14} color='secondaryText' aria-live='polite' numberOfLines={1}>
          {text.bar.forgotten}
        </Label>
      ) : (
        <Words rank={rank} />
      )}
    </Pressable>
  )
}

function Words({ rank }: { rank: number }) {
  const isPending = useSuggestion(rank, (suggestion) => suggestion?.isPending)
  const isArabic = useSuggestion(rank, (suggestion) => suggestion && hasArabic(suggestion.text))
  const trigger = useSuggestion(rank, (suggestion) => suggestion?.trigger)
  return (
    <>
      {/* A text of its own keeps the trigger's semicolon at its start, whichever way the expansion runs. */}
      {trigger && (
        <Label size={12} color='secondaryText' numberOfLines={1}>
          {trigger}
        </Label>
      )}
      <Label
        font={isArabic ? 'system' : undefined}
        weight={rank === 0 ? 'semibold' : 'regular'}
        color={isPending ? 'onTint' : 'text'}
        numberOfLines={1}
        style={styles.words}
      >
        <Characters rank={rank} />
      </Label>
    </>
  )
}

/** For most keys, this string is all that React has to redraw. */
function Characters({ rank }: { rank: number }) {
  return useSuggestion(rank, (suggestion) => {
    const shown = suggestion?.text.slice(0, MOST_SHOWN) ?? ''
    return suggestion?.kind === 'typed' ? `“${shown}”` : shown
  })
}

function useSuggestion<Detail>(rank: number, select: (suggestion: Suggestion | undefined) => Detail): Detail {
  return useObserved(useKeyboard().session, (state) => select(state.bar[rank]))
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    margin: 2,
    paddingHorizontal: 2,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  wide: { flex: 4 },
  words: { flexShrink: 1, lineHeight: 28 },
})
