import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Dialog, DialogActions } from './Dialog'
import { Text } from './Text'

interface ConfirmationProps {
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before data is destroyed, so the safe choice is the solid one. */
export function Confirmation({ message, confirmLabel, cancelLabel, onConfirm, onCancel }: ConfirmationProps) {
  const { t } = useTranslation()
  return (
    <>
      <Text>{message}</Text>
      <DialogActions>
        <Button label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        <Button label={confirmLabel} variant='danger' onPress={onConfirm} />
      </DialogActions>
    </>
  )
}

export function ConfirmDialog({ title, ...confirmation }: ConfirmationProps & { title: string }) {
  return (
    <Dialog title={title} onClose={confirmation.onCancel}>
      <Confirmation {...confirmation} />
    </Dialog>
  )
}
