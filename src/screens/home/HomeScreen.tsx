import { ScrollView, View } from 'react-native'

import { KeyboardTryout } from '@/components/tryout/KeyboardTryout'

export function HomeScreen() {
  return (
    <View className='flex-1 bg-page'>
      <ScrollView />
      <KeyboardTryout />
    </View>
  )
}
