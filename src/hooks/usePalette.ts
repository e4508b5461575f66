import { useColorScheme } from 'react-native'

import { type Palette, PALETTES } from '@/theme/palette'

/** The system scheme's colours, for props that a class cannot reach. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light']
}
