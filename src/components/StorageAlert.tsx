import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { saveChanges, selectLoadFailed, selectSaveFailed, useAppDispatch, useAppSelector } from '@/store'

import { Button } from './Button'
import { Icon } from './Icon'
import { Column } from './Screen'
import { Text } from './Text'

/** Stays above the tabs for as long as something is unsaved or unread. */
export function StorageAlert() {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const saveFailed = useAppSelector(selectSaveFailed)
  const loadFailed = useAppSelector(selectLoadFailed)
  if (!saveFailed && !loadFailed) return null

  return (
    <View role='alert' aria-live='assertive' className='border-t-2 border-error bg-card'>
      <Column className='flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 py-2'>
        <Icon name='circle-alert' tone='error' />
        <Text size='small' className='min-w-[50%] flex-1'>
          {t(loadFailed ? 'loadFailed' : 'saveFailed')}
        </Text>
        <Button label={t('retry')} variant='outlined' compact onPress={() => void dispatch(saveChanges())} />
      </Column>
    </View>
  )
}
