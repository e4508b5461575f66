import { memo } from 'react'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { usePalette } from '@/hooks/usePalette'
import { type IconName, iconSvg } from '@/theme/icons'
import type { Palette } from '@/theme/palette'

import { IconShape } from './IconShape'

const POINTS_ALONG_THE_LINE: readonly IconName[] = ['arrow-left', 'arrow-up-right', 'chevron-right']

interface IconProps {
  name: IconName
  tone?: keyof Palette
  size?: number
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 20 }: IconProps) {
  const color = usePalette()[tone]
  const isMirrored = useInterfaceLang().direction === 'rtl' && POINTS_ALONG_THE_LINE.includes(name)
  return <IconShape svg={iconSvg(name)} size={size} color={color} isMirrored={isMirrored} />
})
