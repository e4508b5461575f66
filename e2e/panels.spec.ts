import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'

import arIslamic from '../src/i18n/locales/ar/islamic.json'
import arKeyboard from '../src/i18n/locales/ar/keyboard.json'
import arPictures from '../src/i18n/locales/ar/pictures.json'
import enIslamic from '../src/i18n/locales/en/islamic.json'
import enKeyboard from '../src/i18n/locales/en/keyboard.json'
import enPictures from '../src/i18n/locales/en/pictures.json'
import { Keyboard } from './support'

const LAYOUTS = {
  en: { islamic: enIslamic, gear: enKeyboard.settings, pictures: enPictures, word: 'maryam', range: '2:1-3' },
  ar: { islamic: arIslamic, gear: arKeyboard.settings, pictures: arPictures, word: 'مريم', range: '٢:١-٣' },
}

/** Shows each panel in each of its states, and calls `look` once it is drawn. */
async function tour(keyboard, lang, look) {
  const { islamic, gear, pictures, word, range } = LAYOUTS[lang]
  const { view } = keyboard
  const control = (role, name) => view.getByRole(role, { name, exact: true })
  const back = () => view.getByTestId('panel-back').tap()
  const see = async (name, drawn) => {
    await drawn.first().waitFor()
    await look(name)
  }
  await keyboard.useLang(lang)

  await keyboard.tap('islamic')
  await see("du'a", view.getByTestId(/^dua-/))
  await control('tab', islamic.segments.hijri).tap()
  await see('Hijri', view.getByTestId('hijri-en'))
  for (const dateLang of ['en', 'ar'])
    await expect(view.getByTestId(`hijri-${dateLang}`)).toBeInViewport({ ratio: 0.99 })
  await control('tab', islamic.segments.quran).tap()
  await see('an empty query', keyboard.key('space'))
  await keyboard.type(word)
  await see('a word', control('button', islamic.quran.all.replace('{{count}}', '20')))
  await keyboard.tap('enter')
  await see('its results', control('button', islamic.showAll))
  await control('button', islamic.quran.clear).tap()
  await keyboard.key('space').waitFor()
  await keyboard.type(`${range}${range.at(-1)}`)
  await see('no such verse', view.getByText(islamic.notices.noSuchVerse))
  await keyboard.tap('backspace', 'enter')
  await see('a range', view.getByTestId('quran-result'))
  await back()

  await keyboard.tap('settings')
  await see('the gear', control('switch', gear.autocorrect))
  await control('switch', gear.aiCheck).tap()
  await see('its question', control('button', gear.cancel))
  await expect(control('button', gear.cancel)).toBeInViewport({ ratio: 0.99 })
  await back()
  await back()

  await keyboard.tap('pictures')
  await see('emoji', control('button', '😀'))
  await control('tab', pictures.stickers).tap()
  await see('no stickers', view.getByText(pictures.noStickers))
}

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

      test('every panel passes axe, with nothing clipped', async ({ page }) => {
        await page.addInitScript(() => localStorage.setItem('browser/fullAccess', 'true'))
        const keyboard = await Keyboard.open(page)
        await tour(keyboard, lang, async (name) => {
          const { violations } = await new AxeBuilder({ page })
            .include('[data-testid=keyboard]')
            .setLegacyMode()
            .analyze()
          const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
          expect.soft([...found, ...(await clippedLabels(keyboard.view))], name).toEqual([])
        })
      })
    })
  }
}
