import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { Observable } from '@/engine/Observable'
import { KeyboardContext } from '@/keyboard/context'

import { PicturesPanel } from './PicturesPanel'

// The list draws nothing until it has been measured, which never happens here.
jest.mock('./Grid', () => ({ Grid: ({ items, renderCell }) => renderCell(items[0]) }))
jest.useFakeTimers()

const STICKER = { id: '1', kind: 'typed', text: 'Salam', filePath: 'a.gif', thumbnailPath: 'a-small.gif' }

async function tapSticker(platform, outcome) {
  const host = {
    platform,
    pictureUri: jest.fn(async (name) => `file:///${name}`),
    sendSticker: jest.fn(async () => outcome),
  }
  const runtime = Object.assign(new Observable({ fullAccess: true, scheme: 'light' }), {
    host,
    session: new Observable({ lang: 'en' }),
    store: new Observable({ stickers: [STICKER], recentEmoji: [] }),
    vibrate() {},
  })
  render(
    <KeyboardContext value={runtime}>
      <PicturesPanel frame={{ height: 314 }} onClose={() => {}} />
    </KeyboardContext>,
  )
  await act(async () => fireEvent.press(screen.getByLabelText('Salam')))
  return host
}

test('iOS gets stickers and no emoji; it shows the still and copies the animation', async () => {
  const host = await tapSticker('ios', 'copied')
  expect(screen.queryByText('Emoji')).toBeNull()
  expect(host.pictureUri.mock.calls).toEqual([['a-small.gif']])
  expect(host.sendSticker.mock.calls).toEqual([['a.gif']])
  expect(screen.getByText('Copied – paste in chat')).toBeTruthy()
})

test('Android gets emoji too, and no word of pasting when the chat took the sticker itself', async () => {
  const host = await tapSticker('android', 'inserted')
  expect(screen.getByText('Emoji')).toBeTruthy()
  expect(host.sendSticker).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Copied – paste in chat')).toBeNull()
})
