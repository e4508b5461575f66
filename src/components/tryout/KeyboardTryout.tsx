import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'

import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { isolate } from '@/i18n/direction'
import { useObserved } from '@/keyboard/context'

import { Icon } from '../Icon'
import { IconButton } from '../IconButton'
import { TRYOUT_KINDS } from './fieldKinds'
import { HostedKeyboard } from './HostedKeyboard'
import { KindChooser } from './KindChooser'
import { TryoutInput, type TryoutInputProps } from './TryoutInput'
import { useTryout } from './useTryout'

/** Home's test field with the real keyboard under it. A browser has no other way to it, so there it starts open. */
export function KeyboardTryout() {
  const { t } = useTranslation('tryout')
  const ui = useInterfaceLang()
  const [keyboard, setKeyboard] = useState<TryoutInputProps['keyboard']>(Platform.OS === 'web' ? 'ours' : 'none')
  const [isChoosing, setChoosing] = useState(false)
  const isOpen = keyboard === 'ours'
  const { field, runtime } = useTryout(isOpen, (reason) => setKeyboard(reason === 'nextKeyboard' ? 'system' : 'none'))
  const kind = useObserved(field, (contents) => contents.kind)
  const layoutLang = useObserved(runtime.session, (state) => state.lang)
  const emptyLang = isOpen && layoutLang === 'ar' ? 'ar' : ui.lang
  useAndroidBack(isOpen ? () => setKeyboard('none') : null)

  return (
    <View className='border-t border-divider bg-page'>
      {isChoosing && (
        <KindChooser
          kind={kind}
          onChoose={(chosen) => {
            field.choose(chosen)
            setChoosing(false)
          }}
        />
      )}
      <View className='flex-row items-end gap-1 p-1'>
        <Pressable
          role='button'
          aria-label={`${t('kindOfField')}: ${t(`kinds.${kind}`)}`}
          aria-expanded={isChoosing}
          testID='field-kind'
          onPress={() => setChoosing(!isChoosing)}
          className='h-11 w-11 flex-row items-center justify-center rounded active:bg-tint'
        >
          <Icon name={TRYOUT_KINDS[kind].icon} tone='secondaryText' />
          <Icon name={isChoosing ? 'chevron-down' : 'chevron-up'} tone='secondaryText' size={12} />
        </Pressable>
        <View className={`my-px flex-1 flex-row rounded border bg-card ${isOpen ? 'border-accent' : 'border-outline'}`}>
          <TryoutInput
            field={field}
            keyboard={keyboard}
            label={t('label')}
            emptyLang={emptyLang}
            placeholder={
              kind === 'message'
                ? t('placeholder', { lng: emptyLang, trigger: isolate(';ia') })
                : t(`kinds.${kind}`, { lng: emptyLang })
            }
          />
        </View>
        <IconButton
          icon={isOpen ? 'keyboard-off' : 'keyboard'}
          label={t(isOpen ? 'hide' : 'show')}
          onPress={() => setKeyboard(isOpen ? 'none' : 'ours')}
        />
      </View>
      {isOpen && (
        <View className='bg-tray pb-1'>
          <HostedKeyboard runtime={runtime} />
        </View>
      )}
    </View>
  )
}
