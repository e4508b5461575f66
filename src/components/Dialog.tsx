import { Children, type ReactNode } from 'react'
import { Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Surface } from './Surface'
import { Text } from './Text'

interface DialogProps {
  title: string
  /** Called for Escape, Android's back and a tap outside. */
  onClose: () => void
  children: ReactNode
}

/** Open for as long as it is rendered. Its children sit 16 apart and scroll when the keyboard leaves little room. */
export function Dialog({ title, onClose, children }: DialogProps) {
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
            <ScrollView keyboardShouldPersistTaps='handled' contentContainerClassName='grow justify-center p-4'>
              <View className='z-10 w-full max-w-dialog gap-4 self-center rounded-lg bg-card p-6'>
                <Text role='heading' size='heading' weight='semibold' className='border-b border-divider pb-4'>
                  {title}
                </Text>
                {children}
              </View>
              <Pressable aria-hidden tabIndex={-1} className='absolute inset-0 web:cursor-default' onPress={onClose} />
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </Surface>
    </Modal>
  )
}

/** A dialog's buttons, side by side while their labels fit. */
export function DialogActions({ children }: { children: ReactNode }) {
  return (
    <View className='flex-row flex-wrap gap-3'>
      {Children.map(children, (button) => (
        <View className='min-w-[45%] max-w-full grow'>{button}</View>
      ))}
    </View>
  )
}
