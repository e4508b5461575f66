import { memo, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ShiftState } from '@/engine/editing/state'
import type { Box } from '@/engine/layout/box'
import { standalone } from '@/engine/layout/characters'
import type { KeyLayout } from '@/engine/layout/geometry'
import { type AlternativesMenu, previewBox } from '@/engine/layout/popups'
import type { TouchTracker } from '@/engine/touch/TouchTracker'
import type { TouchFeedback } from '@/engine/touch/types'

import { useObserved } from '../context'
import { CORNER, Label, SELF_CONTAINED, usePalette } from '../parts'
import { hasArabic } from '../parts/Label'
import { characterSize, shownAs } from './appearance'
import { Trail } from './Trail'

interface Look {
  layout: KeyLayout
  shift: ShiftState
}

/**
 * All that a finger changes on the keys. A lifted finger's marks are only made clear, and the next finger reuses
 * their views, so that the frame which shows the letter has nothing else to lay out or paint.
 */
export function Feedback({ tracker, layout, shift }: Look & { tracker: TouchTracker }) {
  const feedback = useObserved(tracker, (state) => state)
  const [last, setLast] = useState({ feedback, layout, shift })
  const isDown = feedback.kind !== 'none'
  if (isDown && feedback !== last.feedback) setLast({ feedback, layout, shift })
  return (
    <View aria-hidden testID='touch-feedback' style={[StyleSheet.absoluteFill, styles.layer, !isDown && styles.clear]}>
      <Marks {...last} />
    </View>
  )
}

/** The pressed key with its preview or its alternatives, or a swipe's trail. */
const Marks = memo(function Marks({ feedback, layout, shift }: Look & { feedback: TouchFeedback }) {
  const palette = usePalette()
  if (feedback.kind === 'none') return null
  if (feedback.kind === 'trail') return <Trail points={feedback.points} bounds={layout.size} />

  const { key, face } = feedback.placed
  // A preview would show a password to anyone looking on, and a number pad's keys are large already.
  const hasPreview =
    feedback.kind === 'pressed' && key.kind === 'text' && !['password', 'number'].includes(layout.choice.fieldKind)
  return (
    <>
      <View style={[styles.pressed, face, { backgroundColor: palette.text }]} />
      {hasPreview && (
        <Bubble testID='key-preview' box={previewBox(layout, feedback.placed)}>
          <Label font='system' size={characterSize(layout) + 8}>
            {shownAs(key.text, shift, layout.choice)}
          </Label>
        </Bubble>
      )}
      {feedback.kind === 'alternatives' && (
        <Menu menu={feedback.menu} chosen={feedback.chosen} layout={layout} shift={shift} />
      )}
    </>
  )
})

function Bubble({ box, testID, children }: { box: Box; testID: string; children: ReactNode }) {
  const palette = usePalette()
  return (
    <View
      testID={testID}
      style={[styles.bubble, box, { backgroundColor: palette.letterKey, outlineColor: palette.keyEdge }]}
    >
      {children}
    </View>
  )
}

function Menu({ menu, chosen, layout, shift }: Look & { menu: AlternativesMenu; chosen: string | null }) {
  const palette = usePalette()
  const size = characterSize(layout)
  // Vowel marks are tiny beside their dotted circle, and ".com" is wide.
  const sizeOf = (text: string) => (standalone(text) !== text ? size + 7 : text.length > 2 ? 16 : size + 3)
  return (
    <Bubble testID='key-alternatives' box={menu.box}>
      {menu.cells.map(({ text, box }) => (
        <View
          key={text}
          testID={`alternative-${text}`}
          style={[
            styles.cell,
            { ...box, left: box.left - menu.box.left, top: box.top - menu.box.top },
            text === chosen && { backgroundColor: palette.accent },
          ]}
        >
          <Label
            font='system'
            size={sizeOf(text)}
            color={text === chosen ? 'onAccent' : 'text'}
            style={hasArabic(text) && styles.lifted}
          >
            {shownAs(text, shift, layout.choice)}
          </Label>
        </View>
      ))}
    </Bubble>
  )
}

const centred = { position: 'absolute', alignItems: 'center', justifyContent: 'center' } as const

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', ...SELF_CONTAINED },
  clear: { opacity: 0 },
  pressed: { position: 'absolute', borderRadius: CORNER, opacity: 0.16 },
  bubble: { ...centred, borderRadius: CORNER + 3, outlineWidth: 1, outlineStyle: 'solid' },
  // Arabic letters hang further below the line.
  lifted: { bottom: 3 },
  cell: { ...centred, borderRadius: CORNER },
})
