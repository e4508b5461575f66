import { useMemo, useState } from 'react'

import { createSearch } from '@/services/createSearch'

/** A search field's text, and the items that match it. `textOf` must keep its identity between renders. */
export function useSearch<Item>(items: readonly Item[], textOf: (item: Item) => string) {
  const [query, setQuery] = useState('')
  const search = useMemo(() => createSearch(items, textOf), [items, textOf])
  const matches = useMemo(() => search.find(query), [search, query])
  return { query, setQuery, matches, prepare: search.prepare }
}
