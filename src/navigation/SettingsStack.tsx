import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'

export function SettingsStack() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Settings')}>{null}</Screen>
}
