import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { SwitchRow } from '@/components/Row'
import { showToast } from '@/components/Toasts'
import { phone } from '@/services/phone'
import { selectKeyboardStatus, setFullAccess, useAppDispatch, useAppSelector } from '@/store'

import { Step } from './Step'

export function SetupSteps() {
  const { t } = useTranslation('home')
  const dispatch = useAppDispatch()
  const { keyboardAdded, fullAccess } = useAppSelector(selectKeyboardStatus)
  const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const)
  const asksForFullAccess = platform !== 'android'

  return (
    <RowGroup>
      <Step
        number={1}
        title={t('add.title')}
        detail={t(`add.${platform}`)}
        status={t(keyboardAdded ? 'status.added' : 'status.notAdded')}
        isDone={keyboardAdded}
      />
      {asksForFullAccess && (
        <Step
          number={2}
          title={t('fullAccess.title')}
          detail={platform === 'ios' ? `${t('fullAccess.detail')} ${t('fullAccess.ios')}` : t('fullAccess.detail')}
          status={t(fullAccess ? 'status.on' : 'status.off')}
          isDone={fullAccess}
        />
      )}
      {platform === 'web' && (
        <SwitchRow
          title={t('fullAccess.switch')}
          detail={t('fullAccess.switchDetail')}
          value={fullAccess}
          onChange={(granted) => void dispatch(setFullAccess(granted))}
        />
      )}
      <View>
        <Step number={asksForFullAccess ? 3 : 2} title={t('switchTo.title')} detail={t(`switchTo.${platform}`)} />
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
