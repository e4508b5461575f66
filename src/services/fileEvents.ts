type FileEvent = 'appWrote' | 'previewWrote'

const listeners: Record<FileEvent, Set<() => void>> = { appWrote: new Set(), previewWrote: new Set() }

/** Lets the app and the keyboard inside it tell each other at once that a shared file has changed. */
export const fileEvents = {
  /** Returns a function that stops listening. */
  on(event: FileEvent, listener: () => void): () => void {
    listeners[event].add(listener)
    return () => listeners[event].delete(listener)
  },
  emit(event: FileEvent): void {
    listeners[event].forEach((listener) => listener())
  },
}
