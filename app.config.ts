import type { ExpoConfig } from 'expo/config'

const appId = process.env.APP_ID ?? 'org.example.islamickeyboard'

const config: ExpoConfig = {
  name: 'Islamic Arabic Keyboard',
  slug: 'islamic-arabic-keyboard',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: { package: appId },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'ar'] }]],
}

export default config
