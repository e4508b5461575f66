import * as fc from 'fast-check'

import { centreOf } from '../layout/box'
import { layOutKeys } from '../layout/geometry'
import { A_MESSAGE, PHONE_KEYS } from '../layout/samples'
import { runsRightToLeft } from './direction'
import { TouchTracker } from './TouchTracker'

/** Keys that log what they are told, and a hand with a clock of its own. */
function setUp({ lang = 'en', acceptsSwipe = true } = {}) {
  let layout = layOutKeys({ ...A_MESSAGE, lang }, PHONE_KEYS)
  let time = 0
  const log = []
  const touches = []
  const swipes = []
  const tracker = new TouchTracker({
    layout: () => layout,
    press(key, _time, touch) {
      log.push(key.id)
      touches.push(touch)
      if (key.kind === 'page') layout = layOutKeys({ ...layout.choice, page: key.id }, PHONE_KEYS)
    },
    deleteWord: () => log.push('word'),
    moveCaret: (steps) => log.push(steps),
    isRightToLeft: () => lang === 'ar',
    acceptsSwipe: () => acceptsSwipe,
    swipe: (path) => swipes.push(path),
    vibrate() {},
  })
  const fingers = new Map()
  const at = (id, dx = 0, dy = 0) => {
    const { x, y } = centreOf(layout.keys.find(({ key }) => key.id === id).face)
    return { x: x + dx, y: y + dy }
  }
  const hand = {
    down: (place, finger = 0) => tracker.down(finger, { ...fingers.set(finger, place).get(finger), time }),
    move: (place, finger = 0) => tracker.move(finger, { ...fingers.set(finger, place).get(finger), time }),
    up: (finger = 0) => tracker.up(finger, { ...fingers.get(finger), time }),
    wait(milliseconds) {
      time += milliseconds
      while (tracker.deadline !== null && tracker.deadline <= time) tracker.wake()
    },
    glide(...places) {
      for (const place of places) {
        hand.wait(80)
        hand.move(place)
      }
    },
  }
  return { tracker, hand, at, log, touches, swipes }
}

describe('tapping', () => {
  it('types on lifting, and says where the finger landed', () => {
    const { tracker, hand, at, log, touches } = setUp()
    hand.down(at('w', 13))
    expect([log, tracker.getState().placed.key.id]).toEqual([[], 'w'])
    hand.up()
    expect(log).toEqual(['w'])
    expect(touches[0].x).toBeCloseTo(1.5 + 1 / 3)
  })

  it('shows a lifted key as pressed for a moment, or until the next finger lands', () => {
    const { tracker, hand, at } = setUp()
    const shown = () => tracker.getState().placed?.key.id
    hand.down(at('w'))
    hand.up()
    hand.wait(40)
    expect(shown()).toBe('w')
    hand.down(at('p'))
    hand.wait(100)
    expect(shown()).toBe('p')
    hand.up()
    hand.wait(100)
    expect([shown(), tracker.deadline]).toEqual([undefined, null])
  })

  it('gives an overlapping finger the page that the one before it opened', () => {
    const { hand, at, log } = setUp()
    const place = at('q')
    hand.down(at('symbols'), 0)
    hand.down(place, 1)
    hand.up(1)
    hand.up(0)
    expect(log).toEqual(['symbols', '1'])
  })

  it('types nothing for a touch that the system takes away, or a finger that leaves return', () => {
    const { tracker, hand, at, log } = setUp()
    hand.down(at('a'))
    tracker.cancel(0)
    hand.up()
    hand.down(at('enter'))
    hand.glide(at('k'))
    hand.up()
    expect(log).toEqual([])
  })

  it.each([
    ['the upper edge of the mosque in mid-flow', 'islamic', -10, 200, 'space'],
    ['the upper edge of the gear in mid-flow', 'settings', -10, 200, 'symbols'],
    ['the upper edge of the sticker key in mid-flow', 'pictures', -18, 200, 'm'],
    ['the middle of the mosque in mid-flow', 'islamic', 0, 200, 'islamic'],
    ['the upper edge of the mosque after a pause', 'islamic', -10, 700, 'islamic'],
  ])('finds the key meant by a touch on %s', (_, id, dy, pause, meant) => {
    const { hand, at, log } = setUp()
    hand.down(at('a'))
    hand.up()
    hand.wait(pause)
    hand.down(at(id, 0, dy))
    hand.up()
    expect(log).toEqual(['a', meant])
  })

  it('follows a sliding finger to another key when swiping is off', () => {
    const { hand, at, log } = setUp({ acceptsSwipe: false })
    hand.down(at('q'))
    hand.glide(at('w'), at('e'))
    hand.up()
    expect(log).toEqual(['e'])
  })

  it('loses, reorders and swipes nothing, however fast fingers overlap and skid', () => {
    const stroke = fc.record({
      id: fc.constantFrom(...'qwertyuiopasdfghjklzxcvbnm,.', 'space', 'backspace'),
      gap: fc.integer({ min: 20, max: 200 }),
      held: fc.integer({ min: 10, max: 125 }),
      dx: fc.integer({ min: -55, max: 55 }),
      dy: fc.integer({ min: -30, max: 30 }),
    })
    const property = fc.property(fc.array(stroke, { maxLength: 40 }), (strokes) => {
      const { hand, at, log, swipes } = setUp()
      let landing = 0
      const events = [{ id: 'a', gap: 0, held: 10, dx: 0, dy: 0 }, ...strokes].flatMap(
        ({ id, gap, held, dx, dy }, finger) => {
          landing += gap
          return [
            { time: landing, act: () => hand.down(at(id), finger) },
            { time: landing + held - 1, act: () => hand.move(at(id, dx, dy), finger) },
            { time: landing + held, act: () => hand.up(finger) },
          ]
        },
      )
      let now = 0
      for (const { time, act } of events.sort((a, b) => a.time - b.time)) {
        hand.wait(time - now)
        now = time
        act()
      }
      expect([log, swipes]).toEqual([['a', ...strokes.map(({ id }) => id)], []])
    })
    fc.assert(property, { seed: 11, numRuns: 300 })
  })
})

describe('holding', () => {
  it('types the first alternative, though the finger trembles', () => {
    const { hand, at, log } = setUp({ lang: 'ar' })
    hand.down(at('ا'))
    hand.wait(500)
    hand.move(at('ا', 5, 3))
    hand.up()
    expect(log).toEqual(['أ'])
  })

  it('types the alternative that the finger slides to, or none if it slides away', () => {
    const { tracker, hand, at, log } = setUp({ lang: 'ar' })
    hand.down(at('.'))
    hand.wait(500)
    hand.move(centreOf(tracker.getState().menu.cells[8].box))
    hand.up()
    hand.down(at('.'))
    hand.wait(500)
    hand.move(at('ض'))
    hand.up()
    expect(log).toEqual(['\u0670'])
  })

  it('types the key itself if the lift was in time but was heard late', () => {
    const { tracker, hand, at, log } = setUp()
    hand.down(at('e'))
    tracker.wake()
    hand.wait(60)
    hand.up()
    expect(log).toEqual(['e'])
  })

  it('leads from the language key to the next keyboard, without changing language', () => {
    const { hand, at, log } = setUp()
    hand.down(at('language'))
    hand.wait(2000)
    hand.up()
    expect(log).toEqual(['nextKeyboard'])
  })

  it('repeats backspace, speeds up to words and stops on lifting', () => {
    const { hand, at, log } = setUp()
    const during = (milliseconds) => {
      hand.wait(milliseconds)
      return log.splice(0)
    }
    hand.down(at('backspace'))
    expect(during(390)).toEqual(['backspace'])
    expect(during(400).length).toBeLessThan(during(400).length)
    during(400)
    expect(during(440)).toEqual(['word', 'word'])
    hand.up()
    expect(during(1000)).toEqual([])
  })
})

describe('dragging the space bar', () => {
  it.each([
    ['en', [-1, -3, 2]],
    ['ar', [1, 3, -2]],
  ])('follows the finger in %s, and types no space', (lang, steps) => {
    const { hand, at, log } = setUp({ lang })
    hand.down(at('space'))
    hand.wait(200)
    hand.glide(at('space', -16), at('space', -46), at('space', -26))
    hand.up()
    expect(log).toEqual(steps)
  })

  it('takes its direction from the nearest letter, and then from the layout', () => {
    expect(runsRightToLeft({ before: 'hi سلام 12', after: 'x' }, 'en')).toBe(true)
    expect(runsRightToLeft({ before: '', after: ' hello' }, 'ar')).toBe(false)
    expect(runsRightToLeft({ before: '12', after: '' }, 'ar')).toBe(true)
  })
})

describe('swiping', () => {
  it('draws a trail, then hands over the whole path in letter-row coordinates', () => {
    const { tracker, hand, at, log, swipes } = setUp()
    hand.wait(1000)
    hand.down(at('h'))
    hand.glide(at('e'), at('l'), at('o'))
    hand.wait(600)
    expect(tracker.getState().kind).toBe('trail')
    hand.up()
    expect(log).toEqual([])
    expect(swipes[0].map(({ x, y, time }) => [x, Math.floor(y), time])).toEqual([
      [6, 1, 0],
      [2.5, 0, 80],
      [9, 1, 160],
      [8.5, 0, 240],
      [8.5, 0, 840],
    ])
  })

  it('takes an unhurried stroke between neighbours for a word', () => {
    const { hand, at, swipes } = setUp()
    hand.down(at('w'))
    hand.glide(at('e'))
    hand.up()
    expect(swipes).toHaveLength(1)
  })
})
