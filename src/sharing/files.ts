/** `shared` is the container that the app and the keyboard both see; `local` is the caller's own folder. */
export type FileArea = 'shared' | 'local'

export interface TextFiles {
  /** Resolves to null if there is no such file, and rejects if there is one that cannot be read. */
  readFile(area: FileArea, name: string): Promise<string | null>
  /** Replaces the file atomically. Rejects on failure, as the shared area does on iOS without Full Access. */
  writeFile(area: FileArea, name: string, text: string): Promise<void>
}
