import { pictureFiles } from './pictureFiles'
import { storePicture } from './storePicture'

jest.mock('./pictureFiles', () => ({ pictureFiles: {} }))

const picture = { extension: 'gif', bytes: Uint8Array.of(1), thumbnail: Uint8Array.of(2) }
const source = { kind: 'typed', text: 'Salam', strokes: null, animation: 'pulse', color: '#08786B' }

function folderWithRoomFor(count) {
  const files = new Map()
  pictureFiles.remove = async (name) => void files.delete(name)
  pictureFiles.write = async (name, bytes) => {
    if (files.size === count) throw new Error('No space left')
    files.set(name, bytes)
  }
  return files
}

test('the record names the two files that were written', async () => {
  const files = folderWithRoomFor(2)
  const sticker = await storePicture(picture, source)
  expect(sticker).toMatchObject(source)
  expect([files.get(sticker.filePath), files.get(sticker.thumbnailPath)]).toEqual([picture.bytes, picture.thumbnail])
})

test('a save that fails halfway leaves no file behind', async () => {
  const files = folderWithRoomFor(1)
  await expect(storePicture(picture, source)).rejects.toThrow('No space left')
  expect(files.size).toBe(0)
})
