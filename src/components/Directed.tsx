import { View, type ViewProps } from 'react-native'

import type { Lang } from '@/engine/language'
import { flowing } from '@/keyboard/parts/flow'

/** A view whose children lay out in a language's direction. */
export function Directed({ lang, style, ...props }: ViewProps & { lang: Lang }) {
  return <View {...props} {...flowing(lang, style)} />
}
