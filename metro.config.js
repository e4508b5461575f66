const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// The two bundles are transformed differently (see babel.config.js), so they must not share a cache.
module.exports =
  process.env.KEYBOARD_BUNDLE === '1'
    ? { ...config, cacheVersion: 'keyboard' }
    : withNativeWind(config, { input: './src/global.css' })
