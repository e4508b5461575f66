import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { ConfirmedButton } from '@/components/ConfirmedButton'
import { EmptyState } from '@/components/EmptyState'
import { cardSlice, ListScreen } from '@/components/ListScreen'
import { SectionTitle } from '@/components/RowGroup'
import { ScreenHeader } from '@/components/Screen'
import { SearchField } from '@/components/SearchField'
import { useSearch } from '@/hooks/useSearch'
import type { Shortcut } from '@/sharing/records'
import { selectShortcuts, useAppSelector } from '@/store'

import { ShortcutDialog } from './ShortcutDialog'
import { ShortcutRow } from './ShortcutRow'
import { useShortcutActions } from './useShortcutActions'

const searchableText = ({ trigger, expansion }: Shortcut) => `${trigger} ${expansion}`

export function ShortcutsScreen() {
  const { t } = useTranslation(['shortcuts', 'common'])
  const shortcuts = useAppSelector(selectShortcuts)
  const { query, setQuery, matches, prepare } = useSearch(shortcuts, searchableText)
  const { save, remove, restoreDefaults } = useShortcutActions()
  const [opened, setOpened] = useState<Shortcut | 'new' | null>(null)
  const edited = opened === 'new' ? null : opened

  const renderRow = (shortcut: Shortcut, index: number) => {
    const isFirst = matches[index - 1]?.isDefault !== shortcut.isDefault
    const isLast = matches[index + 1]?.isDefault !== shortcut.isDefault
    return (
      <>
        {isFirst && (
          <View className='pt-4'>
            <SectionTitle>{t(shortcut.isDefault ? 'defaults' : 'own')}</SectionTitle>
          </View>
        )}
        <ShortcutRow shortcut={shortcut} className={cardSlice(isFirst, isLast)} onEdit={setOpened} onDelete={remove} />
      </>
    )
  }

  return (
    <>
      <ListScreen
        data={matches}
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        header={
          <>
            <ScreenHeader
              title={t('common:tabs.Shortcuts')}
              subtitle={t('subtitle')}
              action={<Button label={t('add')} icon='plus' compact onPress={() => setOpened('new')} />}
            />
            {(shortcuts.length > 0 || query !== '') && (
              <SearchField label={t('search')} query={query} onChange={setQuery} onFocus={prepare} />
            )}
          </>
        }
        empty={<EmptyState icon='zap' message={t('empty')} />}
        footer={
          <ConfirmedButton
            label={t('restore.action')}
            variant='outlined'
            icon='rotate-ccw'
            question={t('restore.title')}
            message={t('restore.message')}
            confirmLabel={t('restore.confirm')}
            onConfirm={restoreDefaults}
          />
        }
      />
      {opened && (
        <ShortcutDialog
          shortcut={edited}
          onClose={() => setOpened(null)}
          onSave={(values) => {
            if (!save(values, edited)) return
            // A search left in place could hide the new shortcut.
            if (!edited) setQuery('')
            setOpened(null)
          }}
          onDelete={(shortcut) => {
            setOpened(null)
            // Focus must return to the row first: once the list has reused that row, focusing it scrolls away.
            requestAnimationFrame(() => remove(shortcut))
          }}
        />
      )}
    </>
  )
}
