import { View } from 'react-native'

import type { IconName } from '@/theme/icons'

import { Icon } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  message: string
  /** What to do next. */
  detail?: string
}

export function EmptyState({ icon, message, detail }: EmptyStateProps) {
  return (
    <View className='items-center gap-2 px-4 py-10'>
      <View className='mb-2 h-14 w-14 items-center justify-center rounded-full bg-tint'>
        <Icon name={icon} tone='onTint' size={26} />
      </View>
      <Text weight='semibold' align='center' className='web:text-balance' aria-live='polite'>
        {message}
      </Text>
      {detail && (
        <Text size='small' tone='secondaryText' align='center' className='web:text-balance'>
          {detail}
        </Text>
      )}
    </View>
  )
}
