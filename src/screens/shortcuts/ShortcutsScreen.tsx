import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'

export function ShortcutsScreen() {
  const { t } = useTranslation()
  return <Screen title={t('tabs.Shortcuts')}>{null}</Screen>
}
