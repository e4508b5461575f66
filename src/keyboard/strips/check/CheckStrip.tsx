import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { applyFixes, type CheckIssue } from '@/engine/check/issues'
import { langOfWord } from '@/engine/language'
import { leadingWord, trailingWord } from '@/engine/text/words'

import { relayService } from '../../ai/relayService'
import { useKeyboard, useObserved } from '../../context'
import { Chip, CORNER, fillIn, Icon, IconButton, Label, useLang, usePalette } from '../../parts'
import { ChipRow, flowing } from '../ChipRow'
import { useAssistText } from '../useAssistText'
import { IssuePreview } from './IssuePreview'
import { MessageCheck } from './MessageCheck'

const MOST_CHIPS = 30

/** Checks the message once, when it opens, and gives the bar back when the user types on. */
export function CheckStrip({ height, onClose }: { height: number; onClose(): void }) {
  const runtime = useKeyboard()
  const strings = useAssistText()
  const palette = usePalette()
  const layoutLang = useLang()
  const [check] = useState(() => new MessageCheck(runtime, relayService(), strings.reasons))
  const state = useObserved(check, (whole) => whole)

  useEffect(() => void check.run(), [check])
  useEffect(() => runtime.session.subscribe(() => check.isStale() && onClose()), [runtime, check, onClose])

  const { phase, ai, text, open, accepted } = state
  const isRtl = (langOfWord(/\p{L}/u.exec(text)?.[0] ?? '') ?? layoutLang) === 'ar'
  const hasIssues = phase === 'ready' && open.length > 0
  const status = phase === 'ready' ? (accepted.length > 0 ? 'fixed' : 'clean') : phase
  const aiNote = ai === 'off' || ai === 'answered' ? null : strings.ai[ai]
  const note = aiNote ?? (hasIssues ? open[0].message : null)

  const accept = (issues: readonly CheckIssue[]) => {
    runtime.vibrate()
    check.accept(issues)
  }
  const labelOf = ({ start, end, replacement }: CheckIssue) => {
    if (replacement === '') return fillIn(strings.check.remove, { text: text.slice(start, end).trim() })
    // A comma or a space means little alone, so it is shown with the words that it touches.
    const earlier = [...accepted, ...open].filter((fix) => fix.end <= start)
    return (trailingWord(applyFixes(text.slice(0, start), earlier)) + replacement + leadingWord(text.slice(end))).trim()
  }

  return (
    <View
      testID='check-strip'
      {...flowing(isRtl, [styles.card, { height: height - 4, backgroundColor: palette.card }])}
    >
      <View style={styles.row}>
        <View style={styles.body}>
          {hasIssues ? (
            <>
              <IssuePreview state={state} isRtl={isRtl} onAccept={(issue) => accept([issue])} />
              <ChipRow>
                {open.slice(0, MOST_CHIPS).map((issue) => (
                  <Chip
                    key={issue.start}
                    testID='check-fix'
                    label={labelOf(issue)}
                    aria-label={`${labelOf(issue)}: ${issue.message}`}
                    icon={issue.source === 'ai' ? 'sparkles' : undefined}
                    style={styles.fix}
                    onPress={() => accept([issue])}
                  />
                ))}
              </ChipRow>
            </>
          ) : (
            <View style={styles.status}>
              {phase === 'ready' && <Icon name='check' size={18} color='accent' />}
              <Label role='status' size={14} weight='medium'>
                {strings.check[status]}
              </Label>
            </View>
          )}
        </View>
        {hasIssues && (
          <Chip label={strings.check.fixAll} tone='solid' style={styles.fixAll} onPress={() => accept(open)} />
        )}
        <IconButton icon='x' size={18} color='secondaryText' label={strings.close} onPress={onClose} />
      </View>
      {note && (
        <Label
          role='status'
          size={11}
          color={aiNote && ai !== 'waiting' ? 'amber' : 'secondaryText'}
          numberOfLines={1}
          style={styles.note}
        >
          {note}
        </Label>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { marginVertical: 2, marginHorizontal: 4, borderRadius: CORNER, justifyContent: 'center' },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, marginStart: 10, marginEnd: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fix: { height: 25 },
  note: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 10, lineHeight: 17 },
  fixAll: { height: 38 },
})
