import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import type { Phrase } from '@/sharing/records'
import { movePhrase, selectPhrases, setPhraseVisible, useAppDispatch, useAppSelector } from '@/store'

import type { SettingsPageProps } from '../routes'

function PhraseRow({ phrase, index, isLast }: { phrase: Phrase; index: number; isLast: boolean }) {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const { id, latin, arabic, visible } = phrase
  const name = useInterfaceLang().lang === 'ar' ? arabic : latin

  return (
    <View className='flex-row items-center pe-1'>
      <Pressable
        role='checkbox'
        aria-checked={visible}
        onPress={() => dispatch(setPhraseVisible({ id, visible: !visible }))}
        className='min-h-14 flex-1 flex-row items-center gap-3 py-2 ps-4 active:opacity-70 web:-outline-offset-2'
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded border ${visible ? 'border-accent bg-accent' : 'border-outline bg-transparent'}`}
        >
          {visible && <Icon name='check' tone='onAccent' size={16} />}
        </View>
        <View className='flex-1'>
          <Text weight='medium' lang='ar' tone={visible ? 'text' : 'secondaryText'}>
            {arabic}
          </Text>
          <Text size='small' lang='en' tone='secondaryText'>
            {latin}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon='chevron-up'
        label={t('phrases.moveUp', { phrase: name })}
        disabled={index === 0}
        onPress={() => dispatch(movePhrase({ id, toIndex: index - 1 }))}
      />
      <IconButton
        icon='chevron-down'
        label={t('phrases.moveDown', { phrase: name })}
        disabled={isLast}
        onPress={() => dispatch(movePhrase({ id, toIndex: index + 1 }))}
      />
    </View>
  )
}

export function PhrasesScreen({ navigation }: SettingsPageProps) {
  const { t } = useTranslation('settings')
  const phrases = useAppSelector(selectPhrases)

  return (
    <Screen title={t('phrases.title')} subtitle={t('phrases.subtitle')} onBack={navigation.goBack}>
      <RowGroup>
        {phrases.map((phrase, index) => (
          <PhraseRow key={phrase.id} phrase={phrase} index={index} isLast={index === phrases.length - 1} />
        ))}
      </RowGroup>
    </Screen>
  )
}
