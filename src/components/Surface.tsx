import { vars } from 'nativewind'
import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { usePalette } from '@/hooks/usePalette'

import { Directed } from './Directed'

/**
 * Gives the colour classes their values and lays its children out in the interface's direction, with no restart.
 * The app has one, and so has each dialog, since a dialog is drawn outside the app's own views.
 */
export function Surface({ children }: { children: ReactNode }) {
  const palette = usePalette()
  const { direction } = useInterfaceLang()
  const colours = useMemo(() => vars(palette), [palette])

  return (
    <View className='flex-1' style={colours}>
      <Directed direction={direction} className='flex-1'>
        {children}
      </Directed>
    </View>
  )
}
