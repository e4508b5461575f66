const expo = require('eslint-config-expo/flat')
const prettier = require('eslint-config-prettier/flat')
const { defineConfig } = require('eslint/config')

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**']

const SHARED_FOLDERS = ['engine', 'content', 'sharing', 'theme', 'keyboard']
/** Each may import the shared folders, and those before it here. */
const APP_FOLDERS = ['i18n', 'validation', 'services', 'store', 'hooks', 'components', 'screens', 'navigation']

/** What each folder may import from `src/`, besides itself. */
const LAYERS = {
  engine: [],
  content: ['engine'],
  sharing: ['engine', 'content'],
  theme: [],
  keyboard: ['engine', 'content', 'sharing', 'theme', 'i18n/locales'],
  ...Object.fromEntries(APP_FOLDERS.map((folder, at) => [folder, [...SHARED_FOLDERS, ...APP_FOLDERS.slice(0, at)]])),
}

const APP_ONLY_PACKAGES = [
  'expo',
  'expo-*',
  '!expo-modules-core',
  'nativewind',
  'react-redux',
  '@reduxjs/*',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-gesture-handler',
  'react-native-safe-area-context',
  '@react-native-*/*',
]

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expo,
  prettier,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      // Typed text must never reach a log.
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(LAYERS).map(([layer, allowed]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...allowed].map((folder) => `./${folder}`),
            })),
            { target: './src', from: ['./scripts', './relay', './e2e'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/engine/**', 'src/content/**', 'src/sharing/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react', 'react-*', 'expo*', 'node:*', 'axios'], message: 'This layer is pure.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take the time as input.' }],
    },
  },
  {
    files: ['src/keyboard/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: APP_ONLY_PACKAGES, message: 'The system keyboard does not link this package.' }] },
      ],
    },
  },
])
