import { createContext, use } from 'react'

import { type Palette, PALETTES } from '@/theme/palette'

/** Set by `Surface`, so that each of a long list's texts need not listen to the system. */
export const PaletteContext = createContext(PALETTES.light)

/** The system scheme's colours, for props that a class cannot reach. */
export function usePalette(): Palette {
  return use(PaletteContext)
}
