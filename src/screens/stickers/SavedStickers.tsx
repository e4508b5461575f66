import { useIsFocused } from '@react-navigation/native'
import { Image } from 'expo-image'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { SectionTitle } from '@/components/RowGroup'
import { Text } from '@/components/Text'
import { isolate } from '@/i18n/direction'
import { usePictureUri } from '@/keyboard/panels/pictures/usePictureUri'
import { pictureFiles } from '@/services/stickers/pictureFiles'
import type { Sticker } from '@/sharing/records'
import { deleteSticker, selectKeyboardStatus, selectStickers, useAppDispatch, useAppSelector } from '@/store'

/** Each moving picture keeps a decoder busy, so older stickers show their stills. */
const MOST_MOVING = 18
const PICTURES = { pictureUri: pictureFiles.uri }

export const SavedStickers = memo(function SavedStickers() {
  const { t } = useTranslation(['stickers', 'common'])
  const dispatch = useAppDispatch()
  const stickers = useAppSelector(selectStickers)
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const isFocused = useIsFocused()
  const mayMove = !useReducedMotion() && isFocused
  const [doomed, setDoomed] = useState<Sticker | null>(null)

  return (
    <View className='pt-2'>
      <SectionTitle>{t('yours')}</SectionTitle>
      {stickers.length === 0 ? (
        <EmptyState icon='sticker' message={t('empty')} detail={t('emptyDetail')} />
      ) : (
        <View className='gap-3'>
          <View role='list' className='-m-1 flex-row flex-wrap'>
            {stickers.map((sticker, index) => (
              <Tile key={sticker.id} sticker={sticker} moves={mayMove && index < MOST_MOVING} onDelete={setDoomed} />
            ))}
          </View>
          {!fullAccess && <Notice icon='lock' title={t('noAccess.title')} detail={t('noAccess.detail')} />}
        </View>
      )}
      {doomed && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('common:delete')}
          onCancel={() => setDoomed(null)}
          onConfirm={() => {
            setDoomed(null)
            dispatch(deleteSticker(doomed.id))
          }}
        />
      )}
    </View>
  )
})

interface TileProps {
  sticker: Sticker
  moves: boolean
  onDelete: (sticker: Sticker) => void
}

function Tile({ sticker, moves, onDelete }: TileProps) {
  const { t } = useTranslation('stickers')
  const { uri, isMissing, onError } = usePictureUri(PICTURES, moves ? sticker.filePath : sticker.thumbnailPath)
  const name = sticker.text ?? t(`kinds.${sticker.kind}`)

  return (
    <View role='listitem' className='w-1/3 p-1 sm:w-1/5'>
      <View className='items-center rounded bg-card'>
        <View className='aspect-square w-full justify-center p-2'>
          {uri && (
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={name}
              // A copy in the disk cache would outlive a deleted photo.
              cachePolicy='memory'
              contentFit='contain'
              onError={onError}
              style={{ flex: 1 }}
            />
          )}
          {isMissing && (
            <Text size='caption' tone='secondaryText' align='center'>
              {t('missing')}
            </Text>
          )}
        </View>
        <View className='w-full items-center border-t border-divider'>
          <IconButton
            icon='trash-2'
            label={t('deleteNamed', { name: isolate(name) })}
            onPress={() => onDelete(sticker)}
          />
        </View>
      </View>
    </View>
  )
}
