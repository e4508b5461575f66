import { useState } from 'react'
import { Platform, Pressable, StyleSheet, View } from 'react-native'

import { useKeyboard } from '../../context'
import { CORNER, Icon, Label, PRESSED, TOUCH_SIZE, usePalette } from '../../parts'
import { CATEGORY_SIGNS, type EmojiCategory, emojiOf } from './emojiCatalogue'
import { Grid } from './Grid'
import { usePicturesText } from './usePicturesText'

type Tab = EmojiCategory | 'recent'

const TABS = ['recent', ...Object.keys(CATEGORY_SIGNS)] as Tab[]
const API_LEVEL = Platform.OS === 'android' ? Platform.Version : undefined

export function EmojiPage() {
  const runtime = useKeyboard()
  const { session, store } = runtime
  const text = usePicturesText()
  const palette = usePalette()

  // The list is taken when its tab opens, so that recents do not change places under a finger.
  const opened = (tab: Tab) => ({
    tab,
    emoji: tab === 'recent' ? store.getState().recentEmoji : emojiOf(tab, API_LEVEL),
  })
  const [shown, show] = useState(() => opened(store.getState().recentEmoji.length > 0 ? 'recent' : 'smileys'))

  const insert = (emoji: string) => {
    runtime.vibrate()
    session.insertSymbol(emoji)
    const { kind, incognito } = session.getState().traits
    if (kind === 'text' && !incognito) store.noteEmoji(emoji)
  }

  return (
    <>
      <Grid
        key={shown.tab}
        items={shown.emoji}
        cellWidth={TOUCH_SIZE}
        empty={{ icon: 'clock', message: text.noRecentEmoji }}
        renderCell={(emoji) => (
          <Pressable
            role='button'
            onPress={() => insert(emoji)}
            style={({ pressed }) => [styles.cell, pressed && PRESSED]}
          >
            <Label size={28} font='system'>
              {emoji}
            </Label>
          </Pressable>
        )}
      />
      <View role='tablist' aria-label={text.categoriesLabel} style={[styles.tabs, { borderColor: palette.rule }]}>
        {TABS.map((tab) => (
          <Pressable
            key={tab}
            role='tab'
            aria-label={text.categories[tab]}
            aria-selected={tab === shown.tab}
            onPress={() => show(opened(tab))}
            style={({ pressed }) => [
              styles.tab,
              tab === shown.tab && { backgroundColor: palette.chip, borderColor: palette.accent },
              pressed && PRESSED,
            ]}
          >
            {tab === 'recent' ? (
              <Icon name='clock' size={20} />
            ) : (
              <Label size={18} font='system'>
                {CATEGORY_SIGNS[tab]}
              </Label>
            )}
          </Pressable>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  cell: { height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 2,
    borderColor: 'transparent',
    borderBottomLeftRadius: CORNER,
    borderBottomRightRadius: CORNER,
  },
})
