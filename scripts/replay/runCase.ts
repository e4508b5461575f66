import { QuranLibrary } from '@/content/quran/QuranLibrary'
import { DEFAULT_SETTINGS } from '@/sharing/records'

import { readAsset } from '../support/assets'
import type { ReplayCase, ReplayResult, Step } from './cases'
import { searchAndTapFirst } from './quranStep'
import type { FieldHabits } from './SimulatedField'
import { Typist } from './Typist'

const quran = new QuranLibrary(async (name) => readAsset(name))

/** Runs one case on a fresh keyboard. Throws if a step cannot be carried out. */
export async function runCase(replayCase: ReplayCase, habits?: FieldHabits): Promise<ReplayResult> {
  const typist = new Typist(replayCase, habits)
  const { session } = typist.engine
  const trace = [typist.bar]
  const ms: number[] = []
  if (replayCase.trace) {
    typist.onPress = (elapsed) => {
      trace.push(typist.bar)
      ms.push(Number(elapsed.toFixed(4)))
    }
  }

  let search: Pick<ReplayResult, 'verses' | 'notice'> = {}
  for (const step of replayCase.steps) {
    if (step.quran === undefined) runTypingStep(typist, step)
    else {
      session.endRestore()
      const translationLang = replayCase.settings?.translationLang ?? DEFAULT_SETTINGS.translationLang
      const { insertion, ...found } = await searchAndTapFirst(quran, step.quran, {
        lang: session.getState().lang,
        translationLang,
      })
      if (insertion !== undefined) session.insertPassage(insertion)
      search = found
    }
  }
  return {
    id: replayCase.id ?? null,
    text: typist.text,
    bar: typist.bar,
    ...(replayCase.trace && { trace, ms }),
    ...search,
  }
}

function runTypingStep(typist: Typist, { type, taps, swipe, key, pick, cursor, select, setText }: Step): void {
  if (type !== undefined) typist.type(type)
  else if (taps) for (const [x, y] of taps) typist.tap(x, y)
  else if (swipe) typist.swipe(swipe)
  else if (key === 'backspace') typist.backspace()
  else if (key === 'language') typist.switchLanguage()
  else if (pick !== undefined) typist.pick(pick)
  else if (setText !== undefined) typist.changeField((field) => field.setText(setText))
  else {
    const [start, end] = select ?? [cursor ?? 0, cursor ?? 0]
    const { length } = typist.text
    if (Math.max(start, end) > length)
      throw new Error(`Offset ${Math.max(start, end)} is past the text's end, ${length}`)
    typist.changeField((field) => field.select(start, end))
  }
}
