import { expect } from '@playwright/test'

import arAssist from '../../src/i18n/locales/ar/assist.json'
import arIslamic from '../../src/i18n/locales/ar/islamic.json'
import arKeyboard from '../../src/i18n/locales/ar/keyboard.json'
import arPictures from '../../src/i18n/locales/ar/pictures.json'
import enAssist from '../../src/i18n/locales/en/assist.json'
import enIslamic from '../../src/i18n/locales/en/islamic.json'
import enKeyboard from '../../src/i18n/locales/en/keyboard.json'
import enPictures from '../../src/i18n/locales/en/pictures.json'
import { button } from '../app/pages'

const TYPING = {
  en: {
    assist: enAssist,
    slip: 'tomorow',
    trigger: ';i',
    message: 'i will defiantly come tomorow',
    copied: 'Eid Mubarak',
  },
  ar: { assist: arAssist, slip: 'المستشقى', trigger: '؛ا', message: 'ذهبت الى المستشقى و رجعت', copied: 'عيد مبارك' },
}
const PANELS = {
  en: { islamic: enIslamic, gear: enKeyboard.settings, pictures: enPictures, word: 'maryam', range: '2:1-3' },
  ar: { islamic: arIslamic, gear: arKeyboard.settings, pictures: arPictures, word: 'مريم', range: '٢:١-٣' },
}

/** Shows each page of keys and each state of the bar and the strips, and calls `look` once it is drawn. */
export async function tourTyping(keyboard, lang, look) {
  const { assist, slip, trigger, message, copied } = TYPING[lang]
  const { view } = keyboard
  await keyboard.useLang(lang)

  await keyboard.type(slip)
  await look('a pending fix')
  await keyboard.type(` ${trigger}`)
  await look('shortcuts')
  for (const page of ['symbols', 'moreSymbols', 'letters']) {
    await keyboard.tap(page)
    await look(page)
  }

  await keyboard.setText(message)
  await keyboard.tap(view.getByTestId('check-button'))
  await button(view, assist.check.fixAll).waitFor()
  await look('a check')
  await button(view, assist.check.fixAll).tap()
  await view.getByText(assist.check.fixed).waitFor()
  await look('all fixed')
  await button(view, assist.close).tap()

  await keyboard.copy(copied)
  await button(view, assist.replies.paste).waitFor()
  await look('the offer to paste')
  await button(view, assist.replies.paste).tap()
  await view.getByTestId('reply-idea').first().waitFor()
  await look('reply ideas')
  await button(view, assist.close).tap()
}

/** The same for each panel in each of its states. */
export async function tourPanels(keyboard, lang, look) {
  const { islamic, gear, pictures, word, range } = PANELS[lang]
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
