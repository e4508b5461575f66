import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import type { PlacedKey } from '@/engine/layout/geometry'
import { type Key, textKey } from '@/engine/layout/keys'

import { CORNER, Icon, Label, usePalette } from '../parts'
import type { KeyLook } from './appearance'
import { screenReaderProps } from './TouchSurface'

interface Props extends KeyLook {
  placed: PlacedKey
  onActivate(key: Key): void
}

/** A key at rest. Fingers are the touch surface's business, and what they press is drawn over it. */
export const KeyCap = memo(function KeyCap({ placed: { key, face }, onActivate, ...look }: Props) {
  const palette = usePalette()
  const activate = (alternative?: string) => onActivate(alternative ? textKey(alternative) : key)
  const isRaised = look.fill !== null && look.fill !== 'chip'
  return (
    <View
      role='button'
      aria-label={look.spoken}
      testID={`key-${key.id}`}
      {...screenReaderProps(activate, key.kind === 'text' ? key.alternatives : [])}
      style={[
        styles.key,
        face,
        look.fill && { backgroundColor: palette[look.fill] },
        isRaised && { boxShadow: `0 1px 0 ${palette.keyEdge}` },
      ]}
    >
      {look.icon ? (
        <Icon name={look.icon} size={look.size} color={look.ink} />
      ) : (
        <Label
          font='system'
          size={look.size}
          weight={look.isBold ? 'medium' : 'regular'}
          color={look.ink}
          style={[styles.caption, { bottom: look.rise }]}
        >
          {look.caption}
        </Label>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  key: { position: 'absolute', borderRadius: CORNER, alignItems: 'center', justifyContent: 'center' },
  caption: { includeFontPadding: false },
})
