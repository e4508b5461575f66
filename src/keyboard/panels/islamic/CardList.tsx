import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { GUTTER } from './Card'
import { SmallPrint } from './SmallPrint'
import { useIslamicText } from './useIslamicText'

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  /** Small print after the last card. */
  footnote?: string
  /** In landscape the hint goes to the end of the list, to leave room for the cards. */
  isLandscape: boolean
}

const Gap = () => <View style={styles.gap} />

export function CardList<Item>({ footnote, isLandscape, ...list }: Props<Item>) {
  const hint = <SmallPrint>{useIslamicText().insertHint}</SmallPrint>
  return (
    <View style={styles.fill}>
      <FlashList
        {...list}
        contentContainerStyle={styles.cards}
        ItemSeparatorComponent={Gap}
        ListFooterComponent={
          <>
            {isLandscape && hint}
            {footnote && <SmallPrint>{footnote}</SmallPrint>}
          </>
        }
      />
      {!isLandscape && hint}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cards: { paddingHorizontal: GUTTER },
  gap: { height: GUTTER },
})
