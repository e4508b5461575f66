import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/Toasts'
import type { TextShortcut } from '@/engine/shortcuts/triggers'
import { isolate } from '@/i18n/direction'
import type { Shortcut } from '@/sharing/records'
import { addShortcut, deleteShortcut, putShortcut, restoreDefaultShortcuts, useAppDispatch } from '@/store'

/** The store's edits, each with the message that follows it. */
export function useShortcutActions() {
  const { t } = useTranslation(['shortcuts', 'common'])
  const dispatch = useAppDispatch()

  return useMemo(
    () => ({
      /** Returns false if the store refused it. */
      save(values: TextShortcut, edited: Shortcut | null): boolean {
        return dispatch(edited ? putShortcut({ ...edited, ...values }) : addShortcut(values))
      },
      remove(shortcut: Shortcut): void {
        const trigger = isolate(shortcut.trigger)
        dispatch(deleteShortcut(shortcut.id))
        showToast(t('deleted', { trigger }), {
          label: t('common:undo'),
          onPress: () => {
            if (!dispatch(putShortcut(shortcut))) showToast(t('undoClash', { trigger }))
          },
        })
      },
      restoreDefaults(): void {
        dispatch(restoreDefaultShortcuts())
        showToast(t('restore.done'))
      },
    }),
    [dispatch, t],
  )
}
