import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role='heading' aria-level={2} size='small' weight='semibold' tone='secondaryText' className='pb-2'>
      {children}
    </Text>
  )
}

/** A card of rows with a rule between them, under an optional title. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View className='overflow-hidden rounded bg-card'>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className='h-px bg-divider' />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
