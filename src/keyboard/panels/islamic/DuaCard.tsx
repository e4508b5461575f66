import { StyleSheet } from 'react-native'

import { creditedTranslation, type DuaEntry, duaWithTranslation } from '@/content/dua/dua'

import { fillIn, Label, LEFT_TO_RIGHT, RIGHT_TO_LEFT, useFlow, useInsertPassage, useLang } from '../../parts'
import { FoldingCard } from './FoldingCard'
import { useIslamicText } from './useIslamicText'

/** About two lines of vowelled Arabic. */
const FOLD_ABOVE = 130

export function DuaCard({ entry }: { entry: DuaEntry }) {
  const { id, arabic, transliteration, counts, note, source, number } = entry
  const lang = useLang()
  const flow = useFlow()
  const text = useIslamicText().dua
  const insert = useInsertPassage()

  return (
    <FoldingCard
      itemId={id}
      testID={`dua-${id}`}
      canFold={arabic.length > FOLD_ABOVE}
      disabled={arabic === ''}
      onPress={() => insert(arabic)}
      onLongPress={() => insert(duaWithTranslation(entry))}
      heading={(lines) => (
        <>
          {counts[0] > 1 && (
            <Label size={12} weight='semibold' color='onTint' style={flow.text}>
              {counts.map((times) => `×${times}`).join(' ')}
            </Label>
          )}
          <Label size={12} weight='medium' color='amber' numberOfLines={lines(1)} style={[styles.source, flow.text]}>
            {`${fillIn(text.entry, { number })} · ${source[lang]}`}
          </Label>
        </>
      )}
    >
      {(lines) => (
        <>
          {arabic !== '' && (
            <>
              <Label font='dua' size={21} numberOfLines={lines(2)} style={[styles.arabic, RIGHT_TO_LEFT.text]}>
                {arabic}
              </Label>
              <Label size={13} color='secondaryText' numberOfLines={lines(1)} style={[styles.line, LEFT_TO_RIGHT.text]}>
                {transliteration}
              </Label>
              <Label size={14} numberOfLines={lines(1)} style={[styles.line, LEFT_TO_RIGHT.text]}>
                {creditedTranslation(entry)}
              </Label>
            </>
          )}
          {note && (
            <Label size={13} color='onTint' numberOfLines={lines(1)} style={[styles.note, flow.text]}>
              {note[lang]}
            </Label>
          )}
        </>
      )}
    </FoldingCard>
  )
}

const styles = StyleSheet.create({
  source: { flex: 1, lineHeight: 20 },
  arabic: { lineHeight: 38 },
  line: { lineHeight: 19 },
  note: { lineHeight: 21 },
})
