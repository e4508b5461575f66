import { StyleSheet, View } from 'react-native'

import { formatHijri, hijriDateOf } from '@/content/hijri/hijri'
import { translationFor, TRANSLATIONS } from '@/content/quran/translations'
import { LANGS } from '@/engine/language'
import { remainingAiChecks } from '@/sharing/quota'

import { useKeyboard, useObserved } from '../../context'
import { Chip, fillIn, Label, Segments, TOUCH_SIZE, useFlow, useLang, useLocalDigits, useToday } from '../../parts'
import { KEYBOARD_TEXT, useKeyboardText } from '../../parts/useKeyboardText'
import { HijriStep } from '../islamic/HijriStep'
import { Row, SwitchRow } from './rows'

const TYPING_SWITCHES = ['autocorrect', 'capitaliseIslamic', 'swipe', 'phraseRowEnabled'] as const
const LANG_OPTIONS = LANGS.map((lang) => ({ value: lang, label: KEYBOARD_TEXT[lang].language }))
const DIGIT_OPTIONS = [
  { value: true, label: '١٢٣' },
  { value: false, label: '123' },
]

interface Props {
  hasForgotten: boolean
  onAskAi(): void
  onAskForget(): void
}

export function SettingsList({ hasForgotten, onAskAi, onAskForget }: Props) {
  const runtime = useKeyboard()
  const { store } = runtime
  const fullAccess = useObserved(runtime, (environment) => environment.fullAccess)
  const { settings, aiQuota } = useObserved(store, (state) => state)
  const text = useKeyboardText().settings
  const lang = useLang()
  const flow = useFlow()
  const today = useToday()
  const inLocalDigits = useLocalDigits()
  const switchFor = (name: (typeof TYPING_SWITCHES)[number] | 'haptics') => (
    <SwitchRow
      key={name}
      label={text[name]}
      isOn={settings[name]}
      onChange={(isOn) => store.updateSettings({ [name]: isOn })}
    />
  )
  const { hijriOffset } = settings
  const hijriDate = hijriDateOf(today, hijriOffset)
  const translation = translationFor(settings.translationLang)

  return (
    <>
      {TYPING_SWITCHES.map(switchFor)}
      <Row label={text.defaultLang}>
        <Segments
          options={LANG_OPTIONS}
          value={settings.defaultLang}
          track='tray'
          style={styles.segments}
          onChange={(defaultLang) => store.updateSettings({ defaultLang })}
        />
      </Row>
      <Row label={text.arabicDigits}>
        <Segments
          options={DIGIT_OPTIONS}
          value={settings.arabicDigits}
          track='tray'
          style={styles.segments}
          onChange={(arabicDigits) => store.updateSettings({ arabicDigits })}
        />
      </Row>
      {fullAccess && switchFor('haptics')}
      {fullAccess && (
        <SwitchRow
          label={text.aiCheck}
          detail={
            settings.aiCheckEnabled
              ? inLocalDigits(fillIn(text.aiRemaining, { count: remainingAiChecks(aiQuota, today.getTime()) }))
              : undefined
          }
          isOn={settings.aiCheckEnabled}
          onChange={(isOn) => (isOn ? onAskAi() : store.updateSettings({ aiCheckEnabled: false }))}
        />
      )}
      <Row
        label={text.hijriOffset}
        detail={hijriDate ? formatHijri(hijriDate, lang, settings.arabicDigits) : undefined}
      >
        <View style={[styles.stepper, flow.row]}>
          <HijriStep days={-1} size={18} color='onTint' />
          <Label testID='hijri-offset' weight='semibold' aria-live='polite' style={styles.offset}>
            {inLocalDigits(['−', '', '+'][Math.sign(hijriOffset) + 1] + Math.abs(hijriOffset))}
          </Label>
          <HijriStep days={1} size={18} color='onTint' />
        </View>
      </Row>
      <Row label={text.translationLang}>
        <Label size={13} color='secondaryText'>
          {translation.translator}
        </Label>
      </Row>
      <View role='radiogroup' aria-label={text.translationLang} style={[styles.chips, flow.row]}>
        {TRANSLATIONS.map((each) => (
          <Chip
            key={each.lang}
            role='radio'
            aria-checked={each === translation}
            label={each.nativeName}
            tone={each === translation ? 'selected' : 'outline'}
            style={styles.chip}
            onPress={() => store.updateSettings({ translationLang: each.lang })}
          />
        ))}
      </View>
      <Row label={text.learnedWords}>
        <Chip
          label={hasForgotten ? text.forgotAll : text.forgetAll}
          icon={hasForgotten ? 'check' : undefined}
          tone={hasForgotten ? 'tint' : 'danger'}
          style={styles.forget}
          onPress={onAskForget}
        />
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  segments: { width: 144 },
  stepper: { height: TOUCH_SIZE, alignItems: 'center', marginHorizontal: -8 },
  offset: { width: 30, textAlign: 'center', writingDirection: 'ltr' },
  chips: { flexWrap: 'wrap', gap: 8, paddingHorizontal: 12, paddingBottom: 12 },
  forget: { height: 36 },
  chip: { flexBasis: '30%', flexGrow: 1, height: 36 },
})
