import { expect, test } from '@playwright/test'

import { addShortcut, button, openTab } from './app/pages'
import { addPhoto, save, saveTyped, tiles } from './app/stickers'
import { Keyboard } from './support'
import { watchNetwork } from './support/network'
import { draw, grainyPicture } from './support/pictures'

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }).toLowerCase())

test('with AI off, using every feature requests nothing but the files of the app', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const requests = watchNetwork(page)
  const { view, field } = keyboard
  const back = view.getByTestId('panel-back')

  await openTab(page, 'Stickers')
  await draw(page, [
    [0.2, 0.5],
    [0.8, 0.1],
  ])
  await save(page)
  await expect(tiles(page)).toHaveCount(1)
  await saveTyped(page, 'Salam')
  await expect(tiles(page)).toHaveCount(2)
  await addPhoto(page, 'image/png', await grainyPicture(page, 64, 64, 'image/png'))
  await expect(tiles(page)).toHaveCount(3)
  await openTab(page, 'Shortcuts')
  await addShortcut(page, ';jk', 'JazakAllahu khairan')
  for (const tab of ['My Words', 'Settings', 'Home']) await openTab(page, tab)

  await keyboard.type('teh ;ia ')
  await keyboard.swipe('hello')
  await keyboard.tap(view.getByRole('button', { name: 'Assalamu alaikum', exact: true }))
  await expect(field).toHaveValue('the إن شاء الله hello Assalamu alaikum ')
  await keyboard.type('bismillah')
  await keyboard.tap(view.getByTestId('suggestion-bar').getByText('بسم الله'))
  await keyboard.type('المستشقى ')
  await expect(field).toHaveValue(/بسم الله المستشفى $/)
  await keyboard.useLang('en')

  await keyboard.setText('See you tomorow')
  await keyboard.tap(view.getByTestId('check-button'))
  await keyboard.tap(view.getByTestId('check-fix'))
  await expect(field).toHaveValue('See you tomorrow')
  await keyboard.tap(view.getByRole('button', { name: 'Close', exact: true }))

  await keyboard.copy('Eid Mubarak')
  await keyboard.tap(view.getByRole('button', { name: 'Paste', exact: true }))
  await keyboard.tap(view.getByTestId('reply-idea').first())

  await keyboard.tap('islamic', view.getByTestId(/^dua-/).first())
  await keyboard.tap(view.getByRole('tab', { name: 'Hijri' }), view.getByTestId('hijri-en'))
  await expect(field).toHaveValue(/[\u064B-\u0652].* AH/s)
  await keyboard.tap(view.getByRole('tab', { name: 'Quran' }))
  await keyboard.key('space').waitFor()
  await keyboard.type('1:1')
  await keyboard.tap(view.getByTestId('quran-result'))
  await expect(field).toHaveValue(/Mubarak.* 1:1\)/s)
  if (await back.isVisible()) await keyboard.tap(back)
  await keyboard.tap('settings', back, 'pictures', view.getByRole('button', { name: 'Salam' }))
  await expect(view.getByText('Copied – paste in chat')).toBeVisible()
  await keyboard.tap(view.getByRole('tab', { name: 'Emoji' }), view.getByRole('button', { name: '😀' }))
  await expect(field).toHaveValue(/😀/)

  expect(requests).toEqual([])
})

test('nothing typed in a password or private field reaches storage', async ({ page }) => {
  const keyboard = await Keyboard.open(page, { fullAccess: true })
  const writeTwice = (word) => keyboard.type(`hi ${word} hi ${word} `)
  // Hiding the keyboard makes it save, as the ordinary field's word shows.
  const hideAndShow = async () => {
    for (const name of ['Put the keyboard away', 'Show the keyboard']) await button(page, name).tap()
    await keyboard.key('space').waitFor()
  }
  await writeTwice('zaynoushka')
  await hideAndShow()
  const before = await stored(page)
  expect(before).toContain('zaynoushka')

  for (const kind of ['password', 'private'] as const) {
    await keyboard.chooseField(kind)
    await writeTwice('vorzquil')
    await keyboard.type('once ')
    await hideAndShow()
    // Not even a count or a hash may be added.
    expect(await stored(page), kind).toBe(before)
  }

  // Nor may it go out with a later save.
  await keyboard.chooseField('message')
  await writeTwice('zumbrixa')
  await expect.poll(() => stored(page)).toContain('zumbrixa')
  expect(await stored(page)).not.toContain('vorzquil')
})
