export { KeyboardView as HostedKeyboard } from '@/keyboard/KeyboardView'
