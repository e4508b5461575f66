import { useTranslation } from 'react-i18next'

import { formatHijri, hijriDateOf } from '@/content/hijri/hijri'
import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { useToday } from '@/keyboard/parts/useToday'
import { selectSettings, updateSettings, useAppDispatch, useAppSelector } from '@/store'

import { ChoiceRow } from './SettingRows'

const OFFSETS = [-2, -1, 0, 1, 2]

export function HijriRow() {
  const { t } = useTranslation(['settings', 'common'])
  const dispatch = useAppDispatch()
  const { lang } = useInterfaceLang()
  const { hijriOffset } = useAppSelector(selectSettings)
  const date = hijriDateOf(useToday(), hijriOffset)
  const signOf = (days: number) => (days === 0 ? '' : days < 0 ? '−' : '+')

  return (
    <ChoiceRow
      label={t('hijri.title')}
      detail={date ? t('hijri.today', { date: formatHijri(date, lang, true) }) : undefined}
      choices={OFFSETS.map((days) => ({
        value: days,
        label: signOf(days) + t('common:number', { value: Math.abs(days) }),
      }))}
      value={hijriOffset}
      onChange={(days) => dispatch(updateSettings({ hijriOffset: days }))}
    />
  )
}
