import { useRecyclingState } from '@shopify/flash-list'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, TOUCH_SIZE, useFlow } from '../../parts'
import { Card } from './Card'
import { useIslamicText } from './useIslamicText'

/** Gives a label's `numberOfLines`: this many while the card is folded, and no limit once it is open. */
type Lines = (folded: number) => number | undefined

interface Props extends Omit<ComponentProps<typeof Card>, 'children' | 'style'> {
  /** A list reuses its cards, and one that is given another item folds again. */
  itemId: string
  canFold: boolean
  heading(lines: Lines): ReactNode
  children(lines: Lines): ReactNode
}

/** A passage in a list. A long one starts folded, so that the list can be skimmed. */
export function FoldingCard({ itemId, canFold, heading, children, ...card }: Props) {
  const flow = useFlow()
  const text = useIslamicText()
  const [isOpen, setOpen] = useRecyclingState(false, [itemId])
  const lines: Lines = (folded) => (canFold && !isOpen ? folded : undefined)
  return (
    <View>
      <Card {...card} style={styles.card}>
        <View style={[styles.heading, flow.row]}>
          {heading(lines)}
          {canFold && <View style={styles.underButton} />}
        </View>
        {children(lines)}
      </Card>
      {canFold && (
        <View style={[styles.corner, flow.row]}>
          <IconButton
            icon='chevron-down'
            size={18}
            color='secondaryText'
            label={isOpen ? text.showLess : text.showAll}
            aria-expanded={isOpen}
            style={[styles.button, isOpen && styles.upsideDown]}
            onPress={() => setOpen(!isOpen)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 7, paddingBottom: 8, gap: 2 },
  heading: { gap: 8, alignItems: 'baseline' },
  underButton: { width: 20 },
  corner: { position: 'absolute', left: 0, right: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  button: { height: TOUCH_SIZE, paddingBottom: 10 },
  upsideDown: { transform: [{ scaleY: -1 }], paddingBottom: 0, paddingTop: 10 },
})
