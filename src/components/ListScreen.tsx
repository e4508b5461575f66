import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { isolate } from '@/i18n/direction'
import { COLUMN_WIDTH } from '@/theme/column'
import { excerpt } from '@/validation/characters'

import { EmptyState } from './EmptyState'
import { ScreenFrame } from './Screen'

interface ListScreenProps<Item> {
  data: readonly Item[]
  keyExtractor: (item: Item) => string
  /** Scrolls with the list, so that large text and a phone on its side leave room for rows. */
  header: ReactNode
  footer?: ReactNode
  /** Shown when there is nothing to search in. */
  empty: ReactElement
  /** The search that `data` answers, or an empty string. */
  query: string
  renderItem: (item: Item, index: number) => ReactElement
}

/** More than any screen shows. */
const FIRST_ROWS = 60
/** A screenful in one pass, in place of two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 16 }
/** What `Column` does, once for the list: each view in a row makes a search slower to answer. */
const AS_COLUMN = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: 16 } as const
const DRAW_AHEAD = 250
const KEEP_SCROLL_OFFSET = { disabled: true }
/** Android makes no room for the keyboard under a list, so it must leave for the last rows to be reached. */
const DISMISS_MODE = Platform.OS === 'android' ? 'on-drag' : 'interactive'

/** A page that is one long, searchable list. */
export function ListScreen<Item>({
  data,
  keyExtractor,
  header,
  footer,
  empty,
  query,
  renderItem,
}: ListScreenProps<Item>) {
  const { t } = useTranslation()
  // The list places every row that it is given. Until it is scrolled, it gets only its first and draws none ahead.
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null)
  const isScrolled = scrolledQuery === query
  const rows = useMemo(() => (isScrolled ? data : data.slice(0, FIRST_ROWS)), [data, isScrolled])
  // A hidden list measures its rows as empty, and then draws every one of them.
  if (!useIsFocused()) return null

  const noMatches = (
    <EmptyState
      icon='search'
      message={t('noMatches', { query: isolate(excerpt(query)) })}
      detail={t('noMatchesDetail')}
    />
  )

  return (
    <ScreenFrame>
      <FlashList
        data={rows}
        keyExtractor={keyExtractor}
        onScroll={() => setScrolledQuery(query)}
        drawDistance={isScrolled ? DRAW_AHEAD : 0}
        overrideProps={FIRST_DRAW}
        contentContainerStyle={AS_COLUMN}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode={DISMISS_MODE}
        automaticallyAdjustKeyboardInsets
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={<View className='gap-4'>{header}</View>}
        ListEmptyComponent={query.trim() === '' ? empty : noMatches}
        ListFooterComponent={<View className='py-4'>{footer}</View>}
        renderItem={({ item, index }) => renderItem(item, index)}
      />
    </ScreenFrame>
  )
}

/** The classes for one row's slice of the card that a run of rows seems to share. */
export function cardSlice(isFirst: boolean, isLast: boolean): string {
  return `overflow-hidden border-divider bg-card ${isFirst ? 'rounded-t' : 'border-t'} ${isLast ? 'rounded-b' : ''}`
}
