import { Platform, View, type ViewProps } from 'react-native'

import type { Direction } from '@/i18n/direction'

/** A view whose children lay out in the given direction. The browser takes it as an attribute, phones as a style. */
export function Directed({ direction, style, ...props }: ViewProps & { direction: Direction }) {
  const directionProps = Platform.OS === 'web' ? { dir: direction, style } : { style: [{ direction }, style] }
  return <View {...props} {...directionProps} />
}
