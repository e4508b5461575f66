import { useState } from 'react'

import { Button, type ButtonProps } from './Button'
import { ConfirmDialog } from './ConfirmDialog'

interface ConfirmedButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string
  message: string
  /** The button's own label, unless given. */
  confirmLabel?: string
  onConfirm: () => void
}

/** A button that asks before it acts. */
export function ConfirmedButton({ question, message, confirmLabel, onConfirm, ...button }: ConfirmedButtonProps) {
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={question}
          message={message}
          confirmLabel={confirmLabel ?? button.label}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false)
            onConfirm()
          }}
        />
      )}
    </>
  )
}
