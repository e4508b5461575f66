import { StyleSheet, View } from 'react-native'

import type { PanelName } from '@/engine/layout/keys'

import { Boundary } from '../Boundary'
import { Label, PanelHeader } from '../parts'
import { useKeyboardText } from '../parts/useKeyboardText'
import { IslamicPanel } from './islamic/IslamicPanel'
import type { PanelProps } from './PanelProps'
import { PicturesPanel } from './pictures/PicturesPanel'
import { SettingsPanel } from './settings/SettingsPanel'

interface Props extends PanelProps {
  name: PanelName
}

// The keyboard's bundle runs a module when it is first named, so no panel may be named outside this function.
function Contents({ name, ...props }: Props) {
  switch (name) {
    case 'islamic':
      return <IslamicPanel {...props} />
    case 'pictures':
      return <PicturesPanel {...props} />
    case 'settings':
      return <SettingsPanel {...props} />
  }
}

/** A panel in place of the keys. If it fails, the way back to them remains. */
export function Panel(props: Props) {
  const text = useKeyboardText()
  const failure = (
    <View>
      <PanelHeader onBack={props.onClose} />
      <Label role='alert' color='secondaryText' style={styles.failure}>
        {text.panel.failed}
      </Label>
    </View>
  )
  return (
    <Boundary fallback={failure}>
      <Contents {...props} />
    </Boundary>
  )
}

const styles = StyleSheet.create({
  failure: { padding: 24, textAlign: 'center' },
})
