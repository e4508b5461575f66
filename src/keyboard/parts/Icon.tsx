import { Image } from 'react-native'

import type { Palette } from '@/theme/palette'

import pictures from './iconPictures.json'
import { usePalette } from './usePalette'

/** To add one, list it in `scripts/icons/sources.ts` and run `npm run icons`. */
export type KeyboardIconName = Exclude<keyof typeof pictures, 'lattice'>

interface Props {
  name: KeyboardIconName
  size?: number
  color?: keyof Palette
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const palette = usePalette()
  return (
    <Image
      aria-hidden
      source={{ uri: pictures[name] }}
      tintColor={palette[color]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  )
}
