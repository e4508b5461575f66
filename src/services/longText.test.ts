import { Device } from '../../scripts/storage/Device'
import { readLongText, writeLongText } from './longText'

const LONG = `x${'🌙'.repeat(600_000)}`

test('a text too large for one row is kept exactly, in rows that are each valid UTF-8', async () => {
  const { storage, disk } = new Device()
  await writeLongText(storage, 'key', LONG)
  for (const [path, row] of disk) disk.set(path, Buffer.from(row).toString())
  expect((await readLongText(storage, 'key')) === LONG).toBe(true)
})

test('a write that stops at any row leaves the old text', async () => {
  for (let allowed = 0; allowed < 4; allowed++) {
    const device = new Device()
    await writeLongText(device.storage, 'key', LONG)
    let left = allowed
    device.onAccess = (kind) => {
      if (kind === 'write' && left-- <= 0) throw new Error('Disk full')
    }
    await expect(writeLongText(device.storage, 'key', 'y'.repeat(1_000_000))).rejects.toThrow('Disk full')
    expect((await readLongText(device.storage, 'key')) === LONG).toBe(true)
  }
})

test('rows that are no longer used are removed', async () => {
  const { storage, disk } = new Device()
  await writeLongText(storage, 'key', LONG)
  await writeLongText(storage, 'key', 'short')
  expect([...disk]).toEqual([['async/key', 'short']])
})
