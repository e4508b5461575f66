import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { Label } from '../../parts'
import { GUTTER } from './Card'
import { useIslamicText } from './useIslamicText'

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  /** Small print after the last card. */
  footnote?: string
  /** In landscape the hint goes to the end of the list, to leave room for the cards. */
  isShort: boolean
}

const Gap = () => <View style={styles.gap} />

export function CardList<Item>({ footnote, isShort, ...list }: Props<Item>) {
  const hint = <SmallPrint>{useIslamicText().insertHint}</SmallPrint>
  return (
    <View style={styles.fill}>
      <FlashList
        {...list}
        contentContainerStyle={styles.cards}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={
          <>
            {isShort && hint}
            {footnote && <SmallPrint>{footnote}</SmallPrint>}
          </>
        }
      />
      {!isShort && hint}
    </View>
  )
}

export function SmallPrint({ children }: { children: string }) {
  return (
    <Label size={12} color='secondaryText' style={styles.smallPrint}>
      {children}
    </Label>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { paddingHorizontal: GUTTER },
  gap: { height: GUTTER },
  smallPrint: { textAlign: 'center', lineHeight: 16, paddingVertical: 5, paddingHorizontal: 12 },
})
