const { COLUMN_WIDTH } = require('./src/theme/column')
const { PALETTES } = require('./src/theme/palette')

const GRID = 4
const GRID_STEPS = [0, 0.5, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 20, 24, 28, 32]

/** Size, line height, and the taller line that Arabic needs for its marks, in points. */
const TYPE = {
  title: [28, 36, 48],
  heading: [20, 28, 34],
  body: [16, 24, 28],
  small: [14, 20, 24],
  caption: [12, 16, 20],
}
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web'

/**
 * Phones scale text by themselves. In a browser, only rem follows the user's text size.
 * @param {number} points
 */
const textLength = (points) => (isWeb ? `${points / 16}rem` : `${points}px`)

const typeSizes = Object.entries(TYPE).flatMap(([name, [size, line, arabicLine]]) => [
  [name, [textLength(size), textLength(line)]],
  [`${name}-ar`, [textLength(size), textLength(arabicLine)]],
])

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{components,navigation,screens}/**/*.{ts,tsx}'],
  // @ts-expect-error NativeWind ships an empty type file for its preset.
  presets: [require('nativewind/preset')],
  // No `dark:` class is used: `Surface` gives each colour its value. NativeWind's default, 'media', throws in development.
  darkMode: 'class',
  // React Native for Web has its own reset, and this one would turn placeholders a grey too faint to read.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.6)',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    // In points rather than rem, so that large text gets the room instead of the margins.
    spacing: { px: '1px', ...Object.fromEntries(GRID_STEPS.map((step) => [step, `${step * GRID}px`])) },
    // An input takes no line height, which iOS would use to push its text off centre.
    fontSize: { ...Object.fromEntries(typeSizes), input: textLength(TYPE.body[0]) },
    borderRadius: { none: '0', DEFAULT: '4px', lg: '8px', full: '9999px' },
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px`, dialog: '440px' } },
  },
}
