import { Switch, View } from 'react-native'

import { usePalette } from '@/hooks/usePalette'

/** The platform's switch, only shown: the row around it takes the tap and speaks for it. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  const palette = usePalette()
  return (
    <View aria-hidden pointerEvents='none'>
      <Switch
        value={isOn}
        trackColor={{ true: palette.accent, false: palette.outline }}
        thumbColor={palette.onBanner}
      />
    </View>
  )
}
