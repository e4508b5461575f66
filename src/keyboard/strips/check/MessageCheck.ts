import { findSacredSpans } from '@/content/sacred/findSacredSpans'
import { checkMessage, screenFixes } from '@/engine/check/checkMessage'
import { cutWords } from '@/engine/check/edges'
import { applyFixes, type CheckIssue, type Reason } from '@/engine/check/issues'
import { withoutOverlaps } from '@/engine/check/spans'
import { Observable } from '@/engine/Observable'

import type { AiService } from '../../ai/AiService'
import { type AiOutcome, askAi, mayAskAi } from '../../ai/askAi'
import type { KeyboardRuntime } from '../../KeyboardRuntime'

export interface CheckState {
  phase: 'checking' | 'empty' | 'failed' | 'stale' | 'ready'
  ai: AiOutcome['status'] | 'off' | 'waiting'
  /** The text as it was checked. All offsets refer to it, so a late AI answer fits after a fix is accepted. */
  text: string
  open: readonly CheckIssue[]
  accepted: readonly CheckIssue[]
}

/** One tap on the check button: the local results, then the AI's, and the fixes that the user accepts. */
export class MessageCheck extends Observable<CheckState> {
  /** What the field holds unless the user or the app has changed it. */
  private expected: string

  constructor(
    private readonly runtime: KeyboardRuntime,
    private readonly service: AiService,
    private readonly messages: Record<Reason, string>,
  ) {
    const { before, after } = runtime.session.visibleText()
    const text = before + after
    super({ phase: text.trim() ? 'checking' : 'empty', ai: 'off', text, open: [], accepted: [] })
    this.expected = text
  }

  async run(): Promise<void> {
    const { session, suggester, store, host } = this.runtime
    const { text, phase } = this.getState()
    if (phase !== 'checking') return
    const visible = session.visibleText()
    const sacred = await findSacredSpans(text, (name) => host.loadAsset(name)).catch(() => null)
    // Without knowing where the verses are, no fix is safe.
    if (!sacred) return this.update({ phase: 'failed' })

    const message = { text, locked: [...sacred, ...cutWords(visible)] }
    const local = checkMessage(message, suggester, store.getState().settings.capitaliseIslamic).map(
      ({ reason, ...fix }): CheckIssue => ({ ...fix, message: this.messages[reason], source: 'local' }),
    )
    const asksAi = mayAskAi(this.runtime) && !this.isStale()
    this.update({ phase: 'ready', open: local, ai: asksAi ? 'waiting' : 'off' })
    if (!asksAi) return

    const { status, issues } = await askAi(this.runtime, this.service, text, visible.before.length)
    const fromAi = screenFixes(message, suggester, issues).map((issue): CheckIssue => ({ ...issue, source: 'ai' }))
    const { accepted } = this.getState()
    this.update({
      ai: status,
      open: withoutOverlaps([...local, ...fromAi]).filter((issue) => !accepted.includes(issue)),
    })
  }

  isStale(): boolean {
    const { before, after } = this.runtime.session.visibleText()
    return before + after !== this.expected
  }

  accept(issues: readonly CheckIssue[]): void {
    const { text, open, accepted: earlier } = this.getState()
    const accepted = [...earlier, ...open.filter((issue) => issues.includes(issue))]
    const previous = this.expected
    // Set first, because the session tells its subscribers during the edit.
    this.expected = applyFixes(text, accepted)
    if (!this.runtime.session.replaceVisibleText(previous, this.expected)) return this.update({ phase: 'stale' })
    this.update({ accepted, open: open.filter((issue) => !accepted.includes(issue)) })
  }

  private update(patch: Partial<CheckState>): void {
    this.setState({ ...this.getState(), ...patch })
  }
}
