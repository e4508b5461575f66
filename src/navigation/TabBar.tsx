import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import type { TabRoutes } from '@/screens/routes'
import type { IconName } from '@/theme/icons'

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  Shortcuts: 'zap',
  Words: 'book-a',
  Stickers: 'sticker',
  Settings: 'settings',
}

/** The library's own bar has a fixed height, which cuts off Arabic. As in the system's, labels barely scale. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const isShort = useIsShortWindow()

  return (
    <View
      role='navigation'
      aria-label={t('tabs.label')}
      className='border-t border-divider bg-card'
      style={{ paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) }}
    >
      <View role='tablist' className='w-full max-w-column flex-row self-center'>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes
          const isSelected = index === state.index
          const tone = isSelected ? 'onTint' : 'secondaryText'
          return (
            <Pressable
              key={route.key}
              // VoiceOver does not announce the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
                if (!isSelected) navigation.navigate(name)
              }}
              className={`min-h-11 min-w-[17%] grow items-center justify-center py-1 active:opacity-70 web:-outline-offset-2 ${isShort ? 'flex-row gap-1' : 'gap-0.5'}`}
            >
              <View
                className={`h-8 w-12 items-center justify-center rounded ${isSelected ? 'bg-tint' : 'bg-transparent'}`}
              >
                <Icon name={ICONS[name]} tone={tone} size={22} />
              </View>
              <Text
                size='caption'
                weight={isSelected ? 'semibold' : 'medium'}
                tone={tone}
                maxFontSizeMultiplier={1.1}
                className='web:!text-[12px]/[18px]'
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
