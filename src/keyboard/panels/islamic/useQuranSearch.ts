import debounce from 'lodash.debounce'
import { useCallback, useEffect, useState } from 'react'

import { QuranLibrary } from '@/content/quran/QuranLibrary'
import type { QuranAnswer } from '@/content/quran/types'
import type { QueryField } from '@/engine/editing/QueryField'

import { useKeyboard, useObserved } from '../../context'
import { type Loaded, useLoaded } from './useLoaded'

const PAUSE_MS = 150

/** The answer to what is in `field`, once typing pauses. The Quran's files are held for as long as the caller is. */
export function useQuranSearch(field: QueryField): Loaded<QuranAnswer> {
  const { host, store } = useKeyboard()
  const translationLang = useObserved(store, (state) => state.settings.translationLang)
  const [library] = useState(() => new QuranLibrary((name) => host.loadAsset(name)))
  const [query, setQuery] = useState(field.getState)

  useEffect(() => {
    const settle = debounce(() => setQuery(field.getState()), PAUSE_MS)
    const unsubscribe = field.subscribe(settle)
    return () => {
      unsubscribe()
      settle.cancel()
    }
  }, [field])

  return useLoaded(useCallback(() => library.search(query, translationLang), [library, query, translationLang]))
}
