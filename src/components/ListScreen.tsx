import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isolate } from '@/i18n/direction'
import { excerpt } from '@/validation/characters'

import { EmptyState } from './EmptyState'
import { Column, ScreenFrame } from './Screen'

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
  renderItem: (item: Item, index: number) => ReactNode
}

/** More than any screen shows. */
const FIRST_ROWS = 60
/** A screenful in one pass, in place of two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 16 }
const DRAW_AHEAD = 250
const KEEP_SCROLL_OFFSET = { disabled: true }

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
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='interactive'
        automaticallyAdjustKeyboardInsets
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        ListHeaderComponent={<Column className='gap-4'>{header}</Column>}
        ListEmptyComponent={<Column>{query.trim() === '' ? empty : noMatches}</Column>}
        ListFooterComponent={<Column className='py-4'>{footer}</Column>}
        renderItem={({ item, index }) => <Column>{renderItem(item, index)}</Column>}
      />
    </ScreenFrame>
  )
}

/** One row's slice of the card that a run of rows seems to share. */
export function CardSlice({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  return (
    <View
      className={`overflow-hidden border-divider bg-card ${isFirst ? 'rounded-t' : 'border-t'} ${isLast ? 'rounded-b' : ''}`}
    >
      {children}
    </View>
  )
}
