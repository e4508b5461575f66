import { expect, test } from '@playwright/test'

import { readUthmani } from '../scripts/data/sources'
import ar from '../src/i18n/locales/ar/islamic.json'
import en from '../src/i18n/locales/en/islamic.json'
import { Keyboard } from './support'

const VERSES = readUthmani()
const BEFORE_BAQARAH = 7
const baqarah = (ayah) => VERSES[BEFORE_BAQARAH + ayah - 1]

const LAYOUTS = {
  en: { text: en, baqarah: 'Al-Baqarah', digits: (text) => text, word: 'prayi' },
  ar: { text: ar, baqarah: 'البقرة', digits: (text) => text.replace(/\d/g, (d) => '٠١٢٣٤٥٦٧٨٩'[d]), word: 'الصل' },
}

async function openSegment(keyboard, segment, lang = 'en') {
  await keyboard.useLang(lang)
  await keyboard.tap('islamic', keyboard.view.getByRole('tab', { name: LAYOUTS[lang].text.segments[segment] }))
}

async function start(page, segment, lang = 'en') {
  const keyboard = await Keyboard.open(page)
  await openSegment(keyboard, segment, lang)
  if (segment === 'quran') await keyboard.key('space').waitFor()
  return { keyboard, view: keyboard.view, field: keyboard.field, results: keyboard.view.getByTestId('quran-result') }
}

for (const [lang, { text, digits, word, ...names }] of Object.entries(LAYOUTS)) {
  test.describe(`from the ${lang} layout`, () => {
    test('acceptance 6: 2:255 shows with its translation, and a tap inserts verse and reference', async ({ page }) => {
      const { keyboard, field, results } = await start(page, 'quran', lang)
      await keyboard.type(digits('2:255'))
      for (const part of ['2:255', baqarah(255), 'the Ever-Living', 'Saheeh International']) {
        await expect(results).toContainText(part)
      }
      await expect(field).toHaveValue('')
      await keyboard.tap(results)
      await expect
        .poll(async () => (await field.inputValue()).trimEnd())
        .toBe(`${baqarah(255)} (${names.baqarah} 2:255)`)
    })

    test('acceptance 7: 115:1 is no such verse', async ({ page }) => {
      const { keyboard, view, field, results } = await start(page, 'quran', lang)
      await keyboard.type(digits('115:1'))
      await expect(view.getByText(lang === 'en' ? 'No such verse.' : text.notices.noSuchVerse)).toBeInViewport()
      await expect(results).toHaveCount(0)
      await expect(field).toHaveValue('')
    })

    test("acceptance 8: the first du'a for sleep inserts its Arabic", async ({ page }) => {
      const { keyboard, view, field } = await start(page, 'dua', lang)
      await keyboard.tap(view.getByRole('radio', { name: text.dua.moments.sleep }))
      await keyboard.tap(view.getByTestId(/^dua-sleep/).first())
      await expect(field).toHaveValue(new RegExp(`^${VERSES[0]}\n`))
      const inserted = await field.inputValue()
      for (const verse of VERSES.slice(-15)) expect(inserted).toContain(verse)
      expect(inserted).not.toMatch(/[A-Za-z0-9]/)
    })

    test('the panel keeps the height, and leaves a half-typed word as it was', async ({ page }) => {
      const keyboard = await Keyboard.open(page)
      const { view, field } = keyboard
      await keyboard.type(word)
      const place = await view.boundingBox()
      await openSegment(keyboard, 'quran', lang)
      await keyboard.type(lang === 'en' ? 'honey' : 'عسل')
      await keyboard.tap('enter')
      await expect(view.getByTestId('quran-result').first()).toContainText('47:15')
      expect(await view.boundingBox()).toEqual(place)
      const tabs = await Promise.all((await view.getByRole('tab').all()).map((tab) => tab.boundingBox()))
      expect(tabs[0].x > tabs[2].x).toBe(lang === 'ar')
      expect((await keyboard.centreOf(view.getByTestId('panel-back'))).x > tabs[0].x).toBe(lang === 'ar')
      await keyboard.tap(view.getByTestId('panel-back'))
      expect(await keyboard.lang()).toBe(lang)
      await expect(field).toHaveValue(word)
    })

    test('a phrase goes in with a tap, and in the other script when held', async ({ page }) => {
      const keyboard = await Keyboard.open(page)
      await keyboard.useLang(lang)
      const [own, other] = lang === 'en' ? ['InshaAllah', 'إن شاء الله'] : ['إن شاء الله', 'InshaAllah']
      const chips = keyboard.view.getByTestId('phrase-row').getByRole('button')
      expect(await chips.count()).toBeGreaterThanOrEqual(15)
      expect((await keyboard.centreOf(chips.first())).x > 195).toBe(lang === 'ar')
      await keyboard.setText('ok')
      await keyboard.tap(chips.filter({ hasText: own }))
      await keyboard.longPress(chips.filter({ hasText: own }))
      await expect(keyboard.field).toHaveValue(new RegExp(`^ok ${own} ${other} ?$`))

      const middle = await keyboard.centreOf(keyboard.view.getByTestId('phrase-row'))
      await keyboard.fingers.trace([middle, { ...middle, x: lang === 'en' ? 5 : 385 }])
      await keyboard.fingers.up()
      await expect(chips.first()).not.toBeInViewport()
      await expect(keyboard.field).toHaveValue(new RegExp(`^ok ${own} ${other} ?$`))
    })
  })
}

test('a range is listed verse by verse and can be inserted whole', async ({ page }) => {
  const { keyboard, view, field, results } = await start(page, 'quran')
  await keyboard.type('2:1-3')
  await expect(view.getByTestId('panel-backspace')).toHaveCount(0)
  await expect(view.getByTestId('panel-back')).toBeVisible()
  await keyboard.tap(view.getByRole('button', { name: 'All 3' }))
  await expect(results.first()).toContainText('Al-Baqarah 2:1')
  await keyboard.tap(view.getByRole('button', { name: 'Insert all of Al-Baqarah 2:1-3' }))
  await expect
    .poll(async () => (await field.inputValue()).trimEnd())
    .toBe(`${[1, 2, 3].map(baqarah).join(' ۝ ')} (Al-Baqarah 2:1-3)`)
})

test("a word that is also a surah's name offers the surah", async ({ page }) => {
  const { keyboard, view, results } = await start(page, 'quran')
  await keyboard.type('maryam\n')
  await keyboard.tap(view.getByRole('button', { name: 'Open Surah Maryam' }))
  await expect(results.first()).toContainText('Maryam 19:1')
})

test('a misremembered verse gets the closest ones, which say so and unfold', async ({ page }) => {
  const { keyboard, view, results } = await start(page, 'quran')
  await keyboard.type('after hardship comes ease')
  await keyboard.tap(view.getByRole('button', { name: /^Closest/ }))
  await expect(view.getByText(en.quran.notExact)).toBeVisible()
  const verse = results.filter({ hasText: '65:7' })
  const { height } = await verse.boundingBox()
  await keyboard.tap(view.getByRole('button', { name: en.showAll }).first())
  await expect.poll(async () => (await verse.boundingBox()).height).toBeGreaterThan(height)
  await expect(keyboard.field).toHaveValue('')
})

test("the panel's backspace takes a letter, and whole words for as long as it is held", async ({ page }) => {
  const { keyboard, view, field } = await start(page, 'hijri')
  await keyboard.setText('one two three four five')
  await keyboard.tap(view.getByTestId('panel-backspace'))
  await expect(field).toHaveValue('one two three four fiv')
  await keyboard.fingers.down(await keyboard.centreOf(view.getByTestId('panel-backspace')))
  await expect(field).toHaveValue('')
  await keyboard.fingers.up()
  await keyboard.setText('kept')
  await page.waitForTimeout(400)
  await expect(field).toHaveValue('kept')
})

test("holding a du'a adds its translation", async ({ page }) => {
  const { keyboard, view, field } = await start(page, 'dua')
  await keyboard.tap(view.getByRole('radio', { name: 'After prayer' }))
  await keyboard.longPress(view.getByTestId('dua-afterPrayer-66'))
  await expect(field).toHaveValue(/^أَسْتَغْفِرُ [^\n]+\nI ask Allah to forgive me\.[^\n]+$/)
})

test('data loads only with its segment, and a failed load can be tried again', async ({ page }) => {
  const requested = []
  let isFailing = true
  await page.route(/\/data\/(quran|dua)/, (route) => {
    requested.push(route.request().url().split('/').pop())
    return isFailing ? route.abort() : route.continue()
  })
  const keyboard = await Keyboard.open(page)
  const { view } = keyboard
  await keyboard.type('salam ')
  expect(requested).toEqual([])

  await keyboard.tap('islamic')
  await expect(view.getByText(en.loadFailed)).toBeVisible()
  isFailing = false
  await keyboard.tap(view.getByRole('button', { name: en.retry }))
  await expect(view.getByTestId(/^dua-/).first()).toBeVisible()
  expect(requested).toEqual(['dua.bin', 'dua.bin'])

  isFailing = true
  await keyboard.tap(view.getByRole('tab', { name: 'Quran' }))
  await keyboard.type('1:2')
  await expect(view.getByText(en.loadFailed)).toBeVisible()
  await page.waitForTimeout(500)
  isFailing = false
  await keyboard.tap(view.getByRole('button', { name: en.retry }))
  await expect(view.getByTestId('quran-result')).toContainText('Lord of the worlds')
})

test.describe('the Hijri date', () => {
  test.use({ timezoneId: 'Africa/Cairo' })

  test('is inserted in either language, and follows the adjustment', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-02-08T12:00+02:00') })
    const { keyboard, view, field } = await start(page, 'hijri')
    await keyboard.tap(view.getByTestId('hijri-ar'))
    const earlier = view.getByRole('button', { name: en.hijri.earlier })
    await keyboard.tap(earlier, earlier)
    await expect(earlier).toBeDisabled()
    await keyboard.tap(view.getByTestId('hijri-en'))
    await expect(field).toHaveValue(/^١ رمضان ١٤٤٨ هـ 29 Sha'ban 1448 AH ?$/)
  })

  test('turns at midnight while it is shown, on the night that the clocks skip midnight', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-04-29T23:50+02:00') })
    const { view } = await start(page, 'hijri')
    await page.clock.pauseAt(new Date('2027-04-29T23:59:58+02:00'))
    await expect(view.getByTestId('hijri-en')).toContainText("22 Dhu al-Qa'dah 1448 AH")
    await page.clock.runFor(2100)
    await expect(view.getByTestId('hijri-en')).toContainText("23 Dhu al-Qa'dah 1448 AH")
  })

  test('is withheld outside the table', async ({ page }) => {
    await page.clock.install({ time: new Date('2090-01-01T12:00Z') })
    const { view } = await start(page, 'hijri')
    await expect(view.getByText(en.hijri.outOfRange)).toBeVisible()
    await expect(view.getByTestId('hijri-en')).toHaveCount(0)
  })
})

test('hiding the keyboard lets go of the Quran', async ({ page }) => {
  await page.addInitScript(() => {
    const read = Response.prototype.arrayBuffer
    window.quranFiles = []
    Response.prototype.arrayBuffer = async function () {
      const buffer = await read.call(this)
      if (this.url.includes('/quran-')) window.quranFiles.push(new WeakRef(buffer))
      return buffer
    }
  })
  const filesHeld = async () => {
    await page.requestGC()
    return page.evaluate(() => window.quranFiles.filter((file) => file.deref()).length)
  }
  const { keyboard, results } = await start(page, 'quran')
  await keyboard.type('honey')
  await expect(results).toContainText('47:15')
  expect(await filesHeld()).toBeGreaterThan(0)
  await page.getByRole('tab', { name: 'Shortcuts' }).tap()
  await expect.poll(filesHeld).toBe(0)
})
