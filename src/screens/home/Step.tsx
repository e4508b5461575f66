import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'

interface StepProps {
  number: number
  title: string
  detail: string
  status?: string
  /** At the end of the title's line, in place of a status. */
  control?: ReactNode
  isDone?: boolean
}

export function Step({ number, title, detail, status, control, isDone = false }: StepProps) {
  const { t } = useTranslation()
  return (
    <View className='flex-row gap-3 px-4 py-3'>
      <View
        aria-hidden
        className={`min-h-7 min-w-7 items-center justify-center self-start rounded-full border ${isDone ? 'border-accent bg-accent' : 'border-outline bg-transparent'}`}
      >
        {isDone ? (
          <Icon name='check' tone='onAccent' size={16} />
        ) : (
          <Text size='small' weight='semibold'>
            {t('number', { value: number })}
          </Text>
        )}
      </View>
      <View className='flex-1 gap-0.5'>
        <View className='min-h-7 flex-row flex-wrap content-center items-center justify-between gap-x-2'>
          <Text role='heading' aria-level={2} weight='semibold' className='shrink'>
            {title}
          </Text>
          {control}
          {status && (
            <View className={`rounded px-2 py-0.5 ${isDone ? 'bg-tint' : 'bg-page'}`}>
              <Text size='caption' weight='semibold' tone={isDone ? 'onTint' : 'secondaryText'} aria-live='polite'>
                {status}
              </Text>
            </View>
          )}
        </View>
        <Text size='small' tone='secondaryText'>
          {detail}
        </Text>
      </View>
    </View>
  )
}
