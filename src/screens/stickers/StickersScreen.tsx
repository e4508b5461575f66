import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'

export function StickersScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Stickers')}>{null}</Screen>
}
