import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { startStore } from '@/store'
import { followLanguage } from '@/store/followLanguage'

import { useAppFonts } from './useAppFonts'

void SplashScreen.preventAutoHideAsync()
const storeLoading = startStore().then(followLanguage)

/** Whether the fonts and the saved state are in. The splash screen stays until they are. */
export function useStartup(): boolean {
  const [isStoreLoaded, setStoreLoaded] = useState(false)
  const isReady = useAppFonts() && isStoreLoaded

  useEffect(() => void storeLoading.then(() => setStoreLoaded(true)), [])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady
}
