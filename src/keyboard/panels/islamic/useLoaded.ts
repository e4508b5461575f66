import { useEffect, useState } from 'react'

export type Loaded<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; retry(): void }

/** The outcome of the latest `load`. The one before it stays until then, so that results do not flicker. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' })
  useEffect(() => {
    let isLatest = true
    const attempt = () =>
      load().then(
        (value) => isLatest && setLoaded({ status: 'ready', value }),
        () => isLatest && setLoaded({ status: 'failed', retry }),
      )
    const retry = () => {
      setLoaded({ status: 'loading' })
      attempt()
    }
    attempt()
    return () => {
      isLatest = false
    }
  }, [load])
  return loaded
}
