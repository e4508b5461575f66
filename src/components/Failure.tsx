import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

/** What went wrong, beside the control that it concerns. A screen reader says it at once. */
export function Failure({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
  return (
    <View role='alert' className='flex-row items-center gap-2'>
      <Icon name='circle-alert' tone='error' size={16} />
      <Text size='small' tone='error' className='flex-1'>
        {message}
      </Text>
    </View>
  )
}
