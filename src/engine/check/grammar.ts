import { capitalise, startsSentence } from '../text/sentences'
import type { LocalFix, Reason } from './issues'

interface Rule {
  reason: Reason
  /** What it matches is underlined, so context goes in lookarounds. */
  pattern: RegExp
  /** Null leaves the match alone. */
  fix(match: RegExpMatchArray, before: string): string | null
}

const ARABIC = '[\u0621-\u0652]'
const LETTER = `[A-Za-z\u00C0-\u024F\u0621-\u0652]`
/** With the letters of transliteration (ḥ, ʿ), of Urdu and of the mushaf. */
const IN_WORD = `[\\w'’\u00C0-\u036F\u0621-\u065F\u066E-\u06D3\u1E00-\u1EFF-]`
const START = `(?<!${IN_WORD})`
const END = `(?!${IN_WORD})`

const words = (source: string, flags = 'gi') => new RegExp(`${START}${source}${END}`, flags)
/** Matches `word` where one of `next` follows it. */
const followedBy = (word: string, next: string) => words(`(?:${word})(?= (?:${next})${END})`)
const inCaseOf = (typed: string, fixed: string) =>
  /^[^a-z]{2,}$/.test(typed) ? fixed.toUpperCase() : /^[A-Z]/.test(typed) ? capitalise(fixed) : fixed
const becomes = (fixed: string) => (match: RegExpMatchArray) => inCaseOf(match[0], fixed)

const PREPOSITION = 'to|of|for|with|at|from|in'
const AFTER_PREPOSITION = new RegExp(`\\b(?:${PREPOSITION}) $`, 'i')
const AFTER_DETERMINER = /\b(?:a|the|my|your|his|its|our|their) $/i
const CLAUSE_START =
  /(?:^|[.,!?\n] *|\b(?:if|when|because|but|so|that|think|guess|hope|know|sure|glad|maybe|ok|yes|yeah) )$/i
/** For a word that owns the next one only after a preposition: "for your never ending help". */
const unlessObject = (fixed: string) => (match: RegExpMatchArray, before: string) =>
  AFTER_PREPOSITION.test(before) ? null : inCaseOf(match[0], fixed)
/** For a word that may own the next one anywhere else in a clause: "that is your right", "winter and its cold". */
const asSubject = (fixed: string) => (match: RegExpMatchArray, before: string) =>
  CLAUSE_START.test(before) ? inCaseOf(match[0], fixed) : null

const AUXILIARY = 'is|are|was|were|have|has'
/** Other words are doubled on purpose: "had had", "very very", "he he", "شوي شوي". */
const NEVER_DOUBLED =
  `${PREPOSITION}|${AUXILIARY}|the|a|an|and|i|we|they|she|will|be|your|our|their|` +
  'في|من|على|إلى|الى|عن|مع|أن|هذا|هذه|التي|الذي'
/** Each ends at the first of the two: "what I asked for for Eid", "hand it in in time", "مَن مِن". */
const SOUND_DOUBLES = [
  new RegExp(`\\b(?:what|who|which|one) (?:i|you|he|she|it|we|they) (?:\\w+ )*(?:${PREPOSITION}|${AUXILIARY})$`, 'i'),
  /\b(?:it (?:is|was)|(?:log|sign|check|come|came|hand|drop|it|them) in|(?:spoke|spoken|talked|listened) to)$/i,
  /(?:^|[.،؟!\n] ?)من$/,
]
/** Neither takes in a word that may be read letter by letter: "a usb stick", "an mba". */
const VOWEL_SOUND = /^(?:hour|honest|hono|heir|[ai]|e(?![uw])|o(?!ne|nce|ui)|u(?:n[^ai]|[bcglmprs][^aeiou]+[aeiouy]))/
const CONSONANT_SOUND =
  /^(?![flmnrs][^aeiou].$)(?:[bcdfgj-np-tvwyz][a-z]*[aeiouy]|h(?:a|i(?!st)|u|ou[^r])|uni[fqtv]|us[eu]|eu|one$)/
/** After these, "a" is a letter or a label, as in "plan a is" or "a and b". */
const NEVER_AFTER_ARTICLE = /^(?:and|or|is|in|if|it|its|on|of|at|as|are|an|i|up|out|about|after|again|all)$/
/** Nobody owns these, so "your" or "its" before one is short for "you are" or "it is". */
const NOT_OWNED = 'a(?= (?!level|game))|an|the|not|so(?![ -]called)|too|gonna|going to'
const CLAUSE_END = '(?= *(?:[.,!?]|$))'
const ARABIC_FORM: Record<string, string> = { ',': '،', '?': '؟', ';': '؛' }

function fixArticle([, article, next]: RegExpMatchArray, before: string): string | null {
  const isLabel = article === 'A' && !startsSentence(before)
  if (isLabel || NEVER_AFTER_ARTICLE.test(next)) return null
  if (article.length === 1) return VOWEL_SOUND.test(next) ? `${article}n` : null
  // "an the" is a slip for "and the".
  return CONSONANT_SOUND.test(next) && !/^(?:the|then|they|we|you|she|my|so|but|to)$/.test(next) ? article[0] : null
}

/** Only what is wrong in every reading. Earlier rules win where two overlap. */
const RULES: Rule[] = [
  {
    reason: 'doubledWord',
    pattern: words(`(${NEVER_DOUBLED})(?: +\\1)+`),
    fix: ([, word], before) => (SOUND_DOUBLES.some((sound) => sound.test(before + word)) ? null : word),
  },
  {
    reason: 'modalOf',
    pattern: words(
      `((?:could|would|should|must|might)(?:n['’]?t)?) of(?! (?:course|necessity|the|a|his|its|Allah)\\b)`,
    ),
    fix: ([typed, modal], before) =>
      AFTER_DETERMINER.test(before) ? null : inCaseOf(typed, `${modal.replace(/nt$/i, "n't")} have`),
  },
  {
    reason: 'confusedWord',
    pattern: followedBy('your', `${NOT_OWNED}|always|never|late again|(?:welcome|late)${CLAUSE_END}`),
    fix: unlessObject("you're"),
  },
  {
    reason: 'confusedWord',
    pattern: followedBy('your', `welcome to|(?:ready|coming|right|wrong)${CLAUSE_END}`),
    fix: asSubject("you're"),
  },
  {
    reason: 'confusedWord',
    pattern: followedBy(
      "you['’]re",
      'own|message|letter|email|address|(?:name|house|phone|car|mum|mom|dad|mother|father|brother|sister|family) (?:is|was|has)',
    ),
    fix: becomes('your'),
  },
  {
    reason: 'confusedWord',
    pattern: followedBy(
      'its',
      `${NOT_OWNED}|been|my|your|time to|because|raining|snowing|just (?:a|an|the|that)|(?:ok|okay|me)${CLAUSE_END}`,
    ),
    fix: unlessObject("it's"),
  },
  {
    reason: 'confusedWord',
    pattern: followedBy(
      'its',
      'getting|(?:important|good|nice|hard|easy|better|possible) (?:to|that)|' +
        `(?:ok|okay|fine|cold|hot|late|ready|done)(?:${CLAUSE_END}| today| outside)`,
    ),
    fix: asSubject("it's"),
  },
  { reason: 'confusedWord', pattern: followedBy("it['’]s", 'own'), fix: becomes('its') },
  { reason: 'article', pattern: words(`([Aa]n?)(?= ([a-z]{2,})\\b)`, 'g'), fix: fixArticle },
  {
    reason: 'capital',
    pattern: words(`i(?:['’](?:m|ll|ve|d))?(?![.)]\\S|\\))`, 'g'),
    fix: ([word]) => capitalise(word),
  },
  { reason: 'spelling', pattern: words('alot'), fix: becomes('a lot') },
  { reason: 'spelling', pattern: words('noone'), fix: becomes('no one') },
  { reason: 'spelling', pattern: words('([وف]?)[اإ]نشاء(?= الله(?! لل))'), fix: ([, and]) => `${and}إن شاء` },
  // The rest cover no word, so that the word beside them can have a fix of its own.
  {
    reason: 'arabicPunctuation',
    pattern: new RegExp(`(?<=${ARABIC}) *([,?;]+)(?![-()A-Za-z])(?=(${ARABIC})?)`, 'g'),
    fix: ([, marks, next]) => marks.replace(/./g, (mark) => ARABIC_FORM[mark]) + (next ? ' ' : ''),
  },
  { reason: 'detachedWaw', pattern: new RegExp(`${START}(?<!حرف )و +(?=${ARABIC}{2})`, 'g'), fix: () => 'و' },
  {
    reason: 'spacing',
    pattern: new RegExp(`(?<=${LETTER}|\\d) +([,!?،؟]|\\.(?![.\\w])|\\.(?=[A-Z][a-z]))(?=(${LETTER})?)`, 'g'),
    fix: ([, mark, next]) => mark + (next ? ' ' : ''),
  },
  {
    reason: 'spacing',
    pattern: new RegExp(`(?<=${LETTER}{2})[,!?،؟؛](?=${LETTER}{2})`, 'g'),
    fix: ([mark]) => `${mark} `,
  },
  { reason: 'spacing', pattern: new RegExp(`(?<=${LETTER},?) {2,3}(?=${LETTER})`, 'g'), fix: () => ' ' },
]

const LOOK_BACK = 40

export function findGrammarFixes(text: string): LocalFix[] {
  return RULES.flatMap(({ reason, pattern, fix }) =>
    Array.from(text.matchAll(pattern)).flatMap((match) => {
      const start = match.index
      const replacement = fix(match, text.slice(Math.max(0, start - LOOK_BACK), start))
      return replacement === null ? [] : [{ start, end: start + match[0].length, replacement, reason }]
    }),
  )
}
