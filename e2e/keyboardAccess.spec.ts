import { expect, test } from '@playwright/test'

import { axeFaults } from './support/axe'
import { Keyboard } from './support'
import { tourPanels, tourTyping } from './support/keyboardTour'

/** The names of choices, and the headings, that are cut short or lie outside the keyboard. */
const clippedLabels = (view) =>
  view.evaluate((keyboard) =>
    [...keyboard.querySelectorAll('[role=tab], [role=radio], [role=switch], [role=heading]')]
      .flatMap((control) => [control, ...control.querySelectorAll('[dir=auto]')])
      .filter((label) => {
        const [inner, outer] = [label, keyboard].map((element) => element.getBoundingClientRect())
        return label.scrollWidth > label.clientWidth + 1 || inner.left < outer.left || inner.right > outer.right + 1
      })
      .map((label) => label.textContent),
  )

for (const lang of ['en', 'ar']) {
  for (const { viewport, colorScheme } of [
    { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
    { viewport: { width: 667, height: 375 }, colorScheme: 'dark' },
  ] as const) {
    test.describe(`${lang} layout, ${viewport.width} wide, ${colorScheme}`, () => {
      test.use({ viewport, colorScheme })

      test.beforeEach(({ page }) => page.addInitScript(() => localStorage.setItem('browser/fullAccess', 'true')))

      for (const [part, tour] of Object.entries({ 'page of keys and strip': tourTyping, panel: tourPanels })) {
        test(`every ${part} passes axe, with nothing clipped`, async ({ page }) => {
          const keyboard = await Keyboard.open(page)
          await tour(keyboard, lang, async (name) => {
            const found = await axeFaults(page, { part: '[data-testid=keyboard]', moreTags: ['best-practice'] })
            expect.soft([...found, ...(await clippedLabels(keyboard.view))], name).toEqual([])
          })
        })
      }
    })
  }
}

for (const { layout, viewport, hasPhrases } of [
  { layout: 'with the phrase row', viewport: { width: 390, height: 844 }, hasPhrases: true },
  { layout: 'without the phrase row', viewport: { width: 320, height: 568 }, hasPhrases: false },
  { layout: 'in landscape', viewport: { width: 667, height: 375 }, hasPhrases: true },
]) {
  test(`the keys stay put as strips come and go, ${layout}`, async ({ page }) => {
    const keyboard = await Keyboard.open(page, { fullAccess: true })
    await page.setViewportSize(viewport)
    await keyboard.key('settings').tap({ force: true })
    if (!hasPhrases) await keyboard.view.getByRole('switch', { name: 'Phrase row' }).tap()
    await keyboard.view.getByTestId('panel-back').tap()
    const place = await keyboard.key('surface').boundingBox()
    await tourTyping(keyboard, 'en', async (name) =>
      expect(await keyboard.key('surface').boundingBox(), name).toEqual(place),
    )
  })
}
