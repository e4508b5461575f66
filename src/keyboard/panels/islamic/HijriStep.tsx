import type { ComponentProps } from 'react'

import { MAX_HIJRI_OFFSET } from '@/content/hijri/hijri'

import { useKeyboard, useObserved } from '../../context'
import { IconButton } from '../../parts'
import { useIslamicText } from './useIslamicText'

interface Props extends Pick<ComponentProps<typeof IconButton>, 'size' | 'color'> {
  days: 1 | -1
}

/** Moves the Hijri date by a day, as far as the setting allows. */
export function HijriStep({ days, ...look }: Props) {
  const { store } = useKeyboard()
  const offset = useObserved(store, (state) => state.settings.hijriOffset)
  const text = useIslamicText().hijri
  return (
    <IconButton
      {...look}
      icon={days > 0 ? 'plus' : 'minus'}
      label={days > 0 ? text.later : text.earlier}
      disabled={offset * days >= MAX_HIJRI_OFFSET}
      onPress={() => store.updateSettings({ hijriOffset: offset + days })}
    />
  )
}
