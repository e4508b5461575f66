import { type GestureResponderEvent, Pressable } from 'react-native'

import type { IconName } from '@/theme/icons'

import { Icon } from './Icon'

interface IconButtonProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress: (event: GestureResponderEvent) => void
  disabled?: boolean
}

export function IconButton({ icon, label, onPress, disabled = false }: IconButtonProps) {
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded active:bg-tint ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} tone='secondaryText' />
    </Pressable>
  )
}
