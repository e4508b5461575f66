import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { BORDER, INKS } from '@/services/stickers/art/art'

const NAMES = Object.keys(INKS) as (keyof typeof INKS)[]

export function InkPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { t } = useTranslation('stickers')
  return (
    <View role='radiogroup' aria-label={t('colour')} className='grow flex-row flex-wrap content-around rounded bg-card'>
      {NAMES.map((name) => {
        const isChosen = INKS[name] === value
        return (
          <Pressable
            key={name}
            role='radio'
            aria-label={t(`inks.${name}`)}
            aria-checked={isChosen}
            onPress={() => onChange(INKS[name])}
            className='h-12 w-1/3 items-center justify-center active:opacity-70'
          >
            <View
              className='h-10 w-10 items-center justify-center rounded-full border-2'
              style={{ backgroundColor: INKS[name], borderColor: BORDER.color }}
            >
              {isChosen && <Icon name='check' tone='onBanner' />}
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
