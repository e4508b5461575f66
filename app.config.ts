import type { ExpoConfig } from 'expo/config'
import { require as requireTypeScript } from 'tsx/cjs/api'

import { version } from './package.json'

// Expo compiles this file, but not the TypeScript that it imports.
const { PALETTES }: typeof import('./src/theme/palette') = requireTypeScript('./src/theme/palette.ts', __filename)
const { light, dark } = PALETTES

const appId = process.env.APP_ID || 'org.example.islamickeyboard'
const appGroup = process.env.APP_GROUP || `group.${appId}`

/** Asked for by the template and by libraries. The system's photo picker needs none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
]

const config: ExpoConfig = {
  name: 'Islamic Arabic Keyboard',
  slug: 'islamic-arabic-keyboard',
  version,
  orientation: 'default',
  // On Android, expo-system-ui applies this.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, appleTeamId: process.env.APPLE_TEAM_ID || undefined, supportsTablet: true },
  android: {
    package: appId,
    // A backup would carry learned words off the device.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: light.banner,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'ar'] }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to keep as a sticker.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: light.banner,
        dark: { backgroundColor: dark.banner },
      },
    ],
    ['./plugins/withIosKeyboard.ts', { appGroup }],
    ['./plugins/withAndroidKeyboard.ts', { tray: { light: light.tray, dark: dark.tray } }],
  ],
}

export default config
