import type { ReactNode } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'

import type { IconName } from '@/theme/icons'

import { Icon } from './Icon'
import { SwitchMark } from './SwitchMark'
import { Text } from './Text'

interface RowText {
  title: string
  detail?: string
}

export function RowLabel({ title, detail }: RowText) {
  return (
    <View className='shrink grow'>
      <Text weight='medium'>{title}</Text>
      {detail && (
        <Text size='small' tone='secondaryText'>
          {detail}
        </Text>
      )}
    </View>
  )
}

/** A list row that answers to a tap anywhere on it. */
export function PressableRow(props: PressableProps & { children: ReactNode }) {
  return (
    <Pressable
      role='button'
      {...props}
      className='min-h-14 grow flex-row items-center gap-3 bg-card px-4 py-3 active:bg-tint web:-outline-offset-2'
    />
  )
}

interface LinkRowProps extends RowText {
  icon?: IconName
  role?: 'button' | 'link'
  onPress: () => void
}

/** A row that leads somewhere. */
export function LinkRow({ icon = 'chevron-right', role = 'button', onPress, ...text }: LinkRowProps) {
  return (
    <PressableRow role={role} onPress={onPress}>
      <RowLabel {...text} />
      <Icon name={icon} tone='secondaryText' size={18} />
    </PressableRow>
  )
}

interface SwitchRowProps extends RowText {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ value, onChange, title, detail }: SwitchRowProps) {
  return (
    <PressableRow
      role='switch'
      aria-checked={value}
      aria-label={title}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
    >
      <RowLabel title={title} detail={detail} />
      <SwitchMark isOn={value} />
    </PressableRow>
  )
}
