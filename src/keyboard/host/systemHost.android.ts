import { requireNativeModule } from 'expo-modules-core'

import { nativeHost } from './nativeHost'
import type { Shell } from './Shell'

/** The module is `ShellModule.kt` in `modules/keyboard`. */
export const systemHost = nativeHost('android', requireNativeModule<Shell>('KeyboardShell'))
