import { useRecyclingState } from '@shopify/flash-list'
import { type ReactNode, useCallback, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'

import { Text } from './Text'

const BUTTON_WIDTH = 96
const SLOP = 10
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1

let closeOpenRow: (() => void) | undefined

/** Only one row is open at a time. */
function replaceOpenRow(close: () => void): void {
  closeOpenRow?.()
  closeOpenRow = close
}

function DeleteButton({ width, onPress }: { width: SharedValue<number>; onPress: () => void }) {
  const { t } = useTranslation()
  const style = useAnimatedStyle(() => ({ width: width.get(), overflow: 'hidden' }))
  return (
    <Animated.View style={style}>
      <Pressable
        role='button'
        onPress={onPress}
        className='grow justify-center bg-error active:opacity-70'
        style={{ width: BUTTON_WIDTH }}
      >
        <Text size='small' weight='semibold' tone='onError' align='center' maxFontSizeMultiplier={1.8}>
          {t('delete')}
        </Text>
      </Pressable>
    </Animated.View>
  )
}

interface SwipeToDeleteProps {
  /** A list reuses its rows, and a row that shows another item starts closed. */
  itemId: string
  className: string
  onDelete: () => void
  /**
   * An open row is narrower, so it should keep to one line.
   * It should ignore presses, since a mouse ends its drag with one.
   */
  children: (isOpen: boolean) => ReactNode
}

/**
 * A swipe towards a row's start uncovers Delete. Gesture Handler's own `Swipeable` follows the system's direction
 * rather than the app's, and mounts its animations in every row, which makes a list slow to open.
 */
export function SwipeToDelete({ itemId, className, onDelete, children }: SwipeToDeleteProps) {
  const towardsStart = useInterfaceLang().direction === 'rtl' ? 1 : -1
  const row = useRef<View>(null)
  // An open row keeps the height that it had, so that the list holds still under the finger.
  const [openHeight, setOpenHeight] = useRecyclingState<number | undefined>(undefined, [itemId])
  const isOpen = openHeight !== undefined
  const width = useSharedValue(0)

  const close = useCallback(() => setOpenHeight(undefined), [setOpenHeight])
  const open = useCallback(() => {
    replaceOpenRow(close)
    row.current?.measure((_x, _y, _width, height) => setOpenHeight(height))
  }, [close, setOpenHeight])

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        // eslint-disable-next-line react-hooks/refs -- the builder only keeps this handler, and does not call it
        .onStart(() => {
          if (isOpen) return
          width.set(0)
          scheduleOnRN(open)
        })
        .onChange(({ changeX }) => width.set(clamp(width.get() + changeX * towardsStart, 0, BUTTON_WIDTH)))
        .onEnd(({ velocityX }) => {
          const staysOpen = width.get() + velocityX * towardsStart * FLICK_SECONDS > BUTTON_WIDTH / 2
          width.set(
            withTiming(staysOpen ? BUTTON_WIDTH : 0, { duration: 150 }, (isFinished) => {
              if (isFinished && !staysOpen) scheduleOnRN(close)
            }),
          )
        }),
    [isOpen, open, close, towardsStart, width],
  )

  return (
    <GestureDetector gesture={pan} touchAction='pan-y'>
      <View className={`flex-row ${className}`} collapsable={false}>
        <View ref={row} collapsable={false} className='flex-1' style={{ minHeight: openHeight }}>
          {children(isOpen)}
          {isOpen && <Pressable aria-hidden tabIndex={-1} className='absolute inset-0' onPress={close} />}
        </View>
        {isOpen && <DeleteButton width={width} onPress={onDelete} />}
      </View>
    </GestureDetector>
  )
}
