import { requireNativeModule } from 'expo'

import type { Phone } from './types'

/** `PhoneModule.swift` and `PhoneModule.kt`, in `modules/keyboard`. */
export const phone = requireNativeModule<Phone>('Phone')
