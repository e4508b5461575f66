import { useTranslation } from 'react-i18next'

import { ConfirmedButton } from '@/components/ConfirmedButton'
import { LinkRow } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { showToast } from '@/components/Toasts'
import { translationFor } from '@/content/quran/translations'
import { isolate } from '@/i18n/direction'
import { resetAll, selectKeyboardStatus, selectPhrases, selectSettings, useAppDispatch, useAppSelector } from '@/store'

import type { SettingsPageProps } from '../routes'
import { AiCheckRow } from './AiCheckRow'
import { HijriRow } from './HijriRow'
import { LanguageSettings } from './LanguageSettings'
import { SettingSwitch } from './SettingRows'

export function SettingsScreen({ navigation }: SettingsPageProps) {
  const { t, i18n } = useTranslation(['settings', 'common', 'privacy', 'credits'])
  const dispatch = useAppDispatch()
  const phrases = useAppSelector(selectPhrases)
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const translation = translationFor(useAppSelector(selectSettings).translationLang)

  const reset = async () => {
    const isSaved = await dispatch(resetAll())
    // The reset may have changed the language, and `t` keeps the old one.
    if (isSaved) showToast(i18n.t('settings:reset.done'))
  }

  return (
    <Screen title={t('common:tabs.Settings')}>
      <RowGroup title={t('groups.typing')}>
        <SettingSwitch name='autocorrect' />
        <SettingSwitch name='capitaliseIslamic' />
        <SettingSwitch name='swipe' />
        <SettingSwitch name='haptics' />
      </RowGroup>
      <RowGroup title={t('groups.islamic')}>
        <SettingSwitch name='phraseRowEnabled' />
        <LinkRow
          title={t('phrases.title')}
          detail={t('phrases.summary', {
            shown: phrases.filter(({ visible }) => visible).length,
            total: phrases.length,
          })}
          onPress={() => navigation.navigate('Phrases')}
        />
        <LinkRow
          title={t('translation.title')}
          detail={`${isolate(translation.nativeName)} – ${isolate(translation.translator)}`}
          onPress={() => navigation.navigate('Translation')}
        />
        <HijriRow />
      </RowGroup>
      <LanguageSettings />
      <RowGroup title={t('groups.privacy')}>
        <AiCheckRow />
        <LinkRow title={t('privacy:title')} onPress={() => navigation.navigate('Privacy')} />
      </RowGroup>
      <RowGroup title={t('groups.about')}>
        <LinkRow title={t('credits:title')} onPress={() => navigation.navigate('Credits')} />
      </RowGroup>
      <ConfirmedButton
        label={t('reset.action')}
        variant='danger'
        icon='rotate-ccw'
        question={t('reset.title')}
        message={`${t('reset.message')}\n\n${t(fullAccess ? 'reset.wordsGo' : 'reset.wordsStay')}`}
        onConfirm={() => void reset()}
      />
    </Screen>
  )
}
