import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { CheckIssue } from '@/engine/check/issues'
import { leadingLang } from '@/engine/language'
import { leadingWord, trailingWord } from '@/engine/text/words'

import { relayService } from '../../ai/relayService'
import { useKeyboard, useObserved } from '../../context'
import { Chip, CORNER, fillIn, flowing, Icon, IconButton, Label, useLang, usePalette } from '../../parts'
import { ChipRow } from '../ChipRow'
import type { StripProps } from '../strip'
import { useAssistText } from '../useAssistText'
import { IssuePreview } from './IssuePreview'
import { MessageCheck } from './MessageCheck'

const MOST_CHIPS = 30
const NOTE_LINES = { tall: 1, low: 3, line: 2 }

/** Checks the message once, when it opens, and gives the bar back when the user types on. */
export function CheckStrip({ shape, onClose }: StripProps) {
  const runtime = useKeyboard()
  const strings = useAssistText()
  const palette = usePalette()
  const layoutLang = useLang()
  const [check] = useState(() => new MessageCheck(runtime, relayService(), strings.reasons))
  const state = useObserved(check, (whole) => whole)

  useEffect(() => void check.run(), [check])
  useEffect(() => runtime.session.subscribe(() => check.isStale() && onClose()), [runtime, check, onClose])

  const { phase, ai, text, open, accepted } = state
  const textLang = leadingLang(text) ?? layoutLang
  const hasIssues = phase === 'ready' && open.length > 0
  // Until the AI has answered, the message is not known to be clean.
  const isDone = phase === 'ready' && ai !== 'waiting'
  const verdict = isDone ? strings.check[accepted.length > 0 ? 'fixed' : 'clean'] : strings.ai.waiting
  const isWarning = ai === 'limit' || ai === 'unavailable'
  const aboutIssues = ai === 'waiting' ? strings.ai.waiting : shape !== 'low' && open[0]?.message
  const noteText = isWarning ? strings.ai[ai] : hasIssues && aboutIssues
  const isNoteBelow = shape === 'tall'
  const note = !!noteText && (
    <Label
      role='status'
      size={11}
      color={isWarning ? 'amber' : 'secondaryText'}
      numberOfLines={NOTE_LINES[shape]}
      style={noteStyles[shape]}
    >
      {noteText}
    </Label>
  )

  const accept = (issues: readonly CheckIssue[]) => {
    runtime.vibrate()
    check.accept(issues)
  }
  const labelOf = ({ start, end, replacement }: CheckIssue) => {
    if (replacement === '') return fillIn(strings.check.remove, { text: text.slice(start, end).trim() })
    // A comma or a space means little alone, so it is shown with the words that it touches.
    return (trailingWord(text.slice(0, start)) + replacement + leadingWord(text.slice(end))).trim()
  }

  return (
    <View testID='check-strip' {...flowing(layoutLang, [styles.card, { backgroundColor: palette.card }])}>
      <View style={[styles.row, !isNoteBelow && styles.fill]}>
        {hasIssues ? (
          <View {...flowing(textLang, [styles.body, shape === 'line' && styles.sideBySide])}>
            <View style={shape === 'line' && styles.fill}>
              <IssuePreview state={state} lang={textLang} onAccept={(issue) => accept([issue])} />
            </View>
            <View style={shape === 'line' && styles.fill}>
              <ChipRow>
                {open.slice(0, MOST_CHIPS).map((issue) => (
                  <Chip
                    key={issue.start}
                    testID='check-fix'
                    label={labelOf(issue)}
                    aria-label={`${labelOf(issue)}: ${issue.message}`}
                    icon={issue.source === 'ai' ? 'sparkles' : undefined}
                    style={shape !== 'line' && styles.fix}
                    onPress={() => accept([issue])}
                  />
                ))}
              </ChipRow>
            </View>
          </View>
        ) : (
          <View style={[styles.body, styles.sideBySide]}>
            {isDone && <Icon name='check' size={18} color='accent' />}
            <Label role='status' size={14} weight='medium' numberOfLines={2} style={styles.shrinks}>
              {phase === 'ready' ? verdict : strings.check[phase]}
            </Label>
          </View>
        )}
        {!isNoteBelow && note}
        {hasIssues && (
          <Chip
            label={strings.check.fixAll}
            tone='solid'
            style={shape !== 'line' && styles.fixAll}
            onPress={() => accept(open)}
          />
        )}
        <IconButton icon='x' size={18} color='secondaryText' label={strings.close} onPress={onClose} />
      </View>
      {isNoteBelow && note}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, marginVertical: 2, marginHorizontal: 4, borderRadius: CORNER, justifyContent: 'center' },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, marginHorizontal: 10 },
  fill: { flex: 1, minHeight: 0 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fix: { height: 25 },
  shrinks: { flexShrink: 1 },
  fixAll: { height: 38 },
})

const noteStyles = StyleSheet.create({
  tall: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 10, lineHeight: 17 },
  low: { maxWidth: 108, paddingEnd: 4, lineHeight: 16 },
  line: { maxWidth: 170, paddingEnd: 10, lineHeight: 17 },
})
