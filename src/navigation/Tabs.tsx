import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { enableScreens } from 'react-native-screens'

import { StorageAlert } from '@/components/StorageAlert'
import { Toasts } from '@/components/Toasts'
import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { usePalette } from '@/hooks/usePalette'
import { HomeScreen } from '@/screens/home/HomeScreen'
import type { TabRoutes } from '@/screens/routes'
import { ShortcutsScreen } from '@/screens/shortcuts/ShortcutsScreen'
import { StickersScreen } from '@/screens/stickers/StickersScreen'
import { WordsScreen } from '@/screens/words/WordsScreen'
import { refreshFromKeyboard, useAppDispatch } from '@/store'

import { SettingsStack } from './SettingsStack'
import { TabBar } from './TabBar'

// Off by default in the browser, where the Tab key would then wander into the hidden screens.
enableScreens()

const Tab = createBottomTabNavigator<TabRoutes>()

export function Tabs() {
  const { t } = useTranslation()
  const { direction } = useInterfaceLang()
  const dispatch = useAppDispatch()
  const { page } = usePalette()

  return (
    <NavigationContainer
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Tab.Navigator
        screenListeners={{ focus: () => void dispatch(refreshFromKeyboard()) }}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <>
            {children}
            <Toasts />
          </>
        )}
        tabBar={(props) => (
          <>
            <StorageAlert />
            <TabBar {...props} />
          </>
        )}
      >
        <Tab.Screen name='Home' component={HomeScreen} />
        <Tab.Screen name='Shortcuts' component={ShortcutsScreen} />
        <Tab.Screen name='Words' component={WordsScreen} />
        <Tab.Screen name='Stickers' component={StickersScreen} />
        <Tab.Screen name='Settings' component={SettingsStack} />
      </Tab.Navigator>
    </NavigationContainer>
  )
}
