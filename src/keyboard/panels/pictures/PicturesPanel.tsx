import { useState } from 'react'
import { View } from 'react-native'

import { useKeyboard, useObserved } from '../../context'
import { PanelHeader, Segments } from '../../parts'
import type { PanelProps } from '../PanelProps'
import { EmojiPage } from './EmojiPage'
import { StickerPage } from './StickerPage'
import { usePicturesText } from './usePicturesText'

type Page = 'stickers' | 'emoji'

/** Stickers, which need Full Access, and emoji, for which iOS has a keyboard of its own. */
export function PicturesPanel({ frame: { height }, onClose }: PanelProps) {
  const runtime = useKeyboard()
  const text = usePicturesText()
  const fullAccess = useObserved(runtime, (environment) => environment.fullAccess)
  const [chosen, choose] = useState<Page>(runtime.store.getState().stickers.length > 0 ? 'stickers' : 'emoji')

  const pages: Page[] = []
  if (fullAccess) pages.push('stickers')
  if (runtime.host.platform !== 'ios') pages.push('emoji')
  const page = pages.includes(chosen) ? chosen : pages[0]

  return (
    <View testID='pictures-panel' style={{ height }}>
      <PanelHeader onBack={onClose} title={text[page]} hasBackspace>
        {pages.length > 1 ? (
          <Segments options={pages.map((value) => ({ value, label: text[value] }))} value={page} onChange={choose} />
        ) : undefined}
      </PanelHeader>
      {page === 'stickers' && <StickerPage />}
      {page === 'emoji' && <EmojiPage />}
    </View>
  )
}
