import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { selectSettings, useAppSelector } from '@/store'

import type { SettingsPageProps } from '../routes'
import { AiCheckRow } from './AiCheckRow'
import { AiDisclosure } from './AiDisclosure'

function Passage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <RowGroup title={title}>
      <View className='gap-3 p-4'>{children}</View>
    </RowGroup>
  )
}

export function PrivacyScreen({ navigation }: SettingsPageProps) {
  const { t } = useTranslation('privacy')
  const ai = useAppSelector(selectSettings).aiCheckEnabled ? 'on' : 'off'

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Notice icon='shield-check' title={t(`now.${ai}.title`)} detail={t(`now.${ai}.detail`)} />
      <RowGroup>
        <AiCheckRow />
      </RowGroup>
      <Passage title={t('stays.title')}>
        <Text>{t('stays.typing')}</Text>
        <Text>{t('stays.data')}</Text>
        <Text>{t('stays.clipboard')}</Text>
        <Text>{t('stays.tracking')}</Text>
      </Passage>
      <Passage title={t('ai.title')}>
        <AiDisclosure />
      </Passage>
      <Passage title={t('fullAccess.title')}>
        <Text>{t('fullAccess.uses')}</Text>
        <Text>{t('fullAccess.without')}</Text>
      </Passage>
    </Screen>
  )
}
