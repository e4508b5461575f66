import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import type { LearnedWord } from '@/engine/learning/types'

interface WordRowProps {
  learned: LearnedWord
  className: string
  onDelete: (word: string, tappedAt: number) => void
}

export const WordRow = memo(function WordRow({ learned: { word, lang, count }, className, onDelete }: WordRowProps) {
  const { t } = useTranslation(['words', 'common'])

  return (
    <View className={`min-h-14 flex-row items-center gap-3 py-2 pe-2 ps-4 ${className}`}>
      <View className='flex-1'>
        <Text weight='medium' lang={lang}>
          {word}
        </Text>
        <Text size='small' tone='secondaryText'>
          {t('detail', { language: t(`common:languages.${lang}`), uses: count })}
        </Text>
      </View>
      <IconButton
        icon='trash-2'
        label={t('deleteWord', { word })}
        onPress={({ timeStamp }) => onDelete(word, timeStamp)}
      />
    </View>
  )
})
