import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from './IconButton'
import { Text } from './Text'

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** A compact button at the end of the title's line. */
  action?: ReactNode
  onBack?: () => void
}

/** One centred column with the page's margins. */
export function Column({ children, className = '' }: { children: ReactNode; className?: string }) {
  return <View className={`w-full max-w-column self-center px-4 ${className}`}>{children}</View>
}

/** The page behind a screen, clear of the status bar and of a notch at either side. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View role='main' className='flex-1 bg-page' style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}>
      {children}
    </View>
  )
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation()
  return (
    <View className='gap-1 pt-4'>
      <View className='min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1'>
        <View className={`shrink flex-row items-center gap-1 ${onBack ? '-ms-3' : ''}`}>
          {onBack && <IconButton icon='arrow-left' label={t('back')} onPress={onBack} />}
          <Text role='heading' size={onBack ? 'heading' : 'title'} weight='semibold' className='shrink'>
            {title}
          </Text>
        </View>
        {action}
      </View>
      {subtitle && (
        <Text size='small' tone='secondaryText'>
          {subtitle}
        </Text>
      )}
    </View>
  )
}

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode
  /** Switch it off while a finger draws. */
  scrollEnabled?: boolean
}

/** A titled page that scrolls and keeps its focused field above the keyboard. Its children sit 16 apart. */
export function Screen({ children, scrollEnabled, ...header }: ScreenProps) {
  return (
    <ScreenFrame>
      <KeyboardAwareScrollView bottomOffset={24} keyboardShouldPersistTaps='handled' scrollEnabled={scrollEnabled}>
        <Column className='gap-4 pb-6'>
          <ScreenHeader {...header} />
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  )
}
