import { useEffect, useState } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import type { Suggestion } from '@/engine/editing/state'

import { useKeyboard, useObserved } from '../context'
import { CORNER, Label, OVERLAPPED_TAPS, usePalette } from '../parts'
import { hasArabic } from '../parts/Label'
import { useKeyboardText } from '../parts/useKeyboardText'

const FORGOTTEN_NOTICE_MS = 1200
/** More than any slot can show. Laying out a whole pasted page or expansion would stall the key. */
const MOST_SHOWN = 60

const MARGIN = 2
/** About the room that a letter takes at the usual size. */
const LETTER_WIDTH = 9.5
/** How much of its share a side keeps when the best word needs more than its own. */
const LEAST_OF_SHARE = 0.7

interface Props {
  rank: number
  /** The width of a slot while all three are equal. */
  share: number
}

/** One of the bar's three places. The best word's grows, since space may apply that word and it must be read whole. */
export function SuggestionSlot({ rank, share }: Props) {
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
      {...OVERLAPPED_TAPS}
      onPress={pick}
      onLongPress={isLearned ? forget : undefined}
      style={({ pressed }) => [
        styles.slot,
        rank === 0
          ? { flexShrink: 1, minWidth: share - 2 * MARGIN }
          : { flex: isShortcut ? 4 : 1, minWidth: isEmpty ? 0 : share * LEAST_OF_SHARE },
        pressed && { backgroundColor: palette.functionKey },
      ]}
    >
      {hasForgotten ? (
        <Label size={14} color='secondaryText' aria-live='polite' numberOfLines={1}>
          {text.bar.forgotten}
        </Label>
      ) : (
        <Words rank={rank} share={share} />
      )}
    </Pressable>
  )
}

function Words({ rank, share }: Props) {
  const isLong = useSuggestion(rank, (suggestion) => shownText(suggestion).length * LETTER_WIDTH > share)
  const isPending = useSuggestion(rank, (suggestion) => suggestion?.isPending)
  const isArabic = useSuggestion(rank, (suggestion) => suggestion && hasArabic(suggestion.text))
  const trigger = useSuggestion(rank, (suggestion) => suggestion?.trigger)
  return (
    <>
      {/* A text of its own keeps the trigger's semicolon at its start, whichever way the expansion runs. */}
      {trigger && (
        <Label size={11} color='secondaryText' numberOfLines={1} style={styles.trigger}>
          {trigger}
        </Label>
      )}
      <Label
        size={trigger ? 14 : isLong ? 13 : 16}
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
  return useSuggestion(rank, shownText)
}

function shownText(suggestion: Suggestion | undefined): string {
  const shown = suggestion?.text.slice(0, MOST_SHOWN) ?? ''
  if (suggestion?.kind !== 'typed') return shown
  return hasArabic(shown) ? `«${shown}»` : `“${shown}”`
}

function useSuggestion<Detail>(rank: number, select: (suggestion: Suggestion | undefined) => Detail): Detail {
  return useObserved(useKeyboard().session, (state) => select(state.bar[rank]))
}

const styles = StyleSheet.create({
  slot: {
    margin: MARGIN,
    paddingHorizontal: 2,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // The two lines overlap, since each keeps room for Arabic's marks and tails.
  trigger: { maxWidth: '100%', lineHeight: 18, marginBottom: -6 },
  words: { maxWidth: '100%', lineHeight: 28 },
})
