const { getDefaultConfig } = require('expo/metro-config')

/** @typedef {import('expo/metro-config').MetroConfig} MetroConfig */

// NativeWind's own types name another copy of Metro's, and require an option that NativeWind supplies itself.
const withNativeWind = /** @type {(config: object, options: { input: string }) => object} */ (
  require('nativewind/metro').withNativeWind
)

const isKeyboard = process.env.KEYBOARD_BUNDLE === '1'

/** @type {MetroConfig} */
const defaults = getDefaultConfig(__dirname)

// Both change the transformed code, and Metro's cache would carry them from one build to the next.
const cacheVersion = [defaults.cacheVersion, isKeyboard, process.env.EXPO_PUBLIC_RELAY_URL].join()
const config = { ...defaults, cacheVersion }

/** Expo runs this polyfill at the start of every bundle, for a `fetch` that the keyboard does not have. */
const WEB_STREAMS = /expo[\\/]virtual[\\/]streams\.js$/

/** @type {MetroConfig} */
const keyboardConfig = {
  ...config,
  transformer: {
    ...config.transformer,
    // A module runs when it is first used, so panels cost nothing until they open.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
  serializer: { ...config.serializer, processModuleFilter: ({ path }) => !WEB_STREAMS.test(path) },
}

module.exports = isKeyboard ? keyboardConfig : withNativeWind(config, { input: './src/global.css' })
