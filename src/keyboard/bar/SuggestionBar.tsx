import { StyleSheet, View } from 'react-native'

import { useKeyboard, useObserved } from '../context'
import { IconButton, SELF_CONTAINED, TOUCH_SIZE, useLang, usePalette } from '../parts'
import { useKeyboardText } from '../parts/useKeyboardText'
import { SuggestionSlot } from './SuggestionSlot'

/** Which suggestion each slot holds, from the left: the best in the middle, and the second where reading starts. */
const RANKS = { en: [1, 0, 2], ar: [2, 0, 1] }
const DIVIDER_WIDTH = 1

interface Props {
  width: number
  height: number
  /** Absent in a field that holds no message. */
  onCheck?(): void
}

export function SuggestionBar({ width, height, onCheck }: Props) {
  const ranks = RANKS[useLang()]
  const text = useKeyboardText()
  const palette = usePalette()
  const isEmpty = useObserved(useKeyboard().session, (state) => state.bar.length === 0)
  const share = (width - (onCheck ? TOUCH_SIZE : 0)) / ranks.length - DIVIDER_WIDTH
  const divider = <View style={[styles.divider, !isEmpty && { backgroundColor: palette.rule }]} />
  return (
    <View style={{ height }}>
      <View testID='suggestion-bar' style={[StyleSheet.absoluteFill, styles.bar]}>
        <SuggestionSlot rank={ranks[0]} share={share} />
        {divider}
        <SuggestionSlot rank={ranks[1]} share={share} />
        {divider}
        <SuggestionSlot rank={ranks[2]} share={share} />
        {onCheck && divider}
        {onCheck && (
          <IconButton
            icon='spell-check'
            label={text.bar.check}
            testID='check-button'
            size={20}
            color='onTint'
            onPress={onCheck}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden', ...SELF_CONTAINED },
  divider: { width: DIVIDER_WIDTH, height: 18, alignSelf: 'center' },
})
