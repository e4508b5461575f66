import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { PressableRow, RowLabel } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { translationFor, TRANSLATIONS } from '@/content/quran/translations'
import { selectSettings, updateSettings, useAppDispatch, useAppSelector } from '@/store'

import type { SettingsPageProps } from '../routes'

export function TranslationScreen({ navigation }: SettingsPageProps) {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const chosen = translationFor(useAppSelector(selectSettings).translationLang)

  return (
    <Screen title={t('translation.title')} subtitle={t('translation.subtitle')} onBack={navigation.goBack}>
      <View role='radiogroup' aria-label={t('translation.title')}>
        <RowGroup>
          {TRANSLATIONS.map(({ lang, nativeName, translator }) => (
            <PressableRow
              key={lang}
              role='radio'
              aria-checked={lang === chosen.lang}
              onPress={() => dispatch(updateSettings({ translationLang: lang }))}
            >
              <RowLabel title={nativeName} detail={translator} />
              {lang === chosen.lang && <Icon name='check' tone='accent' />}
            </PressableRow>
          ))}
        </RowGroup>
      </View>
    </Screen>
  )
}
