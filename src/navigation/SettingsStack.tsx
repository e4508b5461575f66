import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { SettingsRoutes } from '@/screens/routes'
import { CreditsScreen } from '@/screens/settings/CreditsScreen'
import { PhrasesScreen } from '@/screens/settings/PhrasesScreen'
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { TranslationScreen } from '@/screens/settings/TranslationScreen'

const Stack = createNativeStackNavigator<SettingsRoutes>()

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name='Overview' component={SettingsScreen} />
      <Stack.Screen name='Phrases' component={PhrasesScreen} />
      <Stack.Screen name='Translation' component={TranslationScreen} />
      <Stack.Screen name='Privacy' component={PrivacyScreen} />
      <Stack.Screen name='Credits' component={CreditsScreen} />
    </Stack.Navigator>
  )
}
