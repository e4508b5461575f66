import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Dialog, DialogActions } from './Dialog'
import { Text } from './Text'

interface ConfirmDialogProps {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before data is destroyed, so the safe choice is the solid one. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }: ConfirmDialogProps) {
  const { t } = useTranslation()
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <DialogActions>
        <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} className='grow' />
        <Button label={confirmLabel} variant='danger' onPress={onConfirm} className='grow' />
      </DialogActions>
    </Dialog>
  )
}
