import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConfirmedButton } from '@/components/ConfirmedButton'
import { EmptyState } from '@/components/EmptyState'
import { cardSlice, ListScreen } from '@/components/ListScreen'
import { SectionTitle } from '@/components/RowGroup'
import { ScreenHeader } from '@/components/Screen'
import { SearchField } from '@/components/SearchField'
import { showToast } from '@/components/Toasts'
import type { LearnedWord } from '@/engine/learning/types'
import { useSearch } from '@/hooks/useSearch'
import { deleteAllWords, selectKeyboardStatus, selectWords, useAppDispatch, useAppSelector } from '@/store'

import { useDeleteWord } from './useDeleteWord'
import { WordRow } from './WordRow'

const wordOf = ({ word }: LearnedWord) => word

export function WordsScreen() {
  const { t } = useTranslation(['words', 'common'])
  const dispatch = useAppDispatch()
  const words = useAppSelector(selectWords)
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const { query, setQuery, matches, prepare } = useSearch(words, wordOf)
  const deleteWord = useDeleteWord()
  const hasWords = words.length > 0

  const deleteAll = (
    <ConfirmedButton
      label={t('deleteAll.action')}
      variant='outlined'
      compact
      question={t('deleteAll.title')}
      message={t('deleteAll.message')}
      onConfirm={() => {
        dispatch(deleteAllWords())
        setQuery('')
        showToast(t('deleteAll.done'))
      }}
    />
  )

  return (
    <ListScreen
      data={matches}
      query={hasWords ? query : ''}
      keyExtractor={wordOf}
      renderItem={(word, index) => (
        <WordRow
          learned={word}
          className={cardSlice(index === 0, index === matches.length - 1)}
          onDelete={deleteWord}
        />
      )}
      header={
        <>
          <ScreenHeader title={t('common:tabs.Words')} subtitle={t('subtitle')} action={hasWords && deleteAll} />
          {hasWords && <SearchField label={t('search')} query={query} onChange={setQuery} onFocus={prepare} />}
          {matches.length > 0 && (
            <View aria-live='polite'>
              <SectionTitle>{t('total', { total: matches.length })}</SectionTitle>
            </View>
          )}
        </>
      }
      empty={
        fullAccess ? (
          <EmptyState icon='book-a' message={t('empty')} detail={t('emptyDetail')} />
        ) : (
          <EmptyState icon='lock' message={t('noAccess.title')} detail={t('noAccess.detail')} />
        )
      }
    />
  )
}
