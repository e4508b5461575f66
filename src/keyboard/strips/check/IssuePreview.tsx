import { Fragment } from 'react'
import { StyleSheet } from 'react-native'

import { applyFixes, type CheckIssue } from '@/engine/check/issues'
import type { Lang } from '@/engine/language'

import { flowOf, Label, usePalette } from '../../parts'
import type { CheckState } from './MessageCheck'

/** One line holds little, so it starts this close to the first open issue and moves on as fixes are accepted. */
const LEAD_IN = /\S+\s*\S*\s*$/
const LONGEST_LEAD_IN = 18
const MOST_SHOWN = 12

interface Props {
  state: CheckState
  lang: Lang
  onAccept(issue: CheckIssue): void
}

/** The message on one line, with its open issues underlined. */
export function IssuePreview({ state: { text, open, accepted }, lang, onAccept }: Props) {
  const underline = { textDecorationLine: 'underline', textDecorationColor: usePalette().error } as const
  const between = (from: number, to: number) => {
    const inside = accepted.filter(({ start, end }) => start >= from && end <= to)
    const moved = inside.map((fix) => ({ ...fix, start: fix.start - from, end: fix.end - from }))
    return applyFixes(text.slice(from, to), moved).replace(/\n/g, ' ')
  }
  const head = between(0, open[0].start)
  return (
    <Label size={14} font='system' numberOfLines={1} style={[styles.line, flowOf(lang).text]}>
      {head.length > LONGEST_LEAD_IN ? `…${LEAD_IN.exec(head.slice(-LONGEST_LEAD_IN))?.[0] ?? ''}` : head}
      {open.slice(0, MOST_SHOWN).map((issue, index) => (
        <Fragment key={issue.start}>
          <Label size={14} font='system' color='error' style={[styles.line, underline]} onPress={() => onAccept(issue)}>
            {text.slice(issue.start, issue.end)}
          </Label>
          {between(issue.end, open[index + 1]?.start ?? text.length)}
        </Fragment>
      ))}
    </Label>
  )
}

const styles = StyleSheet.create({
  line: { lineHeight: 22 },
})
