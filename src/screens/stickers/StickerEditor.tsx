import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, type TextInput, View } from 'react-native'

import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { Field } from '@/components/Field'
import { SectionTitle } from '@/components/RowGroup'
import { SegmentedControl } from '@/components/SegmentedControl'
import type { Point } from '@/engine/layout/letterRows'
import { INKS } from '@/services/stickers/art/art'
import { drawingArt } from '@/services/stickers/art/drawing'
import { exportGif } from '@/services/stickers/gif/exportGif'
import type { StickerAnimation } from '@/sharing/records'
import { MAX_STICKER_LENGTH } from '@/validation/sticker'

import { DrawingPad } from './DrawingPad'
import { InkPicker } from './InkPicker'
import { StickerPreview } from './StickerPreview'
import { useAddSticker } from './useAddSticker'
import { useTypedWords } from './useTypedWords'

const KINDS = ['drawn', 'typed'] as const
const ANIMATIONS: StickerAnimation[] = ['pulse', 'bounce', 'writeOn']

export function StickerEditor({ onDrawingChange }: { onDrawingChange: (isDrawing: boolean) => void }) {
  const { t } = useTranslation('stickers')
  const add = useAddSticker()
  const [kind, setKind] = useState<(typeof KINDS)[number]>('drawn')
  const [strokes, setStrokes] = useState<Point[][]>([])
  const [color, setColor] = useState(INKS.teal)
  const [animation, setAnimation] = useState<StickerAnimation>('pulse')
  const [failure, setFailure] = useState<'noDrawing' | 'save' | null>(null)
  const [isSaving, setSaving] = useState(false)
  // State would come too late to stop a second tap in the same frame.
  const isBusy = useRef(false)
  const wordsInput = useRef<TextInput>(null)

  const words = useTypedWords(() => save())
  const drawing = useMemo(() => (strokes.length > 0 ? drawingArt(strokes) : null), [strokes])
  const isDrawn = kind === 'drawn'
  const art = isDrawn ? drawing : words.art

  async function save(): Promise<void> {
    if (isBusy.current) return
    if (!art) return isDrawn ? setFailure('noDrawing') : words.form.setFieldError('text', t('errors.noText'))
    isBusy.current = true
    setSaving(true)
    setFailure(null)
    Keyboard.dismiss()
    try {
      const source = { kind, animation, color, text: isDrawn ? null : words.text, strokes: isDrawn ? strokes : null }
      await add(await exportGif(art, animation, color), source, t('saved'))
      if (isDrawn) setStrokes([])
      else words.form.resetForm()
    } catch {
      setFailure('save')
    }
    setSaving(false)
    isBusy.current = false
  }

  function submitWords(): Promise<void> {
    // On a small screen, the field and its error can be out of sight of the button.
    if (!art) wordsInput.current?.focus()
    return words.form.submitForm()
  }

  return (
    <View className='gap-4'>
      <SegmentedControl
        label={t('kindLabel')}
        choices={KINDS.map((value) => ({ value, label: t(`ways.${value}`) }))}
        value={kind}
        onChange={(chosen) => {
          setKind(chosen)
          setFailure(null)
          if (chosen === 'typed') words.loadFonts()
        }}
      />
      {isDrawn ? (
        <DrawingPad
          strokes={strokes}
          color={color}
          disabled={isSaving}
          onDrawingChange={onDrawingChange}
          onChange={(change) => {
            setStrokes(change)
            setFailure(null)
          }}
        />
      ) : (
        <Field
          ref={wordsInput}
          label={t('words')}
          hint={t('wordsHint')}
          error={words.error}
          counter={{ text: words.text, limit: MAX_STICKER_LENGTH }}
          value={words.form.values.text}
          onChangeText={words.form.handleChange('text')}
          readOnly={isSaving}
          autoComplete='off'
          enterKeyHint='done'
        />
      )}
      <View className='flex-row gap-4'>
        <View>
          <SectionTitle>{t('preview')}</SectionTitle>
          <StickerPreview art={art} color={color} animation={animation} />
        </View>
        <View className='flex-1'>
          <SectionTitle>{t('colour')}</SectionTitle>
          <InkPicker value={color} onChange={setColor} />
        </View>
      </View>
      <View>
        <SectionTitle>{t('animation')}</SectionTitle>
        <SegmentedControl
          label={t('animation')}
          choices={ANIMATIONS.map((value) => ({ value, label: t(`animations.${value}`) }))}
          value={animation}
          onChange={setAnimation}
        />
      </View>
      {failure && <Failure message={t(`errors.${failure}`)} />}
      <Button
        label={t(isSaving ? 'saving' : 'save')}
        disabled={isSaving || (!isDrawn && !words.isReady)}
        onPress={() => void (isDrawn ? save() : submitWords())}
      />
    </View>
  )
}
