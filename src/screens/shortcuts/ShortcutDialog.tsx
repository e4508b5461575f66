import { useFormik } from 'formik'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { Button } from '@/components/Button'
import { asking } from '@/components/ConfirmDialog'
import { Dialog } from '@/components/Dialog'
import { Field } from '@/components/Field'
import type { TextShortcut } from '@/engine/shortcuts/triggers'
import { isolate } from '@/i18n/direction'
import type { Shortcut } from '@/sharing/records'
import { selectShortcuts, useAppSelector } from '@/store'
import { cleanTrigger, MAX_EXPANSION_LENGTH, shortcutSchema } from '@/validation/shortcut'

interface ShortcutDialogProps {
  /** The one being edited, or null for a new one. */
  shortcut: Shortcut | null
  onSave: (values: TextShortcut) => void
  onDelete: (shortcut: Shortcut) => void
  onClose: () => void
}

export function ShortcutDialog({ shortcut, onSave, onDelete, onClose }: ShortcutDialogProps) {
  const { t } = useTranslation('shortcuts')
  const { t: common } = useTranslation()
  const shortcuts = useAppSelector(selectShortcuts)
  const schema = useMemo(
    () =>
      shortcutSchema(
        t,
        shortcuts.filter(({ id }) => id !== shortcut?.id),
      ),
    [t, shortcuts, shortcut],
  )
  const { values, errors, dirty, submitCount, handleChange, submitForm } = useFormik<TextShortcut>({
    initialValues: { trigger: shortcut?.trigger ?? '', expansion: shortcut?.expansion ?? '' },
    validationSchema: schema,
    onSubmit: (typed) => onSave(schema.cast(typed)),
  })
  const expansionInput = useRef<TextInput>(null)
  const [isLeaving, setLeaving] = useState(false)
  const leave = dirty ? () => setLeaving(true) : onClose

  // The question takes the form's place in the same dialog, since iOS cannot close two at once.
  if (isLeaving) {
    return (
      <Dialog
        {...asking({
          title: t('discard.title'),
          message: t('discard.message'),
          cancelLabel: t('discard.keep'),
          confirmLabel: t('discard.confirm'),
          onCancel: () => setLeaving(false),
          onConfirm: onClose,
        })}
      />
    )
  }

  // A mistake shows as it is typed; a field that is merely unfinished waits for Save.
  const showsTriggerError = submitCount > 0 || !';'.startsWith(cleanTrigger(values.trigger))
  const showsExpansionError = submitCount > 0 || values.expansion.trim() !== ''

  return (
    <Dialog
      title={t(shortcut ? 'form.editTitle' : 'form.newTitle')}
      onClose={leave}
      actions={[
        { label: common('cancel'), variant: 'outlined', onPress: leave },
        { label: common('save'), onPress: () => void submitForm() },
      ]}
    >
      <Field
        label={t('form.trigger')}
        hint={t('form.triggerHint', { example: isolate(t('form.example')) })}
        error={showsTriggerError ? errors.trigger : undefined}
        value={values.trigger}
        onChangeText={handleChange('trigger')}
        autoFocus={!shortcut}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => expansionInput.current?.focus()}
      />
      <Field
        ref={expansionInput}
        label={t('form.expansion')}
        error={showsExpansionError ? errors.expansion : undefined}
        counter={{ text: values.expansion, limit: MAX_EXPANSION_LENGTH }}
        value={values.expansion}
        onChangeText={handleChange('expansion')}
        multiline
      />
      {shortcut && (
        <Button
          label={t('form.delete')}
          variant='quietDanger'
          icon='trash-2'
          compact
          className='-mt-2'
          onPress={() => onDelete(shortcut)}
        />
      )}
    </Dialog>
  )
}
