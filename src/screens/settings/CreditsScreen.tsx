import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Directed } from '@/components/Directed'
import { openLink } from '@/components/openLink'
import { LinkRow, RowLabel } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { TANZIL_NOTICE, TRANSLATIONS } from '@/content/quran/translations'
import { isolate } from '@/i18n/direction'

import type { SettingsPageProps } from '../routes'
import { DESIGN_SOURCES, DICTIONARY_SOURCES, QURAN_SOURCES, type Source, TRANSLATION_SOURCES } from './sources'

interface CreditProps {
  topic: 'quran' | 'translations' | 'dua' | 'hijri' | 'dictionaries' | 'design'
  sources?: Source[]
  children?: ReactNode
}

function Credit({ topic, sources = [], children }: CreditProps) {
  const { t } = useTranslation('credits')
  return (
    <RowGroup title={t(`${topic}.title`)}>
      <View className='gap-3 p-4'>
        <Text>{t(`${topic}.text`)}</Text>
        {children}
      </View>
      {sources.map(({ name, terms, url }) => (
        <LinkRow
          key={url}
          role='link'
          icon='arrow-up-right'
          title={isolate(name)}
          detail={isolate(terms)}
          onPress={() => openLink(url)}
        />
      ))}
    </RowGroup>
  )
}

export function CreditsScreen({ navigation }: SettingsPageProps) {
  const { t } = useTranslation('credits')
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Credit topic='quran' sources={QURAN_SOURCES}>
        <Directed lang='en' className='rounded bg-page p-3'>
          <Text size='caption' tone='secondaryText' lang='en' className='web:!text-left'>
            {TANZIL_NOTICE}
          </Text>
        </Directed>
      </Credit>
      <Credit topic='translations' sources={TRANSLATION_SOURCES}>
        {TRANSLATIONS.map(({ lang, nativeName, translator }) => (
          <RowLabel key={lang} title={translator} detail={nativeName} />
        ))}
      </Credit>
      <Credit topic='dua' />
      <Credit topic='hijri' />
      <Credit topic='dictionaries' sources={DICTIONARY_SOURCES}>
        <Text>{t('dictionaries.corpora')}</Text>
      </Credit>
      <Credit topic='design' sources={DESIGN_SOURCES} />
    </Screen>
  )
}
