import './global.css'

import { StatusBar } from 'expo-status-bar'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { Surface } from '@/components/Surface'
import { useStartup } from '@/hooks/useStartup'
import { i18n } from '@/i18n'
import { Tabs } from '@/navigation/Tabs'
import { store } from '@/store'

export function App() {
  if (!useStartup()) return null

  return (
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Surface>
                <StatusBar style='auto' />
                <Tabs />
              </Surface>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </StoreProvider>
  )
}
