import { fileEvents } from './fileEvents'
import { phone } from './phone'
import { previewFiles } from './previewFiles'

jest.mock('./phone', () => jest.requireActual('./phone/index.web'))
jest.mock('./stickers/copyInBrowser', () => ({}))
jest.mock('./stickers/pictureFiles', () => ({}))
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

test("the browser's Full Access switch decides whether the in-app keyboard can share", async () => {
  const listener = jest.fn()
  fileEvents.on('previewWrote', listener)
  await phone.writeFile('shared', 'app.json', 'from the app')
  await previewFiles.writeFile('local', 'preview.json', 'own')
  await expect(previewFiles.writeFile('shared', 'preview.json', 'own')).rejects.toThrow('Full Access')
  expect(await previewFiles.readFile('shared', 'app.json')).toBe('from the app')
  expect(await phone.readFile('shared', 'preview.json')).toBeNull()
  expect(listener).not.toHaveBeenCalled()

  await phone.setFullAccess(true)
  await previewFiles.writeFile('shared', 'preview.json', 'own')
  expect(await phone.readFile('shared', 'preview.json')).toBe('own')
  expect(listener).toHaveBeenCalledTimes(1)
})
