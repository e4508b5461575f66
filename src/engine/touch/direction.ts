import { type Lang, langOfWord } from '../language'

/** Letters further from the caret than this say little about the text at it. */
const LOOK_AROUND = 40

/** The direction of the text at the caret: that of the nearest letter, or of the layout where there is none. */
export function runsRightToLeft(text: { before: string; after: string }, layoutLang: Lang): boolean {
  const nearby = [...[...text.before.slice(-LOOK_AROUND)].reverse(), ...text.after.slice(0, LOOK_AROUND)]
  return (nearby.map(langOfWord).find((lang) => lang !== null) ?? layoutLang) === 'ar'
}
