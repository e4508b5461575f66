import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'>

/** At three bytes a character this is 1.2 MB. Android cannot read back a row of more than 2 MB. */
const ROW_LENGTH = 400_000
/** What a key holds in place of a long text: which set of rows has it, and how many they are. */
const POINTER = /^rows:([ab]):(\d{1,3})$/

export async function readLongText(storage: KeyValueStorage, key: string): Promise<string | null> {
  const head = await storage.getItem(key)
  const pointer = POINTER.exec(head ?? '')
  if (!pointer) return head
  const keys = Array.from({ length: Number(pointer[2]) }, (_, index) => rowKey(key, pointer[1], index))
  return (await Promise.all(keys.map((row) => storage.getItem(row)))).join('')
}

/** Atomic: a long text goes into the set of rows that is not in use, and one last write points to it. */
export async function writeLongText(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const rows = text.length > ROW_LENGTH ? splitIntoRows(text) : []
  const set = POINTER.exec((await storage.getItem(key)) ?? '')?.[1] === 'a' ? 'b' : 'a'
  const keys = rows.map((_, index) => rowKey(key, set, index))
  for (const [index, row] of rows.entries()) await storage.setItem(keys[index], row)
  await storage.setItem(key, rows.length > 0 ? `rows:${set}:${rows.length}` : text)

  const unused = (await storage.getAllKeys()).filter((other) => other.startsWith(`${key}#`) && !keys.includes(other))
  if (unused.length > 0) await storage.multiRemove(unused)
}

function rowKey(key: string, set: string, index: number): string {
  return `${key}#${set}${index}`
}

function splitIntoRows(text: string): string[] {
  const rows: string[] = []
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + ROW_LENGTH
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if (/[\uD800-\uDBFF]/.test(text.charAt(end - 1))) end += 1
    rows.push(text.slice(start, end))
  }
  return rows
}
