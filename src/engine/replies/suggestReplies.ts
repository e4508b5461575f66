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

export interface ReplyTemplate {
  id: string
  /** One of greeting, eid, condolence and everyday. */
  category: string
  /** A cheerful situation does not count when it is denied: "we are not getting married". */
  isCheerful: boolean
  /** Both languages, since an English notice often holds Arabic. The syntax is that of `compilePatterns`. */
  triggerPatterns: string[]
  /** Where Arabic wording depends on gender, both forms are listed. */
  replies: Record<Lang, string[]>
}

export interface ReplyIdeas {
  /** The template's id, or `neutral` if none fits. */
  situation: string
  lang: Lang
  replies: string[]
}

const [salamReturned, salam] = salamTemplates
const SAD_TEMPLATES: ReplyTemplate[] = [...condolence, ...hardship]

/** The first match wins, so grief and bad news outrank the greeting or the Eid wish that they come with. */
export const TEMPLATES: ReplyTemplate[] = [
  ...SAD_TEMPLATES,
  ...occasions,
  ...goodNews,
  ...everyday,
  ...greetings,
  ...salamTemplates,
  ...smallTalk,
]

/** How much of a clipboard is looked at, which keeps a huge one cheap. */
const READ_LIMIT = 3000
const MOST_REPLIES = 5
const LINK = /(?:https?:\/\/|www\.)\S+/gi

const HARMLESS = compilePatterns(wording.harmless)
const NEGATION = compilePatterns([wording.negation])
const FORMULA_WORDS = new Set(normaliseMessage(wording.formulaWords).split(' '))

const triggers = new Map<ReplyTemplate, RegExp>()

function fits(template: ReplyTemplate, text: string): boolean {
  const trigger = triggers.get(template) ?? compilePatterns(template.triggerPatterns)
  triggers.set(template, trigger)
  const at = text.search(trigger)
  return at >= 0 && !(template.isCheerful && text.slice(0, at + 1).search(NEGATION) >= 0)
}

/** English writers quote Arabic formulas and Arabic writers borrow English words, so formulas carry no vote. */
function languageOf(text: string): Lang | null {
  const words = text.split(' ')
  const english = words.filter((word) => langOfWord(word) === 'en').length
  const arabic = words.filter((word) => langOfWord(word) === 'ar')
  if (arabic.length === 0) return english > 0 ? 'en' : null
  return english > Math.max(1, arabic.filter((word) => !FORMULA_WORDS.has(word)).length) ? 'en' : 'ar'
}

/** A salam is returned first, except with sad news, where only comfort is offered. */
function owesSalam(template: ReplyTemplate | undefined, text: string): boolean {
  if (template && (SAD_TEMPLATES.includes(template) || template === salam)) return false
  return fits(salam, text) && !fits(salamReturned, text)
}

/** Three to five replies in the message's language, or in `fallbackLang` if it has no words. */
export function suggestReplies(message: string, fallbackLang: Lang): ReplyIdeas {
  const whole = normaliseMessage(message.slice(0, READ_LIMIT).replace(LINK, ' '))
  const lang = languageOf(whole) ?? fallbackLang
  const text = whole.replace(HARMLESS, ' _')
  const template = TEMPLATES.find((candidate) => fits(candidate, text))
  const opening = owesSalam(template, text) ? salam.replies[lang].slice(0, 1) : []
  const replies = [...opening, ...(template?.replies ?? wording.neutral)[lang]].slice(0, MOST_REPLIES)
  return { situation: template?.id ?? 'neutral', lang, replies }
}
