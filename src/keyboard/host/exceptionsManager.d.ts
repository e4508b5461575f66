// React Native ships no types for the one place where all of its error reports pass.
declare module 'react-native/Libraries/Core/ExceptionsManager' {
  const ExceptionsManager: { handleException(error: unknown, isFatal: boolean): void }
  export default ExceptionsManager
}
