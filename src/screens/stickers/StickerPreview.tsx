import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import Svg, { G, Path, type PathProps } from 'react-native-svg'

import { Icon } from '@/components/Icon'
import { type Art, STICKER_SIZE } from '@/services/stickers/art/art'
import { pathData } from '@/services/stickers/art/geometry'
import { LOOP_MS, poseAt } from '@/services/stickers/art/motion'
import type { StickerAnimation } from '@/sharing/records'

import { LAYERS, penProps } from './pen'

const SIZE = 120
const AnimatedPath = Animated.createAnimatedComponent(Path)

interface Look {
  color: string
  animation: StickerAnimation
}

export function StickerPreview({ art, ...look }: Look & { art: Art | null }) {
  const { t } = useTranslation('stickers')
  const isFocused = useIsFocused()
  return (
    <View
      accessible
      role='img'
      aria-label={t('preview')}
      className='h-32 w-32 items-center justify-center rounded bg-divider'
    >
      {art && isFocused ? <MovingArt art={art} {...look} /> : <Icon name='sticker' tone='secondaryText' size={28} />}
    </View>
  )
}

function MovingArt({ art, color, animation }: Look & { art: Art }) {
  const phase = useSharedValue(0)
  useEffect(() => {
    // It moves even under "reduce motion", since showing the motion is all that it is for.
    const loop = withTiming(1, { duration: LOOP_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
    phase.set(0)
    phase.set(withRepeat(loop, -1, false, undefined, ReduceMotion.Never))
    return () => cancelAnimation(phase)
  }, [phase, animation])

  const partsShown = useDerivedValue(() => poseAt(animation, phase.get()).partsShown)
  const placement = useAnimatedStyle(() => {
    const { scaleX, scaleY, shiftY } = poseAt(animation, phase.get())
    return { transform: [{ translateY: shiftY * SIZE }, { scaleX }, { scaleY }] }
  })
  const parts = useMemo(
    () => art.parts.map(({ lines, areas }) => ({ lines: pathData(lines), areas: pathData(areas) })),
    [art],
  )

  return (
    <Animated.View style={placement}>
      <Svg viewBox={`0 0 ${STICKER_SIZE} ${STICKER_SIZE}`} width={SIZE} height={SIZE}>
        {LAYERS.map((layer) => (
          <G key={layer} {...penProps(layer, color, art.penWidth)}>
            {parts.map(
              ({ lines }, index) => lines !== '' && <PartPath key={index} d={lines} {...{ index, partsShown }} />,
            )}
          </G>
        ))}
        <G fill={color}>
          {parts.map(
            ({ areas }, index) => areas !== '' && <PartPath key={index} d={areas} {...{ index, partsShown }} />,
          )}
        </G>
      </Svg>
    </Animated.View>
  )
}

function PartPath({ d, index, partsShown }: { d: string; index: number; partsShown: DerivedValue<number> }) {
  const visibility = useAnimatedProps<PathProps>(() => ({ opacity: index < partsShown.get() ? 1 : 0 }))
  return <AnimatedPath d={d} animatedProps={visibility} />
}
