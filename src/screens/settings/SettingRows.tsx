import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RowLabel, SwitchRow } from '@/components/Row'
import { SegmentedControl } from '@/components/SegmentedControl'
import { selectSettings, updateSettings, useAppDispatch, useAppSelector } from '@/store'

type SwitchName = 'autocorrect' | 'capitaliseIslamic' | 'swipe' | 'haptics' | 'phraseRowEnabled'

export function SettingSwitch({ name }: { name: SwitchName }) {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  return (
    <SwitchRow
      title={t(`${name}.title`)}
      detail={t(`${name}.detail`)}
      value={useAppSelector(selectSettings)[name]}
      onChange={(value) => dispatch(updateSettings({ [name]: value }))}
    />
  )
}

export function ChoiceRow<Value>({
  detail,
  ...control
}: ComponentProps<typeof SegmentedControl<Value>> & { detail?: string }) {
  return (
    <View className='gap-2 px-4 pb-4 pt-3'>
      <RowLabel title={control.label} detail={detail} />
      <SegmentedControl {...control} />
    </View>
  )
}
