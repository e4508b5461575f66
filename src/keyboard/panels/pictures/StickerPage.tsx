import { Image, Pressable, StyleSheet } from 'react-native'

import { useKeyboard, useObserved } from '../../context'
import { CORNER, Icon, PRESSED, usePalette } from '../../parts'
import type { Sticker } from '@/sharing/records'

import { Grid } from './Grid'
import { Notices, showNotice } from './Notices'
import { usePicturesText } from './usePicturesText'
import { usePictureUri } from './usePictureUri'

const CELL_SIZE = 88

export function StickerPage() {
  const stickers = useObserved(useKeyboard().store, (state) => state.stickers)
  const text = usePicturesText()
  return (
    <>
      <Grid
        items={stickers}
        cellWidth={CELL_SIZE}
        empty={{ icon: 'sticker', message: text.noStickers }}
        renderCell={(sticker) => <StickerButton sticker={sticker} />}
      />
      <Notices />
    </>
  )
}

function StickerButton({ sticker }: { sticker: Sticker }) {
  const runtime = useKeyboard()
  const text = usePicturesText()
  const palette = usePalette()
  const thumbnail = usePictureUri(runtime.host, sticker.thumbnailPath)

  const send = async () => {
    runtime.vibrate()
    try {
      // A picture that the chat took directly is there to be seen, and needs no notice.
      if ((await runtime.host.sendSticker(sticker.filePath)) === 'copied') showNotice(text.copied)
    } catch {
      showNotice(text.copyFailed, 'failure')
    }
  }

  return (
    <Pressable
      role='button'
      aria-label={sticker.text ?? text.kinds[sticker.kind]}
      onPress={send}
      style={({ pressed }) => [styles.cell, { backgroundColor: palette.card }, pressed && PRESSED]}
    >
      {thumbnail.isMissing && <Icon name='circle-alert' color='secondaryText' />}
      {thumbnail.uri && (
        <Image
          aria-hidden
          source={{ uri: thumbnail.uri }}
          resizeMode='contain'
          onError={thumbnail.onError}
          style={styles.picture}
        />
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  cell: {
    height: CELL_SIZE - 6,
    margin: 3,
    padding: 4,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  picture: { width: '100%', height: '100%' },
})
