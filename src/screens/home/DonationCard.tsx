import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/Icon'
import { openLink } from '@/components/openLink'
import { PressableRow, RowLabel } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'

import { donationUrl } from './donationUrl'

const URL = donationUrl(process.env.EXPO_PUBLIC_DONATION_URL)

export function DonationCard() {
  const { t } = useTranslation('home')
  if (URL === null) return null

  return (
    <RowGroup>
      <PressableRow role='link' onPress={() => openLink(URL)}>
        <RowLabel title={t('donate.title')} detail={t('donate.detail')} />
        <Icon name='hand-heart' tone='accent' size={24} />
      </PressableRow>
    </RowGroup>
  )
}
