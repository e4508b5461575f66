import { View } from 'react-native'

/** Drawn, because the browser's switch is an input of its own and cannot sit inside a row that is one. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  return (
    <View className={`h-7 w-12 justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-accent' : 'bg-outline'}`}>
      <View className='h-6 w-6 rounded-full bg-onBanner' />
    </View>
  )
}
