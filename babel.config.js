/** What the keyboard and its libraries take from React Native. The rest stays out of the keyboard's bundle. */
const KEYBOARD_EXPORTS = [
  'AccessibilityInfo',
  'Animated',
  'AppRegistry',
  'DeviceEventEmitter',
  'Dimensions',
  'I18nManager',
  'Image',
  'Keyboard',
  'NativeEventEmitter',
  'NativeModules',
  'PanResponder',
  'PixelRatio',
  'Platform',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StyleSheet',
  'Text',
  'TouchableOpacity',
  'TurboModuleRegistry',
  'View',
  'findNodeHandle',
]

/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => {
  // NativeWind's preset pulls Reanimated into any bundle, which the system keyboard cannot afford.
  const isKeyboard = api.cache.using(() => process.env.KEYBOARD_BUNDLE === '1')
  return isKeyboard
    ? { presets: ['babel-preset-expo'], plugins: [['./scripts/native/trimReactNative', { keep: KEYBOARD_EXPORTS }]] }
    : { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] }
}
