import { StyleSheet, View } from 'react-native'

import { Chip, Label, useFlow } from '../../parts'
import { useIslamicText } from './useIslamicText'
import type { Loaded } from './useLoaded'

interface Props {
  message: string
  /** What to do about it. */
  detail?: string
  onRetry?(): void
}

/** A message in the middle of whatever room is left, on one line where it fits. */
export function Notice({ message, detail, onRetry }: Props) {
  const text = useIslamicText()
  const flow = useFlow()
  const isProblem = detail !== undefined || onRetry !== undefined
  return (
    <View role='status' aria-live='polite' style={[styles.notice, flow.row]}>
      <Label
        size={13}
        weight={isProblem ? 'semibold' : 'regular'}
        color={isProblem ? 'text' : 'secondaryText'}
        style={flow.text}
      >
        {message}
      </Label>
      {detail && (
        <Label size={13} color='secondaryText' style={flow.text}>
          {detail}
        </Label>
      )}
      {onRetry && <Chip label={text.retry} onPress={onRetry} />}
    </View>
  )
}

export function LoadNotice({ loaded }: { loaded: Exclude<Loaded<unknown>, { status: 'ready' }> }) {
  const text = useIslamicText()
  return loaded.status === 'failed' ? (
    <Notice message={text.loadFailed} onRetry={loaded.retry} />
  ) : (
    <Notice message={text.loading} />
  )
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 8,
  },
})
