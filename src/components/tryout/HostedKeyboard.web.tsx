import { useLayoutEffect, useRef } from 'react'
import { createRoot } from 'react-dom/client'

import type { KeyboardRuntime } from '@/keyboard/KeyboardRuntime'
import { KeyboardView } from '@/keyboard/KeyboardView'

/**
 * The keyboard in a React root of its own, as the phones' shells have it. Inside the app's root, each key would make
 * React walk down through some hundreds of providers and navigators.
 */
export function HostedKeyboard({ runtime }: { runtime: KeyboardRuntime }) {
  const container = useRef<HTMLDivElement>(null)

  useLayoutEffect(() => {
    if (!container.current) return
    const root = createRoot(container.current)
    root.render(<KeyboardView runtime={runtime} />)
    // React cannot unmount one root while it is committing another.
    return () => queueMicrotask(() => root.unmount())
  }, [runtime])

  return <div ref={container} />
}
