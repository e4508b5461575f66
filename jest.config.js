const expoPreset = require('jest-expo/jest-preset')

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
}
const [packagesLeftAlone, ...otherIgnores] = expoPreset.transformIgnorePatterns
const transformIgnorePatterns = [
  packagesLeftAlone.replace(
    '(?!(',
    '(?!(fontkit|unicode-trie|unicode-properties|immer|@reduxjs|react-redux|nativewind|@shopify/flash-list|',
  ),
  ...otherIgnores,
]

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns,
    },
    {
      ...shared,
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transformIgnorePatterns,
    },
  ],
}
