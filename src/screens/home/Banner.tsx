import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg'

import { Icon } from '@/components/Icon'
import { Column } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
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

/** On a lower window, the keyboard under the test field would cut through the full banner. */
const FULL_BANNER_WINDOW = 700

export function Banner({ isReady }: { isReady: boolean }) {
  const { t } = useTranslation('home')
  const { left, right } = useSafeAreaInsets()
  const isFull = useWindowDimensions().height >= FULL_BANNER_WINDOW
  const isShort = useIsShortWindow()

  return (
    <View className='bg-banner' style={{ paddingHorizontal: Math.max(left, right) }}>
      <Lattice />
      <Column className={isShort ? 'flex-row flex-wrap items-center justify-between gap-x-4 py-3' : 'gap-0.5 py-4'}>
        {isFull && (
          <Text size='small' weight='semibold' tone='bannerAmber'>
            {t('eyebrow')}
          </Text>
        )}
        <Text role='heading' size={isFull ? 'title' : 'heading'} weight='semibold' tone='onBanner'>
          {t(isReady ? 'titleReady' : 'title')}
        </Text>
        <View className='shrink flex-row items-center gap-2'>
          <Icon name='lock' tone='onBanner' size={14} />
          <Text size='small' tone='onBanner' className='shrink'>
            {t('promise')}
          </Text>
        </View>
      </Column>
    </View>
  )
}
