import { type CSSProperties, type MouseEvent, useLayoutEffect, useRef } from 'react'

import type { TouchSurfaceProps } from './TouchSurface'
import type { FingerListener } from './useTouches'

const SURFACE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  // The keys at rest are never laid out or painted again for the sake of something else.
  contain: 'strict',
  willChange: 'transform',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
}

/** These would take the focus from the field, open a menu, or click on the panel that a tap has just opened. */
const PREVENTED = ['mousedown', 'contextmenu', 'touchstart'] as const
const IGNORED = [
  'touchmove',
  'touchend',
  'pointerover',
  'pointerout',
  'gotpointercapture',
  'lostpointercapture',
] as const

/**
 * Takes the surface's events at the window, before React sees them. A tap is nine events, and React would walk
 * the whole app for each of them before the letter could be painted.
 */
function takeEvents(surface: HTMLElement, listener: FingerListener): () => void {
  const listening = new AbortController()
  let origin = { x: 0, y: 0 }

  function take<Name extends keyof WindowEventMap>(name: Name, handle?: (event: WindowEventMap[Name]) => void) {
    const intercept = (event: WindowEventMap[Name]) => {
      if (!(event.target instanceof Node) || !surface.contains(event.target)) return
      event.stopPropagation()
      handle?.(event)
    }
    window.addEventListener(name, intercept, { capture: true, passive: !handle, signal: listening.signal })
  }
  const report = (phase: 'down' | 'move' | 'up', { pointerId, clientX, clientY, timeStamp }: PointerEvent) =>
    listener.onFinger(phase, pointerId, { x: clientX - origin.x, y: clientY - origin.y, time: timeStamp })

  take('pointerdown', (event) => {
    if (event.button !== 0) return
    origin = surface.getBoundingClientRect()
    // The browser captures a finger by itself.
    if (event.pointerType !== 'touch') surface.setPointerCapture(event.pointerId)
    report('down', event)
  })
  take('pointermove', (event) => report('move', event))
  take('pointerup', (event) => report('up', event))
  take('pointercancel', (event) => listener.onCancel(event.pointerId))
  PREVENTED.forEach((name) => take(name, (event) => event.cancelable && event.preventDefault()))
  IGNORED.forEach((name) => take(name))
  return () => listening.abort()
}

/** In a browser, pointer events bring fingers, pens and the mouse alike. */
export function TouchSurface({ listener, testID, children }: TouchSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => (surface.current ? takeEvents(surface.current, listener) : undefined), [listener])
  return (
    <div ref={surface} data-testid={testID} style={SURFACE}>
      {children}
    </div>
  )
}

/** A click with no `detail` comes from a screen reader; the surface has already dealt with any other. */
export function screenReaderProps(onActivate: () => void) {
  return { tabIndex: -1, onClick: (event: MouseEvent) => event.detail === 0 && onActivate() }
}
