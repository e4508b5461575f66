import type { CDPSession, Page } from '@playwright/test'

import type { Position } from '../../src/engine/layout/box'

/** Real touches, sent through Chromium's own input pipeline. Several fingers may be down at once. */
export class Fingers {
  private readonly touching = new Map<number, Position>()

  private constructor(private readonly browser: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    return new Fingers(await page.context().newCDPSession(page))
  }

  /** `at` dates a touch, in Unix milliseconds, so that a busy machine does not change how long it seems to last. */
  down(position: Position, finger = 0, at?: number): Promise<unknown> {
    this.touching.set(finger, position)
    return this.send('touchStart', [...this.touching], at)
  }

  move(position: Position, finger = 0, at?: number): Promise<unknown> {
    this.touching.set(finger, position)
    return this.send('touchMove', [...this.touching], at)
  }

  up(finger = 0, at?: number): Promise<unknown> {
    const lifted = [...this.touching].filter(([id]) => id === finger)
    this.touching.delete(finger)
    return this.send('touchEnd', lifted, at)
  }

  async tap(position: Position): Promise<void> {
    await Promise.all([this.down(position), this.up()])
  }

  /** Draws straight lines through the positions and leaves the finger down at the last. */
  async trace([first, ...rest]: Position[], stepsPerLine = 6): Promise<void> {
    await this.down(first)
    let from = first
    for (const to of rest) {
      for (let step = 1; step <= stepsPerLine; step++) {
        const share = step / stepsPerLine
        await this.move({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share })
      }
      from = to
    }
  }

  private send(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: [number, Position][], at?: number) {
    const touchPoints = fingers.map(([id, { x, y }]) => ({ id, x, y }))
    return this.browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: at && at / 1000 })
  }
}
