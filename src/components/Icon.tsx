import { memo } from 'react'
import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { usePalette } from '@/hooks/usePalette'
import { type IconName, iconSvg } from '@/theme/icons'
import type { Palette } from '@/theme/palette'

const POINTS_ALONG_THE_LINE: readonly IconName[] = ['arrow-left', 'arrow-up-right', 'chevron-right']
const MIRRORED = { transform: [{ scaleX: -1 }] }

interface IconProps {
  name: IconName
  tone?: keyof Palette
  size?: number
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 20 }: IconProps) {
  const color = usePalette()[tone]
  const isMirrored = useInterfaceLang().direction === 'rtl' && POINTS_ALONG_THE_LINE.includes(name)
  return (
    <View aria-hidden style={isMirrored && MIRRORED}>
      <SvgXml xml={iconSvg(name)} width={size} height={size} color={color} />
    </View>
  )
})
