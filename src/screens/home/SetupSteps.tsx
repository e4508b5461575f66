import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/RowGroup'
import { SwitchMark } from '@/components/SwitchMark'
import { showToast } from '@/components/Toasts'
import { phone } from '@/services/phone'
import { selectKeyboardStatus, setFullAccess, useAppDispatch, useAppSelector } from '@/store'

import { Step } from './Step'

export function SetupSteps() {
  const { t } = useTranslation('home')
  const dispatch = useAppDispatch()
  const { keyboardAdded, fullAccess } = useAppSelector(selectKeyboardStatus)
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web'

  return (
    <RowGroup>
      <Step
        number={1}
        title={t('add.title')}
        detail={t(`add.${platform}`)}
        status={t(keyboardAdded ? 'status.added' : 'status.notAdded')}
        isDone={keyboardAdded}
      />
      {platform === 'ios' && (
        <Step
          number={2}
          title={t('fullAccess.title')}
          detail={`${t('fullAccess.detail')} ${t('fullAccess.ios')}`}
          status={t(fullAccess ? 'status.on' : 'status.off')}
          isDone={fullAccess}
        />
      )}
      {platform === 'web' && (
        <Pressable
          role='switch'
          aria-checked={fullAccess}
          aria-label={t('fullAccess.switch')}
          className='active:opacity-70 web:-outline-offset-2'
          onPress={() => void dispatch(setFullAccess(!fullAccess))}
        >
          <Step
            number={2}
            title={t('fullAccess.switch')}
            detail={t('fullAccess.switchDetail')}
            isDone={fullAccess}
            control={<SwitchMark isOn={fullAccess} />}
          />
        </Pressable>
      )}
      <View>
        <Step number={platform === 'android' ? 2 : 3} title={t('switchTo.title')} detail={t(`switchTo.${platform}`)} />
        {platform !== 'web' && (
          <Button
            label={t('openSettings')}
            icon='arrow-up-right'
            iconAtEnd
            className='mx-4 mb-4'
            onPress={() => void phone.openKeyboardSettings().catch(() => showToast(t('openFailed')))}
          />
        )}
      </View>
    </RowGroup>
  )
}
