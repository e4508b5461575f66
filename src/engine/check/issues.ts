import type { Span } from './spans'

/** Why a local fix is offered. Each has a translated message. */
export type Reason =
  | 'spelling'
  | 'islamicCapital'
  | 'doubledWord'
  | 'article'
  | 'capital'
  | 'spacing'
  | 'modalOf'
  | 'confusedWord'
  | 'arabicPunctuation'
  | 'detachedWaw'

export interface Fix extends Span {
  replacement: string
}

export interface LocalFix extends Fix {
  reason: Reason
}

export interface CheckIssue extends Fix {
  message: string
  source: 'local' | 'ai'
}

/** The text with fixes that do not overlap applied, in whatever order they are listed. */
export function applyFixes(text: string, fixes: readonly Fix[]): string {
  return [...fixes]
    .sort((a, b) => b.start - a.start)
    .reduce((fixed, { start, end, replacement }) => fixed.slice(0, start) + replacement + fixed.slice(end), text)
}
