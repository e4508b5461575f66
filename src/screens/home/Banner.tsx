import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'

import { Icon } from '@/components/Icon'
import { Column } from '@/components/Screen'
import { Text } from '@/components/Text'
import { LATTICE } from '@/theme/lattice'
import { PALETTES } from '@/theme/palette'

function Lattice() {
  return (
    <View aria-hidden className='absolute inset-0'>
      <Svg width='100%' height='100%' opacity={LATTICE.opacity}>
        <Defs>
          <Pattern id='lattice' patternUnits='userSpaceOnUse' width={LATTICE.tile} height={LATTICE.tile}>
            <Path d={LATTICE.path} fill='none' stroke={PALETTES.dark.accent} strokeWidth={LATTICE.strokeWidth} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill='url(#lattice)' />
      </Svg>
    </View>
  )
}

export function Banner({ isReady }: { isReady: boolean }) {
  const { t } = useTranslation('home')
  const { left, right } = useSafeAreaInsets()

  return (
    <View className='bg-banner' style={{ paddingHorizontal: Math.max(left, right) }}>
      <Lattice />
      <Column className='gap-1 py-5'>
        <Text size='small' weight='semibold' tone='bannerAmber'>
          {t('eyebrow')}
        </Text>
        <Text role='heading' size='title' weight='semibold' tone='onBanner'>
          {t(isReady ? 'titleReady' : 'title')}
        </Text>
        <View className='flex-row items-center gap-2'>
          <Icon name='lock' tone='onBanner' size={14} />
          <Text size='small' tone='onBanner' className='shrink'>
            {t('promise')}
          </Text>
        </View>
      </Column>
    </View>
  )
}
