const { readdirSync } = require('node:fs')
const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

/** @typedef {import('expo/metro-config').MetroConfig} MetroConfig */

// NativeWind's own types name another copy of Metro's, and require an option that NativeWind supplies itself.
const withNativeWind = /** @type {(config: object, options: { input: string }) => object} */ (
  require('nativewind/metro').withNativeWind
)

const isKeyboard = process.env.KEYBOARD_BUNDLE === '1'

/** @type {MetroConfig} */
const defaults = getDefaultConfig(__dirname)

// These change the transformed code, and Metro's cache would carry them from one build to the next.
const publicSettings = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_.*_URL$/.test(name))
const cacheVersion = [defaults.cacheVersion, isKeyboard, publicSettings.sort()].join()
const config = { ...defaults, cacheVersion }

/** Expo runs this polyfill at the start of every bundle, for a `fetch` that the keyboard does not have. */
const WEB_STREAMS = /expo[\\/]virtual[\\/]streams\.js$/

/**
 * A module runs when it is first used, so panels cost nothing until they open. Each use is then a call to `require`,
 * which the engine's inner loops cannot afford, so its files load their imports at once.
 */
function inlineRequires() {
  const engine = path.join(__dirname, 'src/engine')
  const files = readdirSync(engine, { recursive: true, encoding: 'utf8' })
  return { blockList: Object.fromEntries(files.map((file) => [path.join(engine, file), /** @type {true} */ (true)])) }
}

/** @type {MetroConfig} */
const keyboardConfig = {
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: inlineRequires() },
    }),
  },
  serializer: { ...config.serializer, processModuleFilter: (module) => !WEB_STREAMS.test(module.path) },
}

module.exports = isKeyboard ? keyboardConfig : withNativeWind(config, { input: './src/global.css' })
