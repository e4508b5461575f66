import { type ReactNode, useState } from 'react'
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useIsShortWindow } from '@/hooks/useIsShortWindow'

import { Button, type ButtonProps } from './Button'
import { Surface } from './Surface'
import { Text } from './Text'

export interface DialogProps {
  title: string
  /** Called for Escape, Android's back and a tap outside. */
  onClose: () => void
  /** Side by side while their labels fit, and always in sight. */
  actions: ButtonProps[]
  /** They sit 16 apart, and scroll when a keyboard or large text leaves little room. */
  children: ReactNode
}

const SPACING = {
  roomy: {
    around: 'p-4',
    card: 'max-w-dialog',
    body: 'gap-4 px-6 pb-2 pt-6',
    title: 'pb-4',
    actions: 'px-6 pb-6 pt-3',
  },
  tight: {
    around: 'p-2',
    card: 'max-w-column',
    body: 'gap-2 px-4 pb-1 pt-3',
    title: 'pb-2',
    actions: 'px-4 pb-4 pt-2',
  },
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, actions, children }: DialogProps) {
  const spacing = SPACING[useIsShortWindow() ? 'tight' : 'roomy']
  const [bodyHeight, setBodyHeight] = useState(0)
  const [room, setRoom] = useState(Infinity)
  // The rule tells that there is more to read under the buttons.
  const rule = bodyHeight > room + 1 ? 'border-outline' : 'border-transparent'

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Surface>
        <View className='absolute inset-0 bg-scrim' />
        <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
          <SafeAreaView style={{ flex: 1 }}>
            <View className={`flex-1 justify-center ${spacing.around}`}>
              <View className={`z-10 w-full shrink self-center overflow-hidden rounded-lg bg-card ${spacing.card}`}>
                <ScrollView
                  tabIndex={Platform.OS === 'web' ? 0 : undefined}
                  keyboardShouldPersistTaps='handled'
                  onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
                  onContentSizeChange={(_, height) => setBodyHeight(height)}
                  persistentScrollbar
                  alwaysBounceVertical={false}
                  className='shrink grow-0 web:outline-none'
                  contentContainerClassName={spacing.body}
                >
                  <Text
                    role='heading'
                    size='heading'
                    weight='semibold'
                    className={`border-b border-divider ${spacing.title}`}
                  >
                    {title}
                  </Text>
                  {children}
                </ScrollView>
                <View
                  testID='dialog-actions'
                  className={`flex-row flex-wrap gap-3 border-t ${rule} ${spacing.actions}`}
                >
                  {actions.map((action) => (
                    <Button key={action.label} {...action} className='min-w-[45%] max-w-full grow' />
                  ))}
                </View>
              </View>
              <Pressable aria-hidden tabIndex={-1} className='absolute inset-0 web:cursor-default' onPress={onClose} />
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </Surface>
    </Modal>
  )
}
