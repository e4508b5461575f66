import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Column } from '@/components/Screen'
import { KeyboardTryout } from '@/components/tryout/KeyboardTryout'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { selectKeyboardStatus, useAppSelector } from '@/store'

import { Banner } from './Banner'
import { DonationCard } from './DonationCard'
import { SetupSteps } from './SetupSteps'

/** A component of its own, so that a change of tab does not redraw all of Home. */
function BannerStatusBar() {
  return useIsFocused() && <StatusBar style='light' />
}

export function HomeScreen() {
  const { keyboardAdded } = useAppSelector(selectKeyboardStatus)
  const { top, left, right } = useSafeAreaInsets()
  const clearOfNotch = { paddingHorizontal: Math.max(left, right) }
  const isShort = useIsShortWindow()

  return (
    <KeyboardAvoidingView role='main' behavior='padding' style={{ flex: 1 }}>
      <BannerStatusBar />
      <View className='bg-banner' style={{ height: top }} />
      <ScrollView keyboardShouldPersistTaps='handled' className='flex-1'>
        <Banner isReady={keyboardAdded} />
        <View style={clearOfNotch}>
          <Column className='gap-4 py-4'>
            <SetupSteps />
            <DonationCard />
          </Column>
        </View>
      </ScrollView>
      <View style={clearOfNotch}>
        <View className={`w-full self-center ${isShort ? '' : 'max-w-column'}`}>
          <KeyboardTryout />
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}
