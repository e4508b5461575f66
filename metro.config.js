const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** @typedef {Parameters<typeof withNativeWind>[1]} NativeWindOptions Requires a field that NativeWind supplies. */

const config = getDefaultConfig(__dirname)

// The relay's address is written into the code, and Metro's cache would carry it from one build to the next.
Object.assign(config, { cacheVersion: config.cacheVersion + (process.env.EXPO_PUBLIC_RELAY_URL ?? '') })

// A module runs when it is first used, so panels cost nothing until they open.
const lazyTransformer = {
  .../** @type {object} */ (config.transformer),
  getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
}

// The two bundles are transformed differently (see babel.config.js), so they must not share a cache.
// The casts are there because Expo and NativeWind each bring their own copy of Metro's types.
module.exports =
  process.env.KEYBOARD_BUNDLE === '1'
    ? { ...config, cacheVersion: `keyboard${config.cacheVersion}`, transformer: lazyTransformer }
    : withNativeWind(/** @type {object} */ (config), /** @type {NativeWindOptions} */ ({ input: './src/global.css' }))
