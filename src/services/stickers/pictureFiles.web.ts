import { Asset } from 'expo-asset'
import { createStore, del, get, set } from 'idb-keyval'

import type { Picture, PictureFiles } from './types'

const MEDIA_TYPES: Record<string, string> = {
  gif: 'image/gif',
  jpg: 'image/jpeg',
  png: 'image/png',
} satisfies Record<Picture['extension'], string>

// IndexedDB stands in for the shared container: local storage would be full after a few photos.
const database = createStore('pictures', 'files')
const addresses = new Map<string, string>()

async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri)
  if (!response.ok) throw new Error(`Reading a file failed with status ${response.status}.`)
  return new Uint8Array(await response.arrayBuffer())
}

export const pictureFiles: PictureFiles = {
  write(fileName, bytes) {
    const type = MEDIA_TYPES[fileName.slice(fileName.lastIndexOf('.') + 1)]
    return set(fileName, new Blob([bytes], { type }), database)
  },
  async uri(fileName) {
    const blob = await get<Blob>(fileName, database)
    if (!blob) throw new Error(`There is no picture called ${fileName}.`)
    const address = addresses.get(fileName) ?? URL.createObjectURL(blob)
    addresses.set(fileName, address)
    return address
  },
  async remove(fileName) {
    await del(fileName, database)
    const address = addresses.get(fileName)
    if (address) URL.revokeObjectURL(address)
    addresses.delete(fileName)
  },
  readBundled: (asset) => fetchBytes(Asset.fromModule(asset).uri),
  readTemporary: fetchBytes,
  removeTemporary: (uri) => URL.revokeObjectURL(uri),
}
