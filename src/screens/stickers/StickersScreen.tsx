import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { Screen } from '@/components/Screen'
import { pickPhoto } from '@/services/stickers/photo'

import { SavedStickers } from './SavedStickers'
import { StickerEditor } from './StickerEditor'
import { useAddSticker } from './useAddSticker'

const A_PHOTO = { kind: 'photo', text: null, strokes: null, animation: null, color: null } as const

export function StickersScreen() {
  const { t } = useTranslation(['stickers', 'common'])
  const add = useAddSticker()
  const [isDrawing, setDrawing] = useState(false)
  const [photoStatus, setPhotoStatus] = useState<'idle' | 'adding' | 'photo' | 'save'>('idle')

  const addPhoto = async () => {
    setPhotoStatus('adding')
    let failingStep: 'photo' | 'save' = 'photo'
    try {
      const picture = await pickPhoto()
      failingStep = 'save'
      if (picture) await add(picture, A_PHOTO, t('photoAdded'))
      setPhotoStatus('idle')
    } catch {
      setPhotoStatus(failingStep)
    }
  }

  return (
    <Screen
      title={t('common:tabs.Stickers')}
      subtitle={t('subtitle')}
      scrollEnabled={!isDrawing}
      action={
        <Button
          label={t('addPhoto')}
          variant='outlined'
          icon='image'
          compact
          disabled={photoStatus === 'adding'}
          onPress={addPhoto}
        />
      }
    >
      {(photoStatus === 'photo' || photoStatus === 'save') && <Failure message={t(`errors.${photoStatus}`)} />}
      <StickerEditor onDrawingChange={setDrawing} />
      <SavedStickers />
    </Screen>
  )
}
