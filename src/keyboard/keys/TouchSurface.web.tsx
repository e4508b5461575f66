import { type CSSProperties, type MouseEvent, type PointerEvent, useRef } from 'react'

import type { TouchSurfaceProps } from './TouchSurface'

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

/** In a browser, pointer events bring fingers, pens and the mouse alike. */
export function TouchSurface({ listener, children }: TouchSurfaceProps) {
  const origin = useRef({ x: 0, y: 0 })

  const report = (phase: 'down' | 'move' | 'up', { pointerId, clientX, clientY, timeStamp }: PointerEvent) =>
    listener.onFinger(phase, pointerId, {
      x: clientX - origin.current.x,
      y: clientY - origin.current.y,
      time: timeStamp,
    })

  const land = (event: PointerEvent) => {
    if (event.button !== 0) return
    origin.current = event.currentTarget.getBoundingClientRect()
    // A finger is captured already, and moving its capture would cost the key four more events.
    if (event.pointerType !== 'touch') event.currentTarget.setPointerCapture(event.pointerId)
    report('down', event)
  }

  return (
    <div
      data-testid='key-surface'
      style={SURFACE}
      onPointerDown={land}
      onPointerMove={(event) => report('move', event)}
      onPointerUp={(event) => report('up', event)}
      onPointerCancel={(event) => listener.onCancel(event.pointerId)}
      // The click that follows a tap would land on whatever panel the tap has just opened.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      // The field keeps the focus, and so its caret.
      onMouseDown={(event) => event.preventDefault()}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  )
}

/** A click with no `detail` comes from a screen reader; the surface has already dealt with any other. */
export function screenReaderProps(onActivate: () => void) {
  return { tabIndex: -1, onClick: (event: MouseEvent) => event.detail === 0 && onActivate() }
}
