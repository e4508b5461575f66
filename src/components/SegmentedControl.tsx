import { Pressable, View } from 'react-native'

import type { Lang } from '@/engine/language'

import { Text } from './Text'

/** The percentage of the width that the segments share evenly. The rest is slack for a long label. */
const EVEN_SHARE = 90

export interface Choice<Value> {
  value: Value
  label: string
  /** The label's language, where it may differ from the interface's. */
  lang?: Lang
}

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string
  choices: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({ label, choices, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='flex-row flex-wrap rounded border border-divider bg-card p-0.5'
    >
      {choices.map((choice) => {
        const isChosen = choice.value === value
        return (
          <Pressable
            key={choice.label}
            role='radio'
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
            style={{ minWidth: `${EVEN_SHARE / choices.length}%` }}
            className={`min-h-11 grow justify-center rounded px-2 active:opacity-70 ${isChosen ? 'bg-accent' : 'bg-transparent'}`}
          >
            <Text
              size='small'
              weight='semibold'
              tone={isChosen ? 'onAccent' : 'text'}
              align='center'
              lang={choice.lang}
            >
              {choice.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
