import { readFileSync } from 'node:fs'
import path from 'node:path'

/** Where the packed data lives. The web app serves it, and the config plugins copy it into the phone apps. */
export const DATA_FOLDER = path.resolve('public/data')

/** A packed data file in a buffer of its own, as a host hands it to the keyboard. */
export function readAsset(name: string): ArrayBuffer {
  return new Uint8Array(readFileSync(path.join(DATA_FOLDER, name))).buffer
}
