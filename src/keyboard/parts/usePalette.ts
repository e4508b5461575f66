import { type Palette, PALETTES } from '@/theme/palette'

import { useKeyboard, useObserved } from '../context'

/** The colours of the scheme that the host reports. `Appearance` cannot be trusted in a keyboard. */
export function usePalette(): Palette {
  return PALETTES[useObserved(useKeyboard(), (environment) => environment.scheme)]
}
