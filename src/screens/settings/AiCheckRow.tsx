import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Dialog } from '@/components/Dialog'
import { SwitchRow } from '@/components/Row'
import { Text } from '@/components/Text'
import { useToday } from '@/keyboard/parts/useToday'
import { DAILY_AI_CHECKS } from '@/sharing/quota'
import {
  selectKeyboardStatus,
  selectRemainingAiChecks,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@/store'

import { AiDisclosure } from './AiDisclosure'

const HAS_RELAY = Boolean(process.env.EXPO_PUBLIC_RELAY_URL)

export function AiCheckRow() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const { aiCheckEnabled } = useAppSelector(selectSettings)
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const today = useToday().getTime()
  const left = useAppSelector((state) => selectRemainingAiChecks(state, today))
  const [isAsking, setAsking] = useState(false)

  const decide = (isEnabled: boolean) => {
    setAsking(false)
    dispatch(updateSettings({ aiCheckEnabled: isEnabled }))
  }

  return (
    <>
      <SwitchRow
        title={t('ai.title')}
        detail={t('ai.detail')}
        value={aiCheckEnabled}
        onChange={(isEnabled) => (isEnabled ? setAsking(true) : decide(false))}
      />
      <View className='px-4 pb-3'>
        <Text size='small' weight='medium' tone='onTint'>
          {t('ai.remaining', { left, limit: DAILY_AI_CHECKS })}
        </Text>
        {aiCheckEnabled && !(HAS_RELAY && fullAccess) && (
          <Text size='small' weight='medium' tone='amber'>
            {t(HAS_RELAY ? 'ai.needsAccess' : 'ai.noRelay')}
          </Text>
        )}
      </View>
      {isAsking && (
        <Dialog
          title={t('ai.disclosureTitle')}
          onClose={() => setAsking(false)}
          actions={[
            { label: t('ai.keepOff'), variant: 'outlined', onPress: () => setAsking(false) },
            { label: t('ai.turnOn'), onPress: () => decide(true) },
          ]}
        >
          <AiDisclosure />
        </Dialog>
      )}
    </>
  )
}
