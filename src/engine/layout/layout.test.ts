import * as fc from 'fast-check'

import { centreOf, distanceToBox } from './box'
import { mirrored, standalone } from './characters'
import { keyboardFrame, PHRASE_ROW_HEIGHT } from './frame'
import { keyAt, layOutKeys, toLetterPoint } from './geometry'
import { letterKeys, nearestLetter } from './letterRows'
import { alternativeAt, alternativesMenu, previewBox } from './popups'
import { A_MESSAGE, PHONE_KEYS } from './samples'

const layoutOf = (choice = {}, size = {}) => layOutKeys({ ...A_MESSAGE, ...choice }, { ...PHONE_KEYS, ...size })
const find = (layout, id) => layout.keys.find(({ key }) => key.id === id)
const idsOf = (layout) => layout.keys.map(({ key }) => key.id)
const rowOf = (layout, row) =>
  layout.keys.filter(({ cell }) => Math.round(cell.top / layout.rowHeight) === row).map(({ key }) => key.id)
const held = (choice, id) => find(layoutOf(choice), id).key.alternatives

const anyLayout = fc
  .record({
    lang: fc.constantFrom('en', 'ar'),
    page: fc.constantFrom('letters', 'symbols', 'moreSymbols'),
    fieldKind: fc.constantFrom('text', 'password', 'email', 'url', 'number', 'literal'),
    action: fc.constantFrom('newline', 'send'),
    rowStyle: fc.constantFrom('android', 'ios'),
    arabicDigits: fc.boolean(),
    hasNextKeyboardKey: fc.boolean(),
    hasPicturesKey: fc.boolean(),
    screen: fc.constantFrom([320, 568], [360, 740], [390, 844], [568, 320], [844, 390], [820, 1180], [1366, 1024]),
  })
  .map(({ screen: [width, screenHeight], ...choice }) => {
    const { height, slimRowHeight, isLandscape, barHeight } = keyboardFrame(width, screenHeight)
    const headroom = barHeight + (isLandscape ? 0 : PHRASE_ROW_HEIGHT)
    return layoutOf(choice, { width, height: height - headroom, slimRowHeight, headroom })
  })
const always = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 300 })
const share = fc.double({ min: 0.001, max: 0.999, noNaN: true })

describe('rows', () => {
  it("follow each platform's Arabic keyboard, from the left", () => {
    expect(rowOf(layoutOf({ lang: 'ar' }), 2)).toEqual([...'ذءؤرىةوزظد', 'backspace'])
    expect(rowOf(layoutOf({ lang: 'ar', rowStyle: 'ios' }), 2)).toEqual([...'ءظطذدزروى', 'backspace'])
  })

  it.each(['android', 'ios'])('reach every Arabic letter on %s', (rowStyle) => {
    const typed = layoutOf({ lang: 'ar', rowStyle }).keys.flatMap(({ key }) => [key.id, ...(key.alternatives ?? [])])
    expect(typed).toEqual(expect.arrayContaining([...'ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىيپچڤگژ']))
  })

  it('have the sizes of the design on a 390-point phone', () => {
    const layout = layoutOf()
    expect(find(layout, 'q').face).toEqual({ left: 3, top: 5, width: 33, height: 42 })
    expect(find(layout, 'shift').face.width).toBeCloseTo(44, 0)
    expect(centreOf(find(layout, 'islamic').face).x).toBeCloseTo(195)
  })

  it('keep gear, mosque, comma and period in one place on every layout and page', () => {
    const places = (choice) =>
      layoutOf(choice)
        .keys.slice(-4)
        .map(({ cell }) => cell)
    for (const choice of [{ lang: 'ar' }, { page: 'symbols' }, { page: 'moreSymbols' }, { fieldKind: 'number' }]) {
      expect(places(choice)).toEqual(places({}))
    }
    expect(rowOf(layoutOf({ lang: 'ar' }), 4)).toEqual(['settings', 'islamic', '،', '.'])
  })

  it('give the room beside shift and backspace to the letters', () => {
    const layout = layoutOf({})
    const [z, m] = ['z', 'm'].map((id) => centreOf(find(layout, id).face))
    const wide = 0.7 * layout.keyWidth
    expect(keyAt(layout, { ...z, x: z.x - wide }).key.id).toBe('z')
    expect(keyAt(layout, { ...m, x: m.x + wide }).key.id).toBe('m')
  })

  it('put the sign that a field needs beside the space bar', () => {
    expect(rowOf(layoutOf({ fieldKind: 'email' }), 3)).toEqual(['symbols', 'language', 'space', '@', 'enter'])
    expect(rowOf(layoutOf({ fieldKind: 'url' }), 3)).toContain('/')
    const search = layoutOf({ isSearch: true, hasPicturesKey: false }, { slimRowHeight: 0 })
    expect(rowOf(search, 3)).toEqual(['symbols', 'language', 'space', ':', 'enter'])
  })
})

describe('characters', () => {
  it('follow the digit setting in Arabic, with the other digits on a long press', () => {
    expect(held({ lang: 'ar', page: 'symbols' }, '١')).toEqual(['1'])
    expect(held({ lang: 'ar', page: 'symbols', arabicDigits: false }, '1')).toEqual(['١'])
  })

  it.each(['number', 'email', 'url', 'password'])('are Latin digits and signs in a %s field', (fieldKind) => {
    expect(idsOf(layoutOf({ lang: 'ar', page: 'symbols', fieldKind }))).toEqual(
      expect.arrayContaining([...'0123456789,']),
    )
  })

  it('offer the semicolon first under the comma, and أ first under alef', () => {
    expect([held({}, ',')[0], held({ lang: 'ar' }, '،')[0], held({ lang: 'ar' }, 'ا')[0]]).toEqual([';', '؛', 'أ'])
  })

  it('offer lam-alef as two letters', () => {
    expect(held({ lang: 'ar' }, 'ل')[0]).toBe('\u0644\u0627')
  })

  it('offer the vowel marks under the period, shown on a dotted circle', () => {
    expect([...held({ lang: 'ar' }, '.')].sort().join('')).toBe(
      '\u0640\u064B\u064C\u064D\u064E\u064F\u0650\u0651\u0652\u0670',
    )
    expect(standalone('\u064E')).toBe('\u25CC\u064E')
  })

  it.each([
    ['symbols', '(', ')'],
    ['moreSymbols', '[', ']'],
    ['moreSymbols', '«', '»'],
  ])('put the opening sign on the right of the Arabic %s page, as it will look: %s', (page, opening, closing) => {
    const layout = layoutOf({ lang: 'ar', page })
    expect(find(layout, opening).face.left).toBeGreaterThan(find(layout, closing).face.left)
    expect([mirrored(opening, layout.choice), mirrored(opening, A_MESSAGE)]).toEqual([closing, opening])
  })

  it("offer a verse's ornate bracket only in Arabic, where it faces the right way", () => {
    expect(held({ lang: 'ar', page: 'symbols' }, '(')).toEqual([...'\uFD3F[{<'])
    expect(held({ page: 'symbols' }, '(')).toEqual([...'[{<'])
  })
})

describe('any layout', () => {
  it('has each key once, with gear, mosque, period, backspace and return among them', () =>
    always(anyLayout, (layout) => {
      const ids = idsOf(layout)
      expect(new Set(ids).size).toBe(ids.length)
      expect(ids).toEqual(expect.arrayContaining(['settings', 'islamic', '.', 'backspace', 'enter']))
      expect(ids.includes('nextKeyboard')).toBe(layout.choice.hasNextKeyboardKey)
    }))

  it('gives a touch on a key to that key', () =>
    always(anyLayout, fc.nat(), share, share, (layout, index, across, down) => {
      const placed = layout.keys[index % layout.keys.length]
      const { left, top, width, height } = placed.face
      expect(width).toBeGreaterThan(22)
      expect(keyAt(layout, { x: left + across * width, y: top + down * height })).toBe(placed)
    }))

  it('leaves no gap in the four rows', () =>
    always(anyLayout, share, share, (layout, across, down) => {
      const position = { x: across * layout.size.width, y: down * 4 * layout.rowHeight }
      expect(distanceToBox(keyAt(layout, position).cell, position)).toBeCloseTo(0)
    }))

  it('tells the corrector of the same letter that was typed', () =>
    always(anyLayout, fc.nat(), share, share, (layout, index, across, down) => {
      const { key, face, letter } = layout.keys[index % layout.keys.length]
      if (!letter) return
      const point = toLetterPoint(layout, { x: face.left + across * face.width, y: face.top + down * face.height })
      expect(Math.max(Math.abs(point.x - letter.centre.x), Math.abs(point.y - letter.centre.y))).toBeLessThan(0.5)
      const middle = toLetterPoint(layout, centreOf(face))
      expect(nearestLetter(letterKeys(layout.choice.lang, layout.choice.rowStyle), middle)).toBe(key.id)
    }))

  it('keeps previews and menus inside the keyboard, with every alternative within reach', () =>
    always(anyLayout, fc.nat(), (layout, index) => {
      const withMenus = layout.keys.filter(({ key }) => key.alternatives?.length)
      const placed = withMenus[index % withMenus.length]
      const menu = alternativesMenu(layout, placed, placed.key.alternatives)
      for (const box of [menu.box, previewBox(layout, placed)]) {
        expect(box.top).toBeGreaterThanOrEqual(-layout.size.headroom)
        expect(box.left).toBeGreaterThanOrEqual(0)
        expect(box.left + box.width).toBeLessThanOrEqual(layout.size.width)
      }
      expect(menu.cells.map(({ box }) => alternativeAt(menu, centreOf(box)))).toEqual(placed.key.alternatives)
    }))
})

describe('the frame', () => {
  it('is 314 high on an ordinary phone', () => expect(keyboardFrame(390, 844).height).toBe(314))

  it('never takes more than 55% of the screen', () =>
    always(fc.integer({ min: 320, max: 1400 }), fc.integer({ min: 320, max: 1400 }), (width, screenHeight) => {
      expect(keyboardFrame(width, screenHeight).height).toBeLessThanOrEqual(screenHeight * 0.55)
    }))
})
