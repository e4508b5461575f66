import { useFormik } from 'formik'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { Button } from '@/components/Button'
import { Confirmation } from '@/components/ConfirmDialog'
import { Dialog, DialogActions } from '@/components/Dialog'
import { Field } from '@/components/Field'
import type { TextShortcut } from '@/engine/shortcuts/triggers'
import { isolate } from '@/i18n/direction'
import type { Shortcut } from '@/sharing/records'
import { selectShortcuts, useAppSelector } from '@/store'
import { countCharacters } from '@/validation/characters'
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
      <Dialog title={t('discard.title')} onClose={() => setLeaving(false)}>
        <Confirmation
          message={t('discard.message')}
          cancelLabel={t('discard.keep')}
          confirmLabel={t('discard.confirm')}
          onCancel={() => setLeaving(false)}
          onConfirm={onClose}
        />
      </Dialog>
    )
  }

  // A mistake shows as it is typed; a field that is merely unfinished waits for Save.
  const showsTriggerError = submitCount > 0 || !';'.startsWith(cleanTrigger(values.trigger))
  const showsExpansionError = submitCount > 0 || values.expansion.trim() !== ''
  const length = countCharacters(values.expansion, MAX_EXPANSION_LENGTH)

  return (
    <Dialog title={t(shortcut ? 'form.editTitle' : 'form.newTitle')} onClose={leave}>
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
        counter={t(Number.isFinite(length) ? 'form.counter' : 'form.overCounter', {
          length,
          max: MAX_EXPANSION_LENGTH,
        })}
        value={values.expansion}
        onChangeText={handleChange('expansion')}
        multiline
      />
      <DialogActions>
        <Button label={common('cancel')} variant='outlined' onPress={leave} />
        <Button label={common('save')} onPress={() => void submitForm()} />
      </DialogActions>
      {shortcut && (
        <Button label={t('form.delete')} variant='danger' icon='trash-2' onPress={() => onDelete(shortcut)} />
      )}
    </Dialog>
  )
}
