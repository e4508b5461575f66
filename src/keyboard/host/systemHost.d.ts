import type { KeyboardHost } from './KeyboardHost'

/** Metro picks the `.ios` or `.android` file of this name. */
export declare const systemHost: KeyboardHost
