import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'

import { phone } from '@/services/phone'

import type { PictureFiles } from './types'

function sharedFile(fileName: string): File {
  const folder = phone.sharedFolderUri()
  if (folder === null) throw new Error('There is no shared container.')
  return new File(folder, fileName)
}

function removeIfPresent(file: File): void {
  if (file.exists) file.delete()
}

export const pictureFiles: PictureFiles = {
  write: async (fileName, bytes) => sharedFile(fileName).write(bytes),
  uri: async (fileName) => sharedFile(fileName).uri,
  remove: async (fileName) => removeIfPresent(sharedFile(fileName)),
  async readBundled(asset) {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync()
    return new File(localUri ?? uri).bytes()
  },
  readTemporary: (uri) => new File(uri).bytes(),
  removeTemporary(uri) {
    // Anything outside the cache would be the user's own photo.
    if (uri.startsWith(Paths.cache.uri)) removeIfPresent(new File(uri))
  },
}
