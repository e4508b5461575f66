import ExceptionsManager from 'react-native/Libraries/Core/ExceptionsManager'

/** An error's message may quote typed text, so only its type and the place where it was thrown are kept. */
function withoutMessage(error: unknown): Error {
  const bare = new Error('Message withheld')
  if (error instanceof Error) {
    const afterMessage = (error.stack ?? '').split(`${error.name}: ${error.message}`)[1] ?? ''
    bare.stack = `${error.name}: ${bare.message}${afterMessage}`
  }
  return bare
}

/**
 * Keeps typed text out of the system log, and the keyboard alive after an error in a handler or a timer. An error
 * that unmounts the keys stays fatal, so that the system starts the keyboard afresh.
 */
export function containErrors(): void {
  const report = ExceptionsManager.handleException
  ExceptionsManager.handleException = (error, isFatal) => report(withoutMessage(error), isFatal)
  ErrorUtils.setGlobalHandler((error) => ExceptionsManager.handleException(error, false))
}
