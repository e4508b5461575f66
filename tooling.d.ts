// Types for the two tool presets that ship without any.

declare module 'eslint-config-expo/flat' {
  const configs: import('eslint').Linter.Config[]
  export = configs
}

declare module 'jest-expo/jest-preset' {
  const preset: { transformIgnorePatterns: string[] }
  export = preset
}
