import { useState } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'

import { useKeyboard, useObserved } from '../../context'
import { Chip, CORNER, Label, PanelHeader, useFlow, usePalette } from '../../parts'
import { useKeyboardText } from '../../parts/useKeyboardText'
import type { PanelProps } from '../PanelProps'
import { Question } from './Question'
import { SettingsList } from './SettingsList'

/** The gear's panel: the app's settings in compact form. */
export function SettingsPanel({ frame: { height }, onClose }: PanelProps) {
  const runtime = useKeyboard()
  const { store } = runtime
  const text = useKeyboardText().settings
  const palette = usePalette()
  const [asking, setAsking] = useState<'ai' | 'forget' | null>(null)
  const [hasForgotten, setForgotten] = useState(false)

  const stopAsking = () => setAsking(null)
  const questions = {
    ai: {
      title: text.aiCheck,
      explanation: text.aiDisclosure,
      acceptLabel: text.aiAccept,
      act: () => store.updateSettings({ aiCheckEnabled: true }),
    },
    forget: {
      title: text.forgetAllQuestion,
      explanation: text.forgetAllWarning,
      acceptLabel: text.forgetAllAccept,
      act: () => {
        runtime.forgetAllWords()
        setForgotten(true)
      },
    },
  }
  const question = asking && questions[asking]

  return (
    <View testID='settings-panel' style={{ height }}>
      <PanelHeader title={question ? question.title : text.title} onBack={question ? stopAsking : onClose} />
      <View style={styles.body}>
        {/* The list stays mounted under a question, so that it comes back scrolled to the same place. */}
        <View aria-hidden={question !== null} style={[styles.body, question && styles.unseen]}>
          <ScrollView persistentScrollbar style={[styles.card, { backgroundColor: palette.card }]}>
            <SettingsList
              hasForgotten={hasForgotten}
              onAskAi={() => setAsking('ai')}
              onAskForget={() => setAsking('forget')}
            />
          </ScrollView>
          <Footer />
        </View>
        {question && (
          <View style={StyleSheet.absoluteFill}>
            <Question
              explanation={question.explanation}
              acceptLabel={question.acceptLabel}
              destroys={asking === 'forget'}
              onCancel={stopAsking}
              onAccept={() => {
                question.act()
                stopAsking()
              }}
            />
          </View>
        )}
      </View>
    </View>
  )
}

function Footer() {
  const runtime = useKeyboard()
  const text = useKeyboardText().settings
  const fullAccess = useObserved(runtime, (environment) => environment.fullAccess)
  const flow = useFlow()
  const saveFailed = useObserved(runtime.store, (state) => state.saveFailed)
  if (saveFailed) {
    return (
      <View role='alert' style={[styles.footer, flow.row]}>
        <Label size={13} color='error'>
          {text.saveFailed}
        </Label>
        <Chip label={text.retry} onPress={() => void runtime.store.flush()} />
      </View>
    )
  }
  return (
    <View style={styles.footer}>
      {!fullAccess && (
        <Label size={12} color='secondaryText' style={styles.localOnly}>
          {text.localOnly}
        </Label>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // Only `visibility` takes the list out of a browser's tab order, and only a browser has it.
  unseen: { opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
  card: { marginHorizontal: 8, borderRadius: CORNER },
  localOnly: { lineHeight: 16 },
  footer: { paddingVertical: 7, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
})
