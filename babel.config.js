/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => {
  // NativeWind's preset pulls Reanimated into any bundle, which the system keyboard cannot afford.
  const isKeyboard = api.cache.using(() => process.env.KEYBOARD_BUNDLE === '1')
  return {
    presets: isKeyboard
      ? ['babel-preset-expo']
      : [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  }
}
