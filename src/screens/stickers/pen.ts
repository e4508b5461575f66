import type { PathProps } from 'react-native-svg'

import { BORDER } from '@/services/stickers/art/art'

/** Every border is drawn before any ink, so that none covers a neighbouring stroke. */
export const LAYERS = ['border', 'ink'] as const
type Layer = (typeof LAYERS)[number]

/** How lines look in one layer, as in the exported picture. */
export function penProps(layer: Layer, color: string, penWidth: number): PathProps {
  return {
    fill: 'none',
    stroke: layer === 'ink' ? color : BORDER.color,
    strokeWidth: layer === 'ink' ? penWidth : penWidth + 2 * BORDER.width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  }
}
