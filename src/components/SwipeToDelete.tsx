import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { I18nManager, Pressable } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'

import { Directed } from './Directed'
import { Text } from './Text'

interface SwipeToDeleteProps {
  /** A list reuses its rows, and a row that shows another item starts closed. */
  itemId: string
  onDelete: () => void
  /** An open row should ignore presses, since the drag that opens it and the tap that closes it both end in one. */
  children: (isOpen: boolean) => ReactNode
}

/** Slides a row towards its start to uncover Delete. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation()
  const { direction } = useInterfaceLang()
  const swipeable = useRef<SwipeableMethods>(null)
  const [openId, setOpenId] = useState<string | null>(null)
  const isOpen = openId === itemId

  useEffect(() => {
    if (openId !== null && !isOpen) swipeable.current?.close()
  }, [openId, isOpen])

  const renderDelete = () => (
    <Pressable
      role='button'
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={onDelete}
      className='min-w-20 justify-center bg-error px-4 active:opacity-70'
    >
      <Text size='small' weight='semibold' tone='onError' align='center'>
        {t('delete')}
      </Text>
    </Pressable>
  )

  return (
    // The library measures its sides by the system's direction, which the app's language may not share.
    <Directed direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
      <Swipeable
        ref={swipeable}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderDelete : undefined}
        renderRightActions={direction === 'ltr' ? renderDelete : undefined}
        onSwipeableOpenStartDrag={() => setOpenId(itemId)}
        onSwipeableClose={() => setOpenId(null)}
      >
        <Directed direction={direction}>{children(isOpen)}</Directed>
      </Swipeable>
    </Directed>
  )
}
