import { useRecyclingState } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { creditedTranslation, type DuaEntry, duaWithTranslation } from '@/content/dua/dua'

import { fillIn, IconButton, Label, TOUCH_SIZE, useLang } from '../../parts'
import { Card } from './Card'
import { LEFT_TO_RIGHT, RIGHT_TO_LEFT, useFlow } from './flow'
import { useInsertPassage } from './useInsertPassage'
import { useIslamicText } from './useIslamicText'

/** About two lines of vowelled Arabic. A longer entry starts folded, so that the list can be skimmed. */
const FOLD_ABOVE = 130

export function DuaCard({ entry }: { entry: DuaEntry }) {
  const { arabic, transliteration, counts, note, source, number } = entry
  const lang = useLang()
  const flow = useFlow()
  const text = useIslamicText().dua
  const insert = useInsertPassage()
  const [isOpen, setOpen] = useRecyclingState(false, [entry.id])
  const canFold = arabic.length > FOLD_ABOVE
  const lines = (folded: number) => (canFold && !isOpen ? folded : undefined)
  const count = counts.map((times) => `×${times}`).join(' ')

  return (
    <View>
      <Card
        testID={`dua-${entry.id}`}
        disabled={arabic === ''}
        style={styles.card}
        onPress={() => insert(arabic)}
        onLongPress={() => insert(duaWithTranslation(entry))}
      >
        <View style={[styles.heading, flow.row]}>
          <Label size={12} weight='semibold' color='onTint' style={flow.text}>
            {count}
          </Label>
          <Label size={12} weight='medium' color='amber' numberOfLines={lines(1)} style={[styles.source, flow.text]}>
            {`${fillIn(text.entry, { number })} · ${source[lang]}`}
          </Label>
          {canFold && <View style={styles.underFoldButton} />}
        </View>
        {arabic !== '' && (
          <>
            <Label font='dua' size={21} numberOfLines={lines(2)} style={[styles.arabic, RIGHT_TO_LEFT.text]}>
              {arabic}
            </Label>
            <Label size={13} color='secondaryText' numberOfLines={lines(1)} style={[styles.latin, LEFT_TO_RIGHT.text]}>
              {transliteration}
            </Label>
            <Label size={14} numberOfLines={lines(1)} style={[styles.latin, LEFT_TO_RIGHT.text]}>
              {creditedTranslation(entry)}
            </Label>
          </>
        )}
        {note && (
          <Label size={13} color='onTint' numberOfLines={lines(1)} style={[styles.latin, flow.text]}>
            {note[lang]}
          </Label>
        )}
      </Card>
      {canFold && (
        <IconButton
          icon='chevron-down'
          size={18}
          color='secondaryText'
          label={isOpen ? text.showLess : text.showAll}
          aria-expanded={isOpen}
          style={[styles.foldButton, lang === 'ar' ? styles.left : styles.right, isOpen && styles.upsideDown]}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 7, paddingBottom: 8, gap: 2 },
  heading: { gap: 8, alignItems: 'baseline' },
  source: { flex: 1, lineHeight: 20 },
  underFoldButton: { width: 20 },
  arabic: { lineHeight: 38 },
  latin: { lineHeight: 19 },
  foldButton: { position: 'absolute', top: -4, height: TOUCH_SIZE },
  left: { left: 0 },
  right: { right: 0 },
  upsideDown: { transform: [{ scaleY: -1 }] },
})
