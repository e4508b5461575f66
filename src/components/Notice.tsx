import { View } from 'react-native'

import type { IconName } from '@/theme/icons'

import { Icon } from './Icon'
import { Text } from './Text'

/** A tinted card for something that the user should know before reading on. */
export function Notice({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View className='flex-row items-center gap-4 rounded bg-tint p-4'>
      <View className='flex-1 gap-1'>
        <Text weight='semibold' tone='onTint'>
          {title}
        </Text>
        <Text size='small'>{detail}</Text>
      </View>
      <Icon name={icon} tone='onTint' size={24} />
    </View>
  )
}
