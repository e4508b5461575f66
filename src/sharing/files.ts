/** `shared` is the container that the app and the keyboard both see; `local` is the caller's own folder. */
export type FileArea = 'shared' | 'local'

/** The system keyboard and the one inside the app are separate processes, so each writes files of its own. */
export const KEYBOARD_WRITERS = ['keyboard', 'preview'] as const
export type KeyboardWriter = (typeof KEYBOARD_WRITERS)[number]

export function fileOf(writer: KeyboardWriter | 'app'): string {
  return `${writer}.json`
}

export interface TextFiles {
  /** Which keyboard writes through these files. The system keyboard leaves it out. */
  readonly writer?: KeyboardWriter
  /** Resolves to null if there is no such file, and rejects if there is one that cannot be read. */
  readFile(area: FileArea, name: string): Promise<string | null>
  /** Replaces the file atomically. Rejects on failure, as the shared area does on iOS without Full Access. */
  writeFile(area: FileArea, name: string, text: string): Promise<void>
}
