import type { Lang } from '@/engine/language'

import { useKeyboard, useObserved } from '../context'

/** The language of the current layout, which the keyboard's own wording follows. */
export function useLang(): Lang {
  return useObserved(useKeyboard().session, (state) => state.lang)
}

/** The strings for the current layout's language. */
export function useText<Strings>(strings: Record<Lang, Strings>): Strings {
  return strings[useLang()]
}

/** Fills each `{{name}}` in a string. Values go in as they are. */
export function fillIn(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]))
}
