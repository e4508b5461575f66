import { StyleSheet } from 'react-native'

import { shownCitation, verseNumbers } from '@/content/quran/quotation'
import { MAX_RANGE } from '@/content/quran/reference'
import type { FoundVerses, QuranAnswer, QuranVerse, Surah } from '@/content/quran/types'
import { MAX_RESULTS } from '@/content/quran/wordSearch'

import { Chip, fillIn, useLang } from '../../parts'
import { GUTTER } from './Card'
import { CardList } from './CardList'
import { LoadNotice, Notice } from './Notice'
import { SmallPrint } from './SmallPrint'
import { useIslamicText } from './useIslamicText'
import type { Loaded } from './useLoaded'
import { useQuoting, VerseCard } from './VerseCards'

/** Why there are no verses to show. */
export function QuranNotice({ answer }: { answer: Loaded<QuranAnswer> }) {
  const text = useIslamicText()
  const lang = useLang()
  if (answer.status !== 'ready') return <LoadNotice loaded={answer} />
  const { value } = answer
  if ('verses' in value) return null
  if (value.kind !== 'noSuchVerse') return <Notice message={text.notices[value.kind]} />
  const { fault } = value
  const values =
    fault.cause === 'outsideSurah'
      ? { name: fault.surah.name[lang], count: fault.surah.verseCount }
      : { name: '', count: MAX_RANGE }
  return <Notice message={text.notices.noSuchVerse} detail={fillIn(text.faults[fault.cause], values)} />
}

function InsertRange({ verses }: { verses: readonly QuranVerse[] }) {
  const label = fillIn(useIslamicText().quran.insertRange, { citation: shownCitation(verses, useLang()) })
  return <Chip label={label} tone='solid' style={styles.action} {...useQuoting(verses)} />
}

interface Props {
  found: FoundVerses
  isLandscape: boolean
  onOpenSurah(surah: Surah): void
}

export function QuranResults({ found, isLandscape, onOpenSurah }: Props) {
  const text = useIslamicText().quran
  const lang = useLang()
  const { kind, verses, namesake } = found
  return (
    <CardList
      key={verses.map((verse) => verseNumbers([verse])).join()}
      data={verses}
      keyExtractor={(verse) => verseNumbers([verse])}
      renderItem={({ item }) => <VerseCard verse={item} isSkimmed={kind !== 'range'} />}
      ListHeaderComponent={
        <>
          {kind === 'range' && verses.length > 1 && <InsertRange verses={verses} />}
          {kind === 'closest' && <SmallPrint>{text.notExact}</SmallPrint>}
          {namesake && (
            <Chip
              label={fillIn(text.openSurah, { name: namesake.name[lang] })}
              style={styles.action}
              onPress={() => onOpenSurah(namesake)}
            />
          )}
        </>
      }
      footnote={verses.length === MAX_RESULTS ? fillIn(text.capped, { count: MAX_RESULTS }) : undefined}
      isLandscape={isLandscape}
    />
  )
}

const styles = StyleSheet.create({
  action: { height: 38, marginBottom: GUTTER },
})
