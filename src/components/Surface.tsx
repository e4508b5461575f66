import { vars } from 'nativewind'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useColorScheme, View } from 'react-native'

import { InterfaceLangContext } from '@/hooks/useInterfaceLang'
import { PaletteContext } from '@/hooks/usePalette'
import { PALETTES } from '@/theme/palette'

import { Directed } from './Directed'

/**
 * Gives its children the system's colours and the interface's direction, with no restart when either changes.
 * The app has one, and so has each dialog, since a dialog is drawn outside the app's own views.
 */
export function Surface({ children }: { children: ReactNode }) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light']
  const lang = useTranslation().i18n.language === 'ar' ? 'ar' : 'en'
  const colours = useMemo(() => vars(palette), [palette])

  return (
    <PaletteContext value={palette}>
      <InterfaceLangContext value={lang}>
        <View className='flex-1' style={colours}>
          <Directed lang={lang} className='flex-1'>
            {children}
          </Directed>
        </View>
      </InterfaceLangContext>
    </PaletteContext>
  )
}
