import type { FieldTraits } from '@/engine/field/protocol'
import type { IconName } from '@/theme/icons'

const MESSAGE: FieldTraits = { kind: 'text', incognito: false, capitals: 'sentences', action: 'newline' }
const ONE_LINE: FieldTraits = { ...MESSAGE, capitals: 'none', action: 'done' }

/** The kinds of field that the keyboard can be tried in. */
export const TRYOUT_KINDS = {
  message: { icon: 'message-square', traits: MESSAGE },
  email: { icon: 'at-sign', traits: { ...ONE_LINE, kind: 'email' } },
  url: { icon: 'link', traits: { ...ONE_LINE, kind: 'url', action: 'go' } },
  number: { icon: 'hash', traits: { ...ONE_LINE, kind: 'number' } },
  password: { icon: 'lock', traits: { ...ONE_LINE, kind: 'password' } },
  private: { icon: 'eye-off', traits: { ...MESSAGE, incognito: true } },
} satisfies Record<string, { icon: IconName; traits: FieldTraits }>

export type TryoutKind = keyof typeof TRYOUT_KINDS
