import { type Lang, langOfWord } from '../language'
import { compilePatterns, normaliseMessage } from './patterns'
import condolence from './templates/condolence.json'
import everyday from './templates/everyday.json'
import goodNews from './templates/goodNews.json'
import greetings from './templates/greetings.json'
import hardship from './templates/hardship.json'
import occasions from './templates/occasions.json'
import salamTemplates from './templates/salam.json'
import smallTalk from './templates/smallTalk.json'
import wording from './templates/wording.json'

interface ReplyTemplate {
  id: string
  /** One of greeting, eid, condolence and everyday. */
  category: string
  /** A cheerful situation does not count in a message that shows any unease: a denial, a "but", a "without". */
  isCheerful: boolean
  /** Both languages, since an English notice often holds Arabic. The syntax is that of `compilePatterns`. */
  triggerPatterns: string[]
  /** Where Arabic wording depends on gender, both forms are listed. */
  replies: Record<Lang, string[]>
  /** A sober way to return this greeting when the message is about something else, which may be sad. */
  opening?: Record<Lang, string>
}

export interface ReplyIdeas {
  /** The template's id, or `neutral` if none fits. */
  situation: string
  lang: Lang
  replies: string[]
}

const [salamReturned, salam] = salamTemplates
const SAD_TEMPLATES: ReplyTemplate[] = [...condolence, ...hardship]
const FEASTS: ReplyTemplate[] = occasions

/** The first match wins, so grief and bad news outrank the greeting or the Eid wish that they come with. */
export const TEMPLATES: ReplyTemplate[] = [
  ...SAD_TEMPLATES,
  ...FEASTS,
  ...goodNews,
  ...everyday,
  ...greetings,
  ...salamTemplates,
  ...smallTalk,
]

/** Greetings that open a message on any subject. Each is the situation only if little else is said. */
const GREETINGS = TEMPLATES.filter((template) => template.opening || template === salamReturned)
const WORDS_BESIDE_GREETING = 2

/** How much of a clipboard is looked at, which keeps a huge one cheap. */
const READ_LIMIT = 3000
const MOST_REPLIES = 5
const LINK = /(?:https?:\/\/|www\.)\S+/gi
const CLAUSE_END = /[.,!?،؟\n]/

const HARMLESS = compilePatterns(wording.harmless)
const UNEASE = compilePatterns(wording.unease)
const WISHES = compilePatterns(wording.wishes)
const GREETING_WORDS = compilePatterns([wording.greetingWords])
const FORMULA_WORDS = new Set(normaliseMessage(wording.formulaWords).split(' '))

const triggers = new Map<ReplyTemplate, RegExp>()

function triggerOf(template: ReplyTemplate): RegExp {
  const trigger = triggers.get(template) ?? compilePatterns(template.triggerPatterns)
  triggers.set(template, trigger)
  return trigger
}

function mentions(template: ReplyTemplate, text: string): boolean {
  return text.search(triggerOf(template)) >= 0
}

/** Whether a text goes on from its greetings to news that no pattern knows, and that may be bad. */
function saysMore(text: string): boolean {
  const rest = [...GREETINGS.map(triggerOf), GREETING_WORDS].reduce((left, words) => left.replace(words, ''), text)
  return rest.split(' ').filter(langOfWord).length > WORDS_BESIDE_GREETING
}

/** A feast's greeting comes with wishes of any length, so only a clause that wishes nothing counts as news. */
function tellsNews(message: string): boolean {
  return message
    .split(CLAUSE_END)
    .map(normaliseMessage)
    .some((clause) => clause.search(WISHES) < 0 && saysMore(clause))
}

function situationOf(text: string, message: string): ReplyTemplate | undefined {
  const isUneasy = text.search(UNEASE) >= 0
  return TEMPLATES.find((template) => {
    if ((template.isCheerful && isUneasy) || !mentions(template, text)) return false
    if (!GREETINGS.includes(template)) return true
    return !(FEASTS.includes(template) ? tellsNews(message) : saysMore(text))
  })
}

/** English writers quote Arabic formulas and Arabic writers borrow English words, so formulas carry no vote. */
function languageOf(text: string): Lang | null {
  const words = text.split(' ')
  const english = words.filter((word) => langOfWord(word) === 'en').length
  const arabic = words.filter((word) => langOfWord(word) === 'ar')
  if (arabic.length === 0) return english > 0 ? 'en' : null
  return english > Math.max(1, arabic.filter((word) => !FORMULA_WORDS.has(word)).length) ? 'en' : 'ar'
}

/** The greetings to return before the rest is answered. Sad news gets comfort only. */
function greetingsOwed(situation: ReplyTemplate | undefined, text: string): ReplyTemplate[] {
  if (situation && SAD_TEMPLATES.includes(situation)) return []
  const owesSalam = situation !== salam && mentions(salam, text) && !mentions(salamReturned, text)
  const other = situation?.opening
    ? undefined
    : TEMPLATES.find((template) => template.opening && template !== salam && mentions(template, text))
  return [...(owesSalam ? [salam] : []), ...(other ? [other] : [])]
}

/** Three to five replies in the message's language, or in `fallbackLang` if it has no words. */
export function suggestReplies(message: string, fallbackLang: Lang): ReplyIdeas {
  const read = message.slice(0, READ_LIMIT).replace(LINK, ' ')
  const whole = normaliseMessage(read)
  const lang = languageOf(whole) ?? fallbackLang
  const text = whole.replace(HARMLESS, ' _')
  const template = situationOf(text, read)
  const openings = greetingsOwed(template, text).flatMap(({ opening }) => opening?.[lang] ?? [])
  const replies = [...openings, ...(template?.replies ?? wording.neutral)[lang]].slice(0, MOST_REPLIES)
  return { situation: template?.id ?? 'neutral', lang, replies }
}
