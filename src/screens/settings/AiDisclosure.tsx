import { useTranslation } from 'react-i18next'

import { Text } from '@/components/Text'
import { AI_TEXT_LIMIT } from '@/engine/check/protocol'
import { DAILY_AI_CHECKS } from '@/sharing/quota'

/** The same words stand before the switch and on the privacy page. */
export function AiDisclosure() {
  const { t } = useTranslation('privacy')
  return (
    <>
      <Text>{t('ai.sent', { characters: AI_TEXT_LIMIT })}</Text>
      <Text>{t('ai.provider')}</Text>
      <Text>{t('ai.kept')}</Text>
      <Text>{t('ai.limit', { limit: DAILY_AI_CHECKS })}</Text>
    </>
  )
}
