import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Dialog, DialogActions } from '@/components/Dialog'
import { SwitchRow } from '@/components/Row'
import { useToday } from '@/hooks/useToday'
import { DAILY_AI_CHECKS } from '@/sharing/quota'
import {
  selectKeyboardStatus,
  selectRemainingAiChecks,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '@/store'

import { AiDisclosure } from './AiDisclosure'

export function AiCheckRow() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const { aiCheckEnabled } = useAppSelector(selectSettings)
  const { fullAccess } = useAppSelector(selectKeyboardStatus)
  const today = useToday()
  const left = useAppSelector((state) => selectRemainingAiChecks(state, today))
  const [isAsking, setAsking] = useState(false)

  const decide = (isEnabled: boolean) => {
    setAsking(false)
    dispatch(updateSettings({ aiCheckEnabled: isEnabled }))
  }
  const lines = [t('ai.detail'), t('ai.remaining', { left, limit: DAILY_AI_CHECKS })]
  if (aiCheckEnabled && !fullAccess) lines.push(t('ai.needsAccess'))

  return (
    <>
      <SwitchRow
        title={t('ai.title')}
        detail={lines.join('\n')}
        value={aiCheckEnabled}
        onChange={(isEnabled) => (isEnabled ? setAsking(true) : decide(false))}
      />
      {isAsking && (
        <Dialog title={t('ai.disclosureTitle')} onClose={() => setAsking(false)}>
          <AiDisclosure />
          <DialogActions>
            <Button label={t('ai.keepOff')} variant='outlined' className='grow' onPress={() => setAsking(false)} />
            <Button label={t('ai.turnOn')} className='grow' onPress={() => decide(true)} />
          </DialogActions>
        </Dialog>
      )}
    </>
  )
}
