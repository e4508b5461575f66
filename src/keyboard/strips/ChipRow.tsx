import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

/** A strip's chips, which scroll sideways. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='always'
      style={styles.scroller}
    >
      <View style={styles.row}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
