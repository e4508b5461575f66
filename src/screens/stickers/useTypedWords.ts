import { useFormik } from 'formik'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { loadTypesetter } from '@/services/stickers/lettering/loadTypesetter'
import { textArt } from '@/services/stickers/lettering/textArt'
import type { Typesetter } from '@/services/stickers/lettering/Typesetter'
import { cleanStickerText, stickerTextSchema } from '@/validation/sticker'

/** The typed sticker's form. `art` is null until the fonts have loaded, and while the text breaks a rule. */
export function useTypedWords(onSubmit: () => Promise<void>) {
  const { t } = useTranslation('stickers')
  const [typesetter, setTypesetter] = useState<Typesetter | null>(null)
  const [fontsFailed, setFontsFailed] = useState(false)

  const schema = useMemo(
    () => stickerTextSchema(t, (character) => typesetter?.canSet(character) ?? true),
    [t, typesetter],
  )
  const form = useFormik({ initialValues: { text: '' }, validationSchema: schema, onSubmit })
  const { validateForm } = form
  // Formik checks only as the text changes, but the fonts may arrive and the language change after that.
  useEffect(() => void validateForm(), [schema, validateForm])
  const text = cleanStickerText(form.values.text)
  const art = useMemo(
    () => (typesetter && schema.isValidSync({ text }) ? textArt(text, typesetter) : null),
    [typesetter, schema, text],
  )

  const loadFonts = () => {
    if (typesetter) return
    setFontsFailed(false)
    loadTypesetter().then(setTypesetter, () => setFontsFailed(true))
  }

  // A mistake shows as it is typed; an empty field waits for Save.
  const textError = form.submitCount > 0 || text !== '' ? form.errors.text : undefined
  const error = fontsFailed ? t('errors.fonts') : textError
  return { form, text, art, error, loadFonts, isReady: typesetter !== null }
}
