import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'

export function WordsScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Words')}>{null}</Screen>
}
