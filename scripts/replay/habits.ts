import type { FieldReport } from '@/engine/field/protocol'

import type { FieldHabits } from './SimulatedField'

const WINDOW = 50

function shortWindow(report: FieldReport): FieldReport {
  const { before, after, reachesStart } = report
  if (before === null) return report
  return {
    ...report,
    before: before.slice(-WINDOW),
    after: after.slice(0, WINDOW),
    reachesStart: reachesStart && before.length <= WINDOW,
  }
}

function paragraphOnly(report: FieldReport): FieldReport {
  const { before, selected, after } = report
  if (before === null) return report
  return {
    ...report,
    before: before.slice(before.lastIndexOf('\n') + 1),
    after: after.split('\n')[0],
    reachesStart: before + selected + after === '',
  }
}

function noContext(report: FieldReport): FieldReport {
  return { ...report, before: null, selected: '', after: '', reachesStart: false }
}

/** Hosts that show the keyboard some of their text. */
export const HOSTS_WITH_CONTEXT: Record<string, FieldHabits> = {
  'a prompt host': {},
  'late echoes': { reportLag: 3 },
  'late commands': { commandLag: 3 },
  'a short window': { narrow: shortWindow },
  'a short window, with everything late': { narrow: shortWindow, commandLag: 2, reportLag: 2 },
  iOS: { narrow: paragraphOnly, deletesWholeClusters: true },
  'iOS, with late echoes': { narrow: paragraphOnly, deletesWholeClusters: true, reportLag: 2 },
  'Android, with late selection updates': { repeatsReports: true, reportLag: 1 },
}

export const NO_CONTEXT: FieldHabits = { narrow: noContext }

/** A terminal or a remote desktop, which takes keys and shows nothing. */
export const RAW_KEYS: FieldHabits = {
  narrow: (report) => ({ ...noContext(report), traits: { ...report.traits, kind: 'literal' } }),
}
