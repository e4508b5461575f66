import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isolate } from '@/i18n/direction'
import { excerpt } from '@/validation/characters'

import { EmptyState } from './EmptyState'
import { Column, ScreenFrame } from './Screen'

interface ListScreenProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType'> {
  /** Scrolls with the list, so that large text and a phone on its side leave room for rows. */
  header: ReactNode
  footer?: ReactNode
  /** Shown when there is nothing to search in. */
  empty: ReactElement
  /** The search that `data` answers, or an empty string. */
  query: string
  renderItem: (item: Item, index: number) => ReactNode
}

/** Two rows. Each row drawn beyond the screen makes a search slower to answer. */
const DRAW_AHEAD = 120
const KEEP_SCROLL_OFFSET = { disabled: true }

/** A page that is one long, searchable list. */
export function ListScreen<Item>({ header, footer, empty, query, renderItem, ...list }: ListScreenProps<Item>) {
  const { t } = useTranslation()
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
        {...list}
        drawDistance={DRAW_AHEAD}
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
