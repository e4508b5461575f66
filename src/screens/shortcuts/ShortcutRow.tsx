import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/Icon'
import { PressableRow } from '@/components/Row'
import { SwipeToDelete } from '@/components/SwipeToDelete'
import { Text } from '@/components/Text'
import { leadingLang } from '@/engine/language'
import type { Shortcut } from '@/sharing/records'
import { onOneLine } from '@/validation/characters'

interface ShortcutRowProps {
  shortcut: Shortcut
  className: string
  onEdit: (shortcut: Shortcut) => void
  onDelete: (shortcut: Shortcut) => void
}

export const ShortcutRow = memo(function ShortcutRow({ shortcut, className, onEdit, onDelete }: ShortcutRowProps) {
  const { t } = useTranslation(['shortcuts', 'common'])
  const { id, trigger, expansion } = shortcut

  return (
    <SwipeToDelete itemId={id} className={className} onDelete={() => onDelete(shortcut)}>
      {(isOpen) => (
        <PressableRow
          testID='shortcut-row'
          accessibilityHint={t('rowHint')}
          accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
          onAccessibilityAction={() => onDelete(shortcut)}
          onPress={() => isOpen || onEdit(shortcut)}
        >
          <Text
            weight='semibold'
            tone='onTint'
            align='center'
            numberOfLines={isOpen ? 1 : undefined}
            lang={leadingLang(trigger) ?? 'en'}
            className='min-w-14 max-w-[50%] overflow-hidden rounded bg-tint px-2 py-0.5'
          >
            {trigger}
          </Text>
          <Text
            align='end'
            numberOfLines={isOpen ? 1 : 2}
            lang={leadingLang(expansion) ?? 'en'}
            className='min-w-0 flex-1'
          >
            {onOneLine(expansion)}
          </Text>
          <Icon name='chevron-right' tone='secondaryText' size={18} />
        </PressableRow>
      )}
    </SwipeToDelete>
  )
})
