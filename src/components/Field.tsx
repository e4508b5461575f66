import { type Ref, useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputProps, View } from 'react-native'

import { useInterfaceLang } from '@/hooks/useInterfaceLang'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { usePalette } from '@/hooks/usePalette'
import { leadingLang } from '@/engine/language'
import { DIRECTIONS } from '@/i18n/direction'
import { countCharacters } from '@/validation/characters'

import { Failure } from './Failure'
import { Text } from './Text'
import { typeFace } from './typography'

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A bare input that takes the direction and the typeface of what is typed in it. */
export function Input({ className = '', ...props }: InputProps) {
  const palette = usePalette()
  const ui = useInterfaceLang()
  const lang = props.value ? (leadingLang(props.value) ?? 'en') : ui.lang

  return (
    <TextInput
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.accent}
      {...props}
      {...{ dir: DIRECTIONS[lang] }}
      className={`min-w-0 flex-1 text-input text-text web:outline-none ${className}`}
      style={{ fontFamily: typeFace('regular', lang), writingDirection: DIRECTIONS[lang] }}
    />
  )
}

interface FieldProps extends InputProps {
  label: string
  error?: string
  /** Under the field at its start, until there is an error. */
  hint?: string
  /** Under the field at its end: how much of its limit a text takes. */
  counter?: CounterProps
}

interface CounterProps {
  text: string
  limit: number
}

function Counter({ text, limit }: CounterProps) {
  const { t } = useTranslation()
  const length = countCharacters(text, limit)
  return (
    <Text size='caption' tone={length > limit ? 'error' : 'secondaryText'}>
      {Number.isFinite(length) ? t('counter', { length, limit }) : t('counterOver', { limit })}
    </Text>
  )
}

export function Field({ label, error, hint, counter, onFocus, onBlur, ...input }: FieldProps) {
  const [isFocused, setFocused] = useState(false)
  const noteId = useId()
  const tallBox = useIsShortWindow() ? 'max-h-20 min-h-16' : 'max-h-32 min-h-24'
  const border = error ? 'border-error' : isFocused ? 'border-accent' : 'border-outline'

  return (
    <View className='gap-2'>
      <Text size='small' weight='semibold' tone='secondaryText'>
        {label}
      </Text>
      <View className={`flex-row rounded bg-card ${border} ${error || isFocused ? 'border-2' : 'border p-px'}`}>
        <Input
          {...input}
          {...{ 'aria-invalid': Boolean(error), 'aria-describedby': noteId }}
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`px-3 ${input.multiline ? `py-3 ${tallBox}` : 'min-h-12 py-2'}`}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
        />
      </View>
      {Boolean(error ?? hint ?? counter) && (
        <View id={noteId} className='flex-row items-center gap-2'>
          <View className='flex-1'>
            {error ? (
              <Failure message={error} />
            ) : (
              <Text size='small' tone='secondaryText'>
                {hint}
              </Text>
            )}
          </View>
          {counter && <Counter {...counter} />}
        </View>
      )}
    </View>
  )
}
