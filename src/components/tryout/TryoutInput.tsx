import { useEffect, useRef, useSyncExternalStore } from 'react'
import type { TextInputProps } from 'react-native'

import type { Lang } from '@/engine/language'

import { Input } from '../Field'
import type { TryoutKind } from './fieldKinds'
import type { TryoutField } from './TryoutField'

export interface TryoutInputProps {
  field: TryoutField
  label: string
  placeholder: string
  /** The direction of the field while it has no letters, in a browser. A phone's field follows the interface. */
  emptyLang: Lang
  /** Whose keys come up. With `none` the field waits to be tapped, and then brings up the system's. */
  keyboard: 'ours' | 'system' | 'none'
}

/** How each kind of field presents itself to a system keyboard. */
const SYSTEM_TRAITS: Record<TryoutKind, TextInputProps> = {
  message: { multiline: true },
  email: { inputMode: 'email', autoCapitalize: 'none', returnKeyType: 'done' },
  url: { inputMode: 'url', autoCapitalize: 'none', returnKeyType: 'go' },
  number: { inputMode: 'decimal', returnKeyType: 'done' },
  password: { secureTextEntry: true, autoCapitalize: 'none', returnKeyType: 'done' },
  private: { multiline: true },
}

/** The native input reports the carets of our own edits, late; a report this soon after one is not the person's. */
const ECHO_MS = 200

export function TryoutInput({ field, label, placeholder, keyboard }: TryoutInputProps) {
  const { kind, text, start, end, isFromKeys } = useSyncExternalStore(field.subscribe, field.getState)
  const editedAt = useRef(-Infinity)

  useEffect(
    () =>
      field.subscribe(() => {
        editedAt.current = field.getState().isFromKeys ? performance.now() : -Infinity
      }),
    [field],
  )

  const changeText = (changed: string) => {
    // The caret is reported separately. Until then it keeps its distance from the end.
    const now = field.getState()
    const caret = Math.max(0, changed.length - (now.text.length - now.end))
    field.changeDirectly(changed, caret, caret)
  }

  return (
    <Input
      // Which keyboard an input brings up is settled when it gains the focus, so each change needs a new one.
      key={`${kind} ${keyboard}`}
      testID='tryout-field'
      aria-label={label}
      placeholder={placeholder}
      className='max-h-24 min-h-11 px-3 py-2'
      {...SYSTEM_TRAITS[kind]}
      autoFocus={keyboard !== 'none'}
      showSoftInputOnFocus={keyboard !== 'ours'}
      autoCorrect={keyboard !== 'ours'}
      value={text}
      selection={isFromKeys ? { start, end } : undefined}
      onChangeText={changeText}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        if (performance.now() - editedAt.current < ECHO_MS) return
        field.changeDirectly(field.getState().text, selection.start, selection.end)
      }}
    />
  )
}
