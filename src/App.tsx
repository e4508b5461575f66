import './global.css'

import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { Surface } from '@/components/Surface'
import { Toasts } from '@/components/Toasts'
import { useAppFonts } from '@/hooks/useAppFonts'
import { i18n } from '@/i18n'
import { Tabs } from '@/navigation/Tabs'

export function App() {
  if (!useAppFonts()) return null
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Surface>
              <Tabs />
              <Toasts />
            </Surface>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  )
}
