import { useEffect, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import type { Suggestion } from '@/engine/editing/state'

import { useKeyboard, useObserved } from '../context'
import { CORNER, Label, usePalette } from '../parts'
import { useKeyboardText } from '../parts/useKeyboardText'

const FORGOTTEN_NOTICE_MS = 1200
/** More than any slot can show. Laying out a whole pasted page or expansion would stall the key. */
const MOST_SHOWN = 60

/** One of the bar's three places. Only its words are redrawn at each key; the button around them stays. */
export function SuggestionSlot({ rank }: { rank: number }) {
  const runtime = useKeyboard()
  const palette = usePalette()
  const text = useKeyboardText()
  const isEmpty = useObserved(runtime.session, (state) => !state.bar[rank])
  const isLearned = useObserved(runtime.session, (state) => state.bar[rank]?.isLearned ?? false)
  const isShortcut = useObserved(runtime.session, (state) => state.bar[rank]?.kind === 'shortcut')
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
    runtime.store.forgetWord(suggestion.text)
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
  const suggestion: Suggestion | undefined = useObserved(useKeyboard().session, (state) => state.bar[rank])
  if (!suggestion) return null
  const { kind, trigger, isPending } = suggestion
  const shown = suggestion.text.slice(0, MOST_SHOWN)
  const words = (
    <Label
      weight={rank === 0 ? 'semibold' : 'regular'}
      color={isPending ? 'onTint' : 'text'}
      numberOfLines={1}
      style={styles.words}
    >
      {kind === 'typed' ? `“${shown}”` : shown}
    </Label>
  )
  if (!trigger) return words
  // A text of its own keeps the trigger's semicolon at its start, whichever way the expansion runs.
  return (
    <View style={styles.shortcut}>
      <Label size={11} color='secondaryText' numberOfLines={1}>
        {trigger}
      </Label>
      {words}
    </View>
  )
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    margin: 2,
    paddingHorizontal: 2,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  wide: { flex: 4 },
  shortcut: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flexShrink: 1 },
})
