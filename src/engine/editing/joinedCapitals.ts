import type { FieldMirror } from '../field/FieldMirror'
import type { WordSource } from '../suggest/types'
import { isAddress, isLetter, leadingWord, trailingToken, wordSetting } from '../text/words'
import type { Authorship } from './Authorship'
import type { Respelling } from './respelling'

const SIGN_AFTER_LETTER = /[a-z][^a-z]/i

/**
 * The Islamic capitals due to words that ended in a hyphen, an apostrophe, a colon or the like. They wait for the end
 * of the token, because until then `eid-ul-fitr` may yet turn out to be a link.
 */
export function joinedCapitals(field: FieldMirror, authorship: Authorship, words: WordSource): Respelling | null {
  const token = trailingToken(field.before)
  if (!SIGN_AFTER_LETTER.test(token) || isAddress(token) || wordSetting('', field.after) === 'address') return null

  const start = field.caret - token.length
  let applied = token
  let first = token.length
  for (let at = 0; at < token.length;) {
    const word = isLetter(token[at]) && !isLetter(token.charAt(at - 1)) ? leadingWord(token.slice(at)) : ''
    const end = at + word.length
    const mayChange = word !== '' && start + at >= authorship.ownFrom && !authorship.isInsisted(word, start + end)
    const capitalised = mayChange ? words.islamicCapital(word) : null
    if (capitalised) {
      applied = applied.slice(0, at) + capitalised + applied.slice(end)
      first = Math.min(first, at)
    }
    at = Math.max(end, at + 1)
  }
  return applied === token ? null : { original: token.slice(first), applied: applied.slice(first) }
}
