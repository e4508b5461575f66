import { type CSSProperties, useLayoutEffect, useRef } from 'react'

import { usePalette } from '@/hooks/usePalette'
import { leadingLang } from '@/engine/language'
import { DIRECTIONS } from '@/i18n/direction'
import { useObserved } from '@/keyboard/context'

import { typeFace } from '../typography'
import type { TryoutInputProps } from './TryoutInput'

type TextBox = HTMLInputElement & HTMLTextAreaElement

const MOST_HEIGHT = 88

/** React's `onSelect` misses a caret that moves with no click or key, as a dragged handle does. */
const DIRECT_CHANGES = ['input', 'selectionchange']

const FRAME: CSSProperties = { position: 'relative', flex: 1, minHeight: '2.75rem', maxHeight: '15vh' }

const TEXT_BOX: CSSProperties = {
  // Out of the page's flow, so that a key lays out the box alone. Its frame follows when a line is added.
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  contain: 'strict',
  boxSizing: 'border-box',
  padding: '10px 12px',
  border: 0,
  outline: 0,
  resize: 'none',
  background: 'none',
  fontSize: '1rem',
  lineHeight: '1.5rem',
}

/** Makes the frame as high as the lines of text, within its limits. Only a collapsed box reveals that it needs less. */
function fitFrame(box: TextBox, mayShrink: boolean): void {
  const { style } = box.parentElement as HTMLElement
  if (mayShrink) style.height = '0'
  if (box.scrollHeight > box.clientHeight && box.clientHeight < MOST_HEIGHT)
    style.height = `${Math.min(box.scrollHeight, MOST_HEIGHT)}px`
}

/** The browser's own text box, written to directly: a key has no time to spare for rendering it. */
export function TryoutInput({ field, label, placeholder, emptyLang, keyboard }: TryoutInputProps) {
  const kind = useObserved(field, (contents) => contents.kind)
  const palette = usePalette()
  const boxRef = useRef<TextBox>(null)

  useLayoutEffect(() => {
    const box = boxRef.current
    if (!box) return
    let fittedLength = 0
    const fit = () => {
      const { text, end } = field.getState()
      fitFrame(box, text.length < fittedLength)
      fittedLength = text.length
      if (end === text.length) box.scrollTop = box.scrollHeight
    }
    const show = () => {
      const { text, start, end, isFromKeys } = field.getState()
      const lang = leadingLang(text) ?? emptyLang
      if (box.dir !== DIRECTIONS[lang]) {
        box.dir = DIRECTIONS[lang]
        // Text that needs the fallback font takes several times as long to lay out, after every key.
        box.style.fontFamily = typeFace('regular', lang)
      }
      if (box.value !== text) box.value = text
      if (box.selectionStart !== start || box.selectionEnd !== end) box.setSelectionRange(start, end)
      // The caret shows only in a box with the focus, which a tap on the bar or a panel takes away.
      if (isFromKeys && document.activeElement !== box) box.focus({ preventScroll: true })
      requestAnimationFrame(fit)
    }
    const takeChange = () => field.changeDirectly(box.value, box.selectionStart ?? 0, box.selectionEnd ?? 0)

    show()
    const unsubscribe = field.subscribe(show)
    DIRECT_CHANGES.forEach((name) => box.addEventListener(name, takeChange))
    return () => {
      unsubscribe()
      DIRECT_CHANGES.forEach((name) => box.removeEventListener(name, takeChange))
    }
  }, [field, kind, emptyLang, keyboard])

  const Box = kind === 'password' ? 'input' : 'textarea'
  return (
    <div style={FRAME}>
      <Box
        key={keyboard}
        ref={boxRef}
        {...(kind === 'password' ? { type: 'password' } : { rows: 1 })}
        data-testid='tryout-field'
        aria-label={label}
        placeholder={placeholder}
        autoFocus={keyboard !== 'none'}
        autoComplete='off'
        spellCheck={false}
        inputMode={keyboard === 'ours' ? 'none' : 'text'}
        className='placeholder:text-secondaryText'
        style={{ ...TEXT_BOX, color: palette.text, caretColor: palette.accent }}
      />
    </div>
  )
}
