export interface TextShortcut {
  trigger: string
  expansion: string
}

/** The form in which triggers are compared: case is ignored, and the Arabic semicolon equals the Latin one. */
export function triggerKey(trigger: string): string {
  return trigger.replace(/؛/g, ';').toLowerCase()
}
