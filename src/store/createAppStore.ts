import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'

import { AppFiles } from '@/services/AppFiles'
import { TaskQueue } from '@/sharing/TaskQueue'

import { aiQuotaSlice } from './slices/aiQuota'
import { keyboardStatusSlice } from './slices/keyboardStatus'
import { phrasesSlice } from './slices/phrases'
import { personalSlice, settingsSlice } from './slices/settings'
import { shortcutsSlice } from './slices/shortcuts'
import { stickersSlice } from './slices/stickers'
import { storageErrorsSlice } from './slices/storageErrors'
import { wordsSlice } from './slices/words'
import { saveChanges } from './sync'
import type { RootState, Services, ThunkServices } from './types'

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>
export type AppStore = ReturnType<typeof createAppStore>

const EDITABLE_SLICES = [settingsSlice, personalSlice, shortcutsSlice, phrasesSlice, wordsSlice, stickersSlice]

/** A store that saves every edit. Dispatch `refreshFromKeyboard()` to load what was saved before. */
export function createAppStore(services: Services) {
  const files = new AppFiles(services.storage, services.phone, services.onSharedFileWritten)
  const extraArgument: ThunkServices = { ...services, files, queue: new TaskQueue(), deletedStickers: [] }

  const autosave = createListenerMiddleware<RootState, AppDispatch>()
  autosave.startListening({
    matcher: isAnyOf(...EDITABLE_SLICES.map(({ edited }) => edited)),
    effect: (_, { dispatch }) => void dispatch(saveChanges()),
  })

  return configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      personal: personalSlice.reducer,
      shortcuts: shortcutsSlice.reducer,
      phrases: phrasesSlice.reducer,
      learned: wordsSlice.reducer,
      stickers: stickersSlice.reducer,
      aiChecks: aiQuotaSlice.reducer,
      keyboardStatus: keyboardStatusSlice.reducer,
      storageErrors: storageErrorsSlice.reducer,
    },
    // The state holds learned words, which no browser extension should be offered.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // The two checks would walk every word after every action.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).prepend(
        autosave.middleware,
      ),
  })
}
