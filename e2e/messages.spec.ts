// The messages are model-written.
import { expect, test } from '@playwright/test'

import { Keyboard } from './support'

/** How far each touch falls from its key's centre, in turn, as a share of the key's size. */
const STRAYS = [
  [0.4, 0.2],
  [-0.35, -0.3],
  [0.1, 0.4],
  [-0.4, 0.1],
  [0.3, -0.35],
]

/** Touches letters off centre, and checks after every word that the bar and the keys have not moved. */
async function write(keyboard: Keyboard, keys: string) {
  const fixed = [keyboard.view, keyboard.view.getByTestId('suggestion-bar'), keyboard.key('islamic')]
  const rows = async () => {
    const boxes = await Promise.all(fixed.map((part) => part.boundingBox()))
    return boxes.map(({ y, height }) => [y, height])
  }
  await keyboard.catchUp()
  const place = await rows()
  for (const [at, character] of [...keys].entries()) {
    const key = keyboard.key(character)
    if (/\p{L}/u.test(character) && (await key.count()) > 0) {
      const { x, y, width, height } = await key.boundingBox()
      const [across, down] = STRAYS[at % STRAYS.length]
      await keyboard.fingers.tap({ x: x + width * (0.5 + across), y: y + height * (0.5 + down) })
    } else await keyboard.type(character)
    if (character === ' ') expect(await rows()).toEqual(place)
  }
}

test('an English message with slips, a joined name and a shortcut, then a word added in the middle', async ({
  page,
}) => {
  const keyboard = await Keyboard.open(page)
  await write(keyboard, 'see you at eid-ul-fitr prayer ;ia my freind!')
  await expect(keyboard.field).toHaveValue('See you at Eid-ul-Fitr prayer إن شاء الله my friend!')

  await keyboard.field.press('ControlOrMeta+Home')
  for (let step = 0; step < 'See you '.length; step++) await keyboard.field.press('ArrowRight')
  await write(keyboard, 'tomorow ')
  await expect(keyboard.field).toHaveValue('See you tomorrow at Eid-ul-Fitr prayer إن شاء الله my friend!')
  await keyboard.tap('backspace')
  await expect(keyboard.field).toHaveValue('See you tomorowat Eid-ul-Fitr prayer إن شاء الله my friend!')
})

test('a mixed message keeps its dialect, brackets and digits in typing order', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await write(keyboard, 'معلش جدتي في المستشقى (غرفة ١٢) ؛ان بخير، call me')
  await expect(keyboard.field).toHaveValue('معلش جدتي في المستشفى (غرفة ١٢) إن شاء الله بخير، call me')
})

test('an address opens on the English keys, and the next message on the Arabic ones again', async ({ page }) => {
  const keyboard = await Keyboard.open(page)
  await keyboard.useLang('ar')
  await keyboard.chooseField('email')
  await expect(keyboard.key('q')).toBeVisible()
  await keyboard.chooseField('message')
  await expect(keyboard.key('ض')).toBeVisible()
})
