// The entry of the system keyboard, which both shells run as a bundle of its own.
import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { containErrors } from '@/keyboard/host/containErrors'
import { systemHost } from '@/keyboard/host/systemHost'
import { KeyboardRuntime } from '@/keyboard/KeyboardRuntime'
import { KeyboardView } from '@/keyboard/KeyboardView'

containErrors()

const runtime = new KeyboardRuntime(systemHost)
runtime.start()

function SystemKeyboard() {
  return createElement(KeyboardView, { runtime })
}

AppRegistry.registerComponent('Keyboard', () => SystemKeyboard)
