import { useTranslation } from 'react-i18next'

import { Dialog, type DialogProps } from './Dialog'
import { Text } from './Text'

interface Question {
  title: string
  message: string
  cancelLabel: string
  confirmLabel: string
  onCancel: () => void
  onConfirm: () => void
}

/** A dialog's contents when it asks before data is destroyed, so the safe choice is the solid one. */
export function asking({ title, message, cancelLabel, confirmLabel, onCancel, onConfirm }: Question): DialogProps {
  return {
    title,
    onClose: onCancel,
    actions: [
      { label: cancelLabel, onPress: onCancel },
      { label: confirmLabel, variant: 'danger', onPress: onConfirm },
    ],
    children: <Text>{message}</Text>,
  }
}

export function ConfirmDialog(question: Omit<Question, 'cancelLabel'>) {
  const { t } = useTranslation()
  return <Dialog {...asking({ ...question, cancelLabel: t('cancel') })} />
}
