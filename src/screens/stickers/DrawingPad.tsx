import { type Dispatch, type SetStateAction, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Svg, { G, Path } from 'react-native-svg'

import { Failure } from '@/components/Failure'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toasts'
import type { Point } from '@/engine/layout/letterRows'
import { MAX_STROKES, PAD } from '@/services/stickers/art/drawing'
import { pathData } from '@/services/stickers/art/geometry'

import { LAYERS, penProps } from './pen'
import { useStrokeGesture } from './useStrokeGesture'

interface DrawingPadProps {
  strokes: Point[][]
  color: string
  disabled: boolean
  onChange: Dispatch<SetStateAction<Point[][]>>
  /** Told when a finger comes down and lifts, so that the page can hold still. */
  onDrawingChange: (isDrawing: boolean) => void
}

export function DrawingPad({ strokes, color, disabled, onChange, onDrawingChange }: DrawingPadProps) {
  const { t } = useTranslation(['stickers', 'common'])
  const isFull = strokes.length >= MAX_STROKES
  const isEmpty = strokes.length === 0
  const { gesture, onLayout, unfinished } = useStrokeGesture({
    enabled: !disabled && !isFull,
    onDrawingChange,
    onStroke: (stroke) => onChange((drawn) => [...drawn, stroke].slice(0, MAX_STROKES)),
  })
  const finished = useMemo(() => pathData(strokes), [strokes])

  const clear = () => {
    onChange([])
    showToast(t('cleared'), {
      label: t('common:undo'),
      onPress: () => onChange((since) => [...strokes, ...since].slice(0, MAX_STROKES)),
    })
  }

  return (
    <View className='w-full max-w-dialog self-center'>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role='img'
          aria-label={t('pad')}
          onLayout={onLayout}
          className='items-center justify-center gap-2 overflow-hidden rounded border border-outline bg-card'
          style={{ aspectRatio: PAD.width / PAD.height }}
        >
          {isEmpty && !unfinished && (
            <>
              <Icon name='pencil' tone='secondaryText' size={24} />
              <Text size='small' tone='secondaryText' align='center'>
                {t('padHint')}
              </Text>
            </>
          )}
          <Svg viewBox={`0 0 ${PAD.width} ${PAD.height}`} width='100%' height='100%' style={StyleSheet.absoluteFill}>
            {LAYERS.map((layer) => (
              <G key={layer} {...penProps(layer, color, PAD.penWidth)}>
                {!isEmpty && <Path d={finished} />}
                {unfinished && <Path d={pathData([unfinished])} />}
              </G>
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <View className='flex-row items-center'>
        <View className='flex-1'>
          {isFull ? (
            <Failure message={t('strokeLimit', { limit: MAX_STROKES })} />
          ) : (
            <Text size='small' tone='secondaryText'>
              {t('strokes', { used: strokes.length, limit: MAX_STROKES })}
            </Text>
          )}
        </View>
        <IconButton
          icon='undo-2'
          label={t('undoStroke')}
          disabled={disabled || isEmpty}
          onPress={() => onChange((drawn) => drawn.slice(0, -1))}
        />
        <IconButton icon='eraser' label={t('clear')} disabled={disabled || isEmpty} onPress={clear} />
      </View>
    </View>
  )
}
