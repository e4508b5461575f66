export { startStore, store } from './appStore'
export { useAppDispatch, useAppSelector } from './hooks'
export { resetAll } from './resetAll'
export { selectRemainingAiChecks } from './slices/aiQuota'
export { selectKeyboardStatus } from './slices/keyboardStatus'
export { movePhrase, selectPhrases, setPhraseVisible } from './slices/phrases'
export { selectInterfaceLanguage, selectSettings, setInterfaceLanguage, updateSettings } from './slices/settings'
export {
  addShortcut,
  deleteShortcut,
  editShortcut,
  restoreDefaultShortcuts,
  selectShortcuts,
  undoDeleteShortcut,
} from './slices/shortcuts'
export { addSticker, deleteSticker, selectStickers } from './slices/stickers'
export { selectLoadFailed, selectSaveFailed } from './slices/storageErrors'
export { deleteAllWords, deleteWord, selectWords } from './slices/words'
export { refreshFromKeyboard, saveChanges as retrySave, setFullAccess } from './sync'
export type { InterfaceLanguage } from '@/sharing/snapshot'
