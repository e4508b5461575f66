import { StyleSheet } from 'react-native'

import { Label } from '../../parts'

export function SmallPrint({ children }: { children: string }) {
  return (
    <Label size={12} color='secondaryText' style={styles.smallPrint}>
      {children}
    </Label>
  )
}

const styles = StyleSheet.create({
  smallPrint: { textAlign: 'center', lineHeight: 16, paddingVertical: 5, paddingHorizontal: 12 },
})
