import type { ReactNode } from 'react'
import { Platform, ScrollView, StyleSheet, View, type ViewProps } from 'react-native'

/** Props that lay a view out from the right or the left. A phone is told by a style, a browser by an attribute. */
export function flowing(isRtl: boolean, style: ViewProps['style']): ViewProps {
  const direction = isRtl ? 'rtl' : 'ltr'
  return Platform.OS === 'web' ? { style, ...{ dir: direction } } : { style: [style, { direction }] }
}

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
