import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAppBuildGradle,
  withGradleProperties,
} from 'expo/config-plugins'

const APPLY_PACKING = 'apply from: new File(rootDir, "../modules/keyboard/pack.gradle")'

/** AsyncStorage's default of 6 MB is too small for a full list of long shortcuts. */
const STORAGE_MEGABYTES = '50'

/** The service itself comes with `modules/keyboard`. This adds what only the app's own project can hold. */
const withAndroidKeyboard: ConfigPlugin<{ tray: { light: string; dark: string } }> = (config, { tray }) => {
  config = withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY_PACKING)) mod.modResults.contents += `\n${APPLY_PACKING}\n`
    return mod
  })
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = '@xml/keyboard_extraction_rules'
    return mod
  })
  config = withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MEGABYTES,
    )
    return mod
  })
  // The tray continues under the navigation bar, where JavaScript does not draw.
  for (const [withColors, value] of [
    [withAndroidColors, tray.light],
    [withAndroidColorsNight, tray.dark],
  ] as const) {
    config = withColors(config, (mod) => {
      mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, { name: 'keyboard_tray', value })
      return mod
    })
  }
  return config
}

export default withAndroidKeyboard
