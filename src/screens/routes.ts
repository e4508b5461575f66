import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabRoutes = {
  Home: undefined
  Shortcuts: undefined
  Words: undefined
  Stickers: undefined
  Settings: undefined
}

export type SettingsRoutes = {
  Overview: undefined
  Phrases: undefined
  Translation: undefined
  Privacy: undefined
  Credits: undefined
}

export type SettingsPageProps = NativeStackScreenProps<SettingsRoutes>
