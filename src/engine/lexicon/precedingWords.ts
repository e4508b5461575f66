import { wordKey } from './wordKey'

const LOOK_BACK = 80
const SENTENCE_SO_FAR = /[^.!?؟…\n]*$/
const TOKEN = /[^\s,،;؛:"“”«»()[\]]+/g
const HAS_LETTER_OR_DIGIT = /[a-z0-9\u00C0-\u024F\u0621-\u06D3]/

/** The `wordKey`s of the last few words of the sentence that `before` ends in; none at the start of a sentence. */
export function precedingWords(before: string): string[] {
  const recent = before.slice(-LOOK_BACK)
  const tokens = wordKey(recent.slice(recent.search(SENTENCE_SO_FAR))).match(TOKEN) ?? []
  return tokens.filter((token) => HAS_LETTER_OR_DIGIT.test(token))
}
