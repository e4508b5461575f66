import { Pressable } from 'react-native'

import type { IconName } from '@/theme/icons'

import { Icon } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  solid: { box: 'border-accent bg-accent', tone: 'onAccent' },
  outlined: { box: 'border-outline', tone: 'text' },
  danger: { box: 'border-error', tone: 'error' },
  quietDanger: { box: 'border-transparent', tone: 'error' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  /** Puts the icon after the label, as for a button that leaves the app. */
  iconAtEnd?: boolean
  /** 44 high rather than 48, for a header. */
  compact?: boolean
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  iconAtEnd = false,
  compact = false,
  disabled = false,
  className = '',
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant]
  const layout = `${iconAtEnd ? 'flex-row-reverse' : 'flex-row'} ${compact ? 'min-h-11' : 'min-h-12'}`

  return (
    <Pressable
      role='button'
      disabled={disabled}
      onPress={onPress}
      className={`items-center justify-center gap-2 rounded border px-4 py-1 active:opacity-70 ${layout} ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text weight='semibold' tone={tone} align='center' className='shrink'>
        {label}
      </Text>
    </Pressable>
  )
}
