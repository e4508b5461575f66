import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit'

import type { AppFiles } from '@/services/AppFiles'
import type { KeyValueStorage } from '@/services/longText'
import type { KeyboardStatus, Phone } from '@/services/phone/types'
import type { Sticker } from '@/sharing/records'
import type { Snapshot } from '@/sharing/snapshot'
import type { TaskQueue } from '@/sharing/TaskQueue'

export interface Services {
  storage: KeyValueStorage
  phone: Pick<Phone, 'readFile' | 'writeFile' | 'readStatus' | 'setFullAccess'>
  now(): number
  newId(): string
  /** Called each time that the app has replaced its shared file. */
  onSharedFileWritten(): void
  removeStickerFiles(sticker: Sticker): Promise<void>
}

export interface StorageErrors {
  saveFailed: boolean
  loadFailed: boolean
}

/** Each saved slice holds one section of the stored format. Selectors turn those into records for the screens. */
export interface RootState extends Snapshot {
  keyboardStatus: KeyboardStatus
  storageErrors: StorageErrors
}

export interface ThunkServices extends Services {
  files: AppFiles
  queue: TaskQueue
  /** Their pictures go only once the deletion is saved, so that no record is ever left without them. */
  deletedStickers: Sticker[]
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>
