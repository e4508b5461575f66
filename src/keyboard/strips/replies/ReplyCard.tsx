import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { type ReplyIdeas, suggestReplies } from '@/engine/replies/suggestReplies'

import { useKeyboard, useObserved } from '../../context'
import { Chip, flowing, Icon, IconButton, Label, useInsertPassage, useLang } from '../../parts'
import { ChipRow } from '../ChipRow'
import type { StripProps } from '../strip'
import { useAssistText } from '../useAssistText'

const EXCERPT_LENGTH = 120

/** What Paste found in one copy. Only an excerpt is held, and only while the card shows. */
interface Pasted {
  stamp: number
  excerpt: string
  ideas: ReplyIdeas | null
}

function useCloseOnTyping(onClose: () => void): void {
  const { session } = useKeyboard()
  useEffect(() => {
    let previous = session.visibleText().before
    return session.subscribe(() => {
      const { before } = session.visibleText()
      // A key or a swipe adds one word at most. Moving to another chat changes the text too, and keeps the card.
      const isTyped = before.startsWith(previous) && /^(?: ?\S+ ?|\s)$/.test(before.slice(previous.length))
      previous = before
      if (isTyped) onClose()
    })
  }, [session, onClose])
}

/** Offers Paste, and then replies to the copied message. A reply is inserted and never sent. */
export function ReplyCard({ shape, onClose }: StripProps) {
  const runtime = useKeyboard()
  const { replies: strings, close } = useAssistText()
  const lang = useLang()
  const insertPassage = useInsertPassage()
  const stamp = useObserved(runtime, (environment) => environment.clipboardStamp)
  const [lastPasted, setPasted] = useState<Pasted | null>(null)
  const pasted = lastPasted?.stamp === stamp ? lastPasted : null
  useCloseOnTyping(onClose)

  async function paste() {
    // The system may ask the user, who may refuse.
    const message = (await runtime.host.readClipboard().catch(() => '')).trimStart()
    const excerpt = message.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')
    setPasted({ stamp, excerpt, ideas: message ? suggestReplies(message, lang) : null })
  }

  function insert(reply: string) {
    insertPassage(reply)
    onClose()
  }

  const ideas = pasted?.ideas
  const title = (
    <View style={[styles.title, shape === 'line' && styles.beside]}>
      <Icon name='clipboard' size={16} color='secondaryText' />
      <Label
        size={14}
        weight={ideas ? 'regular' : 'medium'}
        color={ideas ? 'secondaryText' : 'text'}
        style={styles.whole}
      >
        {ideas ? strings.replyTo : strings.offer}
      </Label>
      <Label size={14} weight='semibold' numberOfLines={1} style={styles.shrinks}>
        {pasted?.excerpt}
      </Label>
    </View>
  )
  const choices = ideas ? (
    <View {...flowing(ideas.lang, styles.replies)}>
      <ChipRow>
        {ideas.replies.map((reply) => (
          <Chip key={reply} testID='reply-idea' label={reply} onPress={() => insert(reply)} />
        ))}
      </ChipRow>
    </View>
  ) : (
    <View style={styles.offer}>
      <Chip label={strings.paste} tone='solid' onPress={paste} />
      <Label
        role='status'
        size={12}
        color={pasted ? 'amber' : 'secondaryText'}
        numberOfLines={2}
        style={styles.shrinks}
      >
        {pasted ? strings.nothing : shape === 'low' ? strings.offer : strings.privacy}
      </Label>
    </View>
  )
  return (
    <View testID='reply-card' {...flowing(lang, [styles.fill, shape === 'tall' && styles.twoRows])}>
      <View style={styles.row}>
        {shape !== 'low' && title}
        <View style={styles.fill}>{shape !== 'tall' && choices}</View>
        <IconButton icon='x' size={18} color='secondaryText' label={close} onPress={onClose} />
      </View>
      {shape === 'tall' && choices}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  twoRows: { paddingBottom: 4 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingStart: 12 },
  beside: { maxWidth: 230 },
  replies: { paddingStart: 6 },
  offer: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 6 },
  whole: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
})
