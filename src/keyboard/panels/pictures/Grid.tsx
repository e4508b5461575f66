import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type KeyboardIconName, Label } from '../../parts'

interface Props<Item> {
  items: readonly Item[]
  /** Cells are at least this wide, and share what is left over. */
  cellWidth: number
  renderCell(item: Item): ReactElement
  empty: { icon: KeyboardIconName; message: string }
}

/** Draws only the cells in view, since a keyboard has little memory for pictures. */
export function Grid<Item>({ items, cellWidth, renderCell, empty }: Props<Item>) {
  const [columns, setColumns] = useState(0)
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setColumns(Math.floor(nativeEvent.layout.width / cellWidth))}
    >
      {items.length === 0 ? (
        <View style={styles.empty}>
          <Icon name={empty.icon} size={28} color='secondaryText' />
          <Label size={14} color='secondaryText' style={styles.message}>
            {empty.message}
          </Label>
        </View>
      ) : (
        columns > 0 && (
          <FlashList
            data={items}
            numColumns={columns}
            drawDistance={cellWidth * 2}
            keyboardShouldPersistTaps='always'
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => renderCell(item)}
          />
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: 4 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingHorizontal: 32 },
  message: { textAlign: 'center', lineHeight: 21 },
})
