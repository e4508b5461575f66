import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'

import { withWholeRanges } from '@/content/readingOrder'
import type { QueryField } from '@/engine/editing/QueryField'
import { langOfWord } from '@/engine/language'

import { useObserved } from '../../context'
import { CORNER, flowOf, Icon, IconButton, Label, useFlow, useLang, usePalette } from '../../parts'
import { GUTTER } from './Card'
import { useIslamicText } from './useIslamicText'

interface Props {
  field: QueryField
  isTyping: boolean
  onStartTyping(): void
  /** Drawn after the box. */
  children?: ReactNode
}

/** Looks like a text field, which a keyboard cannot have. Our own keys fill it. */
export function QueryBox({ field, isTyping, onStartTyping, children }: Props) {
  const query = useObserved(field, (typed) => typed)
  const text = useIslamicText().quran
  const palette = usePalette()
  const flow = useFlow()
  const lang = useLang()
  // Numbers grow to the right in both languages, and the caret follows them.
  const queryFlow = flowOf(langOfWord(query) ?? (query === '' ? lang : 'en'))
  const caret = isTyping && <View style={[styles.caret, { backgroundColor: palette.accent }]} />
  const clear = () => {
    field.clear()
    onStartTyping()
  }
  return (
    <View style={[styles.row, flow.row]}>
      <View
        style={[
          styles.box,
          flow.row,
          { backgroundColor: palette.card, borderColor: palette[isTyping ? 'accent' : 'outline'] },
        ]}
      >
        <Pressable
          role='button'
          aria-label={query ? `${text.field}: ${query}` : text.field}
          style={[styles.input, flow.row]}
          onPress={onStartTyping}
        >
          {!(isTyping && query) && <Icon name='search' size={18} color='secondaryText' />}
          <View style={[styles.typed, queryFlow.row]}>
            {query === '' && caret}
            <Label
              color={query ? 'text' : 'secondaryText'}
              numberOfLines={1}
              ellipsizeMode='head'
              style={[styles.words, query ? styles.query : styles.placeholder, queryFlow.text]}
            >
              {query === '' ? text.placeholder : withWholeRanges(query)}
            </Label>
            {query !== '' && caret}
          </View>
        </Pressable>
        {query !== '' && <IconButton icon='x' size={18} color='secondaryText' label={text.clear} onPress={clear} />}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: GUTTER, alignItems: 'center' },
  box: { flex: 1, height: 38, borderWidth: 1, borderRadius: CORNER },
  input: { flex: 1, alignItems: 'center', gap: 8, paddingHorizontal: 10 },
  // A long query runs off at its start, so that the caret stays in view. Browsers ignore `ellipsizeMode`.
  typed: { flexShrink: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  query: { flexShrink: 0, maxWidth: 10_000 },
  placeholder: { flexShrink: 1 },
  words: { lineHeight: 30 },
  caret: { width: 2, height: 20 },
})
