import type { TextFiles } from '@/sharing/files'

import { fileEvents } from './fileEvents'
import { phone } from './phone'

/** The files of the keyboard inside the app. As on iOS, it cannot write to the shared area without Full Access. */
export const previewFiles: TextFiles = {
  writer: 'preview',
  readFile: (area, name) => phone.readFile(area, name),
  async writeFile(area, name, text) {
    if (area === 'local') return phone.writeFile(area, name, text)
    if (!(await phone.readStatus()).fullAccess) throw new Error('Writing to the shared area needs Full Access.')
    await phone.writeFile(area, name, text)
    fileEvents.emit('previewWrote')
  },
}
