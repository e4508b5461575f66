import { foldArabicScript, toLatinDigits } from '../text/arabic'
import wording from './templates/wording.json'

/** Digits that stand for Arabic letters in romanised chat, as in "yer7amo" and "3eid". */
const ARABIZI: Record<string, string> = { 2: '', 3: 'a', 5: 'kh', 7: 'h', 9: 'q' }

/** Arabic joins "and", "so", "with", "to" and "the" to the next word. */
const CLITICS = '[وف]?(?:بال|ال|[بل])?'

/** Leaves out the words that would become others: "the wedding of" is not "the wedding off". */
const REPEATED_LETTER = new RegExp(`\\b(${wording.unfolded})\\b|([a-z\u0621-\u064A])\\2+`, 'g')

/** People stretch letters and disagree on doubling them, so "Assalaam" and "asalam" must meet. */
function foldLetters(text: string): string {
  return foldArabicScript(text).replace(REPEATED_LETTER, '$1$2')
}

/** A message as patterns see it: folded words, question marks and emoji, each with a space on both sides. */
export function normaliseMessage(message: string): string {
  const plain = toLatinDigits(message.normalize('NFKD').toLowerCase())
    .replace(/i['’]ll/g, 'i will')
    .replace(/[\u0300-\u036F\u200B-\u200F'’‘`ʿʾ]/g, '')
    .replace(/[23579](?=[a-z]{2})|(?<=[a-z])[23579]/g, (digit) => ARABIZI[digit])
    .replace(/؟/g, '?')
  const tokens = foldLetters(plain).match(/[\p{L}\d]+|\?|\p{Extended_Pictographic}/gu) ?? []
  return ` ${tokens.join(' ')} `
}

const GROUPS: Record<string, string> = wording.groups

function expandGroups(pattern: string): string {
  return pattern.replace(/<(\w+)>/g, (_, name: string) => `(${expandGroups(GROUPS[name])})`)
}

/**
 * Patterns are regular expressions over whole words, in ordinary spelling, with these differences: `*` is the
 * rest of a word, ` ~ ` is a gap of up to three words, `^` and `$` are the ends of the message, and `<name>` is
 * one of the groups in `wording.json`.
 */
export function compilePatterns(patterns: readonly string[]): RegExp {
  const source = foldLetters(expandGroups(patterns.join('|')))
    .replace(/\^ /g, '(?<=^ )')
    .replace(/ \$/g, '(?= $)')
    .replace(/\*/g, '[^ ]*')
    .replace(/ ~ /g, ' (?:[^ ]+ ){0,3}')
    .replace(/\((?!\?)/g, '(?:')
  return new RegExp(` ${CLITICS}(?:${source})(?= )`, 'g')
}
