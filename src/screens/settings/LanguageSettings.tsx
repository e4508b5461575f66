import { useTranslation } from 'react-i18next'

import { RowGroup } from '@/components/RowGroup'
import type { Choice } from '@/components/SegmentedControl'
import type { Lang } from '@/engine/language'
import {
  type InterfaceLanguage,
  selectInterfaceLanguage,
  selectSettings,
  setInterfaceLanguage,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@/store'

import { ChoiceRow } from './SettingRows'

/** Each in its own words, so that it can be found from an interface that the user cannot read. */
const LANGUAGES: Choice<Lang>[] = [
  { value: 'en', label: 'English', lang: 'en' },
  { value: 'ar', label: 'العربية', lang: 'ar' },
]

const DIGITS: Choice<boolean>[] = [
  { value: true, label: '١٢٣', lang: 'ar' },
  { value: false, label: '123', lang: 'en' },
]

export function LanguageSettings() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const settings = useAppSelector(selectSettings)

  return (
    <RowGroup title={t('groups.languages')}>
      <ChoiceRow
        label={t('defaultLang')}
        choices={LANGUAGES}
        value={settings.defaultLang}
        onChange={(defaultLang) => dispatch(updateSettings({ defaultLang }))}
      />
      <ChoiceRow
        label={t('digits')}
        choices={DIGITS}
        value={settings.arabicDigits}
        onChange={(arabicDigits) => dispatch(updateSettings({ arabicDigits }))}
      />
      <ChoiceRow<InterfaceLanguage>
        label={t('interfaceLang.title')}
        choices={[{ value: 'system', label: t('interfaceLang.system') }, ...LANGUAGES]}
        value={useAppSelector(selectInterfaceLanguage)}
        onChange={(language) => dispatch(setInterfaceLanguage(language))}
      />
    </RowGroup>
  )
}
