import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useIsShortWindow } from '@/hooks/useIsShortWindow'

import { Icon } from '../Icon'
import { Text } from '../Text'
import { TRYOUT_KINDS, type TryoutKind } from './fieldKinds'

const KINDS = Object.keys(TRYOUT_KINDS) as TryoutKind[]

interface KindChooserProps {
  kind: TryoutKind
  onChoose: (kind: TryoutKind) => void
}

export function KindChooser({ kind, onChoose }: KindChooserProps) {
  const { t } = useTranslation('tryout')
  const isShort = useIsShortWindow()
  return (
    <View role='radiogroup' aria-label={t('kindOfField')} className='flex-row flex-wrap gap-1 px-2 pt-2'>
      {KINDS.map((each) => {
        const tone = each === kind ? 'onTint' : 'secondaryText'
        return (
          <Pressable
            key={each}
            role='radio'
            aria-checked={each === kind}
            testID={`field-kind-${each}`}
            onPress={() => onChoose(each)}
            className={`min-h-11 grow flex-row items-center gap-2 rounded px-2 active:opacity-70 ${isShort ? '' : 'min-w-[30%]'} ${each === kind ? 'bg-tint' : 'bg-card'}`}
          >
            <Icon name={TRYOUT_KINDS[each].icon} tone={tone} size={16} />
            <Text size='small' weight='medium' tone={tone} className='shrink'>
              {t(`kinds.${each}`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
