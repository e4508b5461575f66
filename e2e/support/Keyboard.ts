import { expect, type Locator, type Page } from '@playwright/test'

import type { KeyPage } from '../../src/engine/editing/state'
import type { Lang } from '../../src/engine/language'
import type { Position } from '../../src/engine/layout/box'
import { Fingers } from './Fingers'
import { routeTo } from './routes'

/** The keyboard on Home, worked by real touches. A key's id is its text, or a name such as `backspace`. */
export class Keyboard {
  /** The message field. */
  readonly field: Locator
  /** The keyboard itself, with its bar, strips and panels. */
  readonly view: Locator

  private constructor(
    readonly page: Page,
    readonly fingers: Fingers,
  ) {
    this.field = page.getByTestId('tryout-field')
    this.view = page.getByTestId('keyboard')
  }

  /** Opens the app, and waits for the keys and for the dictionaries to arrive or fail. */
  static async open(page: Page, { fullAccess = false, url = '/' } = {}): Promise<Keyboard> {
    await page.goto(url)
    const keyboard = new Keyboard(page, await Fingers.on(page))
    await keyboard.ready()
    if (fullAccess) await keyboard.setFullAccess(true)
    return keyboard
  }

  async reload(): Promise<void> {
    await this.page.reload()
    await this.ready()
  }

  key(id: string): Locator {
    return this.view.getByTestId(`key-${id}`)
  }

  async centreOf(target: string | Locator): Promise<Position> {
    const box = await (typeof target === 'string' ? this.key(target) : target).boundingBox()
    if (!box) throw new Error(`${String(target)} is not on the screen.`)
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  }

  /** Taps keys as they are, leaving shift, page and language to the keyboard. */
  async tap(...targets: (string | Locator)[]): Promise<void> {
    for (const target of targets) await this.fingers.tap(await this.centreOf(target))
  }

  /** Types exactly this text, changing language, page and shift and holding keys as it needs. */
  async type(text: string): Promise<void> {
    await this.catchUp()
    for (const character of text) {
      const id = { ' ': 'space', '\n': 'enter' }[character] ?? character.toLowerCase()
      let key = id
      if (!(await this.has(id))) {
        const route = routeTo(id, await this.lang())
        await this.useLang(route.lang)
        await this.showPage(route.page)
        key = route.key
      }
      if (character.toLowerCase() !== character.toUpperCase()) await this.setShift(character !== id)
      await (key === id ? this.tap(id) : this.choose(key, id))
    }
  }

  /** Waits until the keyboard has heard of a moved caret, which a browser reports only after its next frame. */
  async catchUp(): Promise<void> {
    await this.page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))))
  }

  /** Holds a key, slides to one of its alternatives and lifts. */
  async choose(id: string, alternative: string): Promise<void> {
    await this.fingers.down(await this.centreOf(id))
    await this.fingers.move(await this.centreOf(this.view.getByTestId(`alternative-${alternative}`)))
    await this.fingers.up()
  }

  async longPress(target: string | Locator, milliseconds = 900): Promise<void> {
    await this.fingers.down(await this.centreOf(target))
    await this.page.waitForTimeout(milliseconds)
    await this.fingers.up()
  }

  /** Glides through the keys of a word on the current layout. */
  async swipe(letters: string): Promise<void> {
    await this.fingers.trace(await Promise.all([...letters].map((letter) => this.centreOf(letter))))
    await this.fingers.up()
  }

  async lang(): Promise<Lang> {
    return (await this.key('space').getAttribute('aria-label')) === 'Space' ? 'en' : 'ar'
  }

  async useLang(lang: Lang): Promise<void> {
    if ((await this.lang()) !== lang) await this.tap('language')
  }

  /** The bar's slot for the best suggestion (0), the second (1) or the third (2). */
  suggestion(rank: number): Locator {
    return this.view.getByTestId(`suggestion-${rank}`)
  }

  /** The bar's words, best first, without the quotation marks around the typed word. */
  async suggestions(): Promise<string[]> {
    const slots = await Promise.all([0, 1, 2].map((rank) => this.suggestion(rank).innerText()))
    return slots.map((words) => words.replace(/^[“«]|[”»]$/g, '')).filter(Boolean)
  }

  /** Replaces the field's text from outside the keyboard, as pasting does. */
  async setText(text: string): Promise<void> {
    await this.field.fill(text)
  }

  async chooseField(kind: 'message' | 'email' | 'url' | 'number' | 'password' | 'private'): Promise<void> {
    await this.page.getByTestId('field-kind').click()
    await this.page.getByTestId(`field-kind-${kind}`).click()
  }

  /** Works the browser's stand-in for the iOS permission, on Home. */
  async setFullAccess(isGranted: boolean): Promise<void> {
    const control = this.page.getByRole('switch', { name: /^(Full Access|الوصول الكامل)/ })
    if ((await control.isChecked()) !== isGranted) await control.click()
    await expect(control).toBeChecked({ checked: isGranted })
  }

  /** Copies text as a person would in another chat, which is what makes the keyboard offer replies. */
  async copy(text: string): Promise<void> {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
    const typed = await this.field.inputValue()
    await this.field.fill(text)
    await this.field.press('ControlOrMeta+a')
    await this.field.press('ControlOrMeta+c')
    await this.field.fill(typed)
  }

  private async ready(): Promise<void> {
    await this.key('space').waitFor()
    await this.page.waitForLoadState('networkidle')
  }

  private async has(id: string): Promise<boolean> {
    return (await this.key(id).count()) > 0
  }

  private async showPage(page: KeyPage): Promise<void> {
    if (page === 'moreSymbols' && !(await this.has('letters'))) await this.tap('symbols')
    if (await this.has(page)) await this.tap(page)
  }

  private async setShift(isOn: boolean): Promise<void> {
    const isOff = async () => (await this.key('shift').getAttribute('aria-label')) === 'Shift'
    while ((await isOff()) === isOn) await this.tap('shift')
  }
}
