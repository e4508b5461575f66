import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card, SectionTitle } from '@/components/Card'

/** A titled card of paragraphs. */
export function Passage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <Card className='gap-3'>{children}</Card>
    </View>
  )
}
