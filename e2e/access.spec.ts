import { expect, type Page, test } from '@playwright/test'

import { axeFaults } from './support/axe'
import { tour } from './app/tour'

const THUMB = 44

/** Controls too small for a thumb, and text that spills off the screen or out of its box. The keys have their own rules. */
function layoutFaults(page: Page) {
  return page.evaluate((thumb) => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=keyboard]'),
      )
    const small = shown(
      'button, input, textarea, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=link]',
    )
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < thumb)
      .map((control) => `Too small: ${control.ariaLabel ?? control.textContent}`)
    const clipped = shown('div[lang], h1, h2')
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect()
        return left < 0 || right > document.documentElement.clientWidth || text.scrollWidth > text.clientWidth + 1
      })
      .map((text) => `Clipped: ${text.textContent}`)
    const outOfSight = shown('[data-testid=dialog-actions] button')
      .filter((action) => action.getBoundingClientRect().bottom > innerHeight)
      .map((action) => `Out of sight: ${action.textContent}`)
    const { scrollWidth, clientWidth } = document.documentElement
    return [...small, ...clipped, ...outOfSight, ...(scrollWidth > clientWidth ? ['The page scrolls sideways'] : [])]
  }, THUMB)
}

for (const locale of ['en', 'ar']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${locale}, ${colorScheme}`, () => {
      test.use({ locale, colorScheme })

      test('every screen and dialog passes axe', async ({ page }) => {
        await tour(page, locale, async (name) => expect.soft(await axeFaults(page), name).toEqual([]))
      })
    })
  }

  for (const { layout, viewport, textSize } of [
    { layout: 'a small phone with large text', viewport: { width: 320, height: 568 }, textSize: '150%' },
    { layout: 'a phone on its side', viewport: { width: 844, height: 390 }, textSize: '100%' },
  ]) {
    test.describe(`${locale}, ${layout}`, () => {
      test.use({ locale, viewport })

      test('nothing is clipped or too small to tap', async ({ page }) => {
        page.on('load', () => void page.addStyleTag({ content: `html { font-size: ${textSize} }` }))
        await tour(page, locale, async (name) => expect.soft(await layoutFaults(page), name).toEqual([]))
      })
    })
  }
}
