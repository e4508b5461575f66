import { useIsFocused } from '@react-navigation/native'
import { AccessibilityInfo, Keyboard, Pressable, View } from 'react-native'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { Text } from './Text'

interface ToastAction {
  label: string
  onPress: () => void
}

const READING_MS = 3000
const ACTING_MS = 8000

/** A passing message at the foot of the screen. It stays longer when it offers an action, such as Undo. */
export function showToast(message: string, action?: ToastAction): void {
  // The library lifts a toast above the keyboard only on iOS.
  if (action) Keyboard.dismiss()
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({ type: 'note', text1: message, props: { action }, visibilityTime: action ? ACTING_MS : READING_MS })
}

function Note({ text1, isVisible, hide, props: { action } }: ToastConfigParams<{ action?: ToastAction }>) {
  // The library only moves a finished toast off the screen, where its action could still be reached by keyboard.
  if (!isVisible) return null
  return (
    <View pointerEvents={action ? 'auto' : 'none'} className='w-full max-w-column px-4'>
      <View role='status' className='min-h-12 flex-row items-center rounded-lg border border-accent bg-banner'>
        <Text size='small' tone='onBanner' className='flex-1 px-4 py-3'>
          {text1}
        </Text>
        {action && (
          <Pressable
            role='button'
            className='min-h-12 justify-center px-4 active:opacity-70'
            onPress={() => {
              hide()
              action.onPress()
            }}
          >
            <Text size='small' weight='semibold' tone='bannerAmber'>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

const CONFIG: ToastConfig = { note: (params) => <Note {...params} /> }

/** One for each tab, so that a toast covers neither the storage alert below it nor the keys on another tab. */
export function Toasts() {
  return useIsFocused() && <Toast type='note' config={CONFIG} position='bottom' bottomOffset={12} />
}
