import { Kind, NO_NODE } from '../lexicon/format'
import type { Lexicon } from '../lexicon/Lexicon'

/** What each part adds to its stem's cost, and the least that a form costs if the dictionary has no room for it. */
const ATTACHED = {
  conjunction: 22,
  preposition: 36,
  tense: 28,
  pronoun: 39,
  /** One pronoun in place of another that the stem is known to take. */
  otherPronoun: 24,
  ending: 38,
  unverifiedStem: 11,
  least: 144,
}
const MIN_STEM = 3

const CONJUNCTION = /^[وف]/
const PREPOSITIONS = 'ب ل ك ع ال بال كال لل عال هال ما يا'.split(' ')
/** Marks of tense and negation, standard and dialect, which only come before a verb's mark of person. */
const TENSES = 'س ه ح غ م'.split(' ')
const PERSONS = 'اأتنيب'
const LONGEST_PARTICLES = 4
const ARTICLE = /[ال]ل$/
const PRONOUNS = 'ني ي كي كم كو كن كما ك هما ها هم هن ه نا'.split(' ')
const TELLING_PRONOUNS = ['ه', 'ها', 'هم', 'ك']
const PRONOUN = new RegExp(`(${PRONOUNS.join('|')})$`)
/** Plurals, the dialects' negation, and "to" with its pronoun, which they write onto the verb. */
const OTHER_ENDINGS = 'و وا ون ش كش هاش لي لك لو له لها لنا لكم لكن لكو لهم'.split(' ')
const LONGEST_ENDING = 3
/** Letters that only end a word. */
const FINAL_LETTERS = 'ةى'

/** The cost of a word as a dictionary word with particles or a pronoun attached; Infinity if it is none. */
export function attachedCost(key: string, lexicon: Lexicon): number {
  let best = Infinity
  for (let start = 0; start <= LONGEST_PARTICLES && start + MIN_STEM <= key.length; start++) {
    const particles = key.slice(0, start)
    const added = particlesCost(particles, key[start])
    if (added === Infinity) continue
    const shortest = ARTICLE.test(particles) ? key.length : Math.max(start + MIN_STEM, key.length - LONGEST_ENDING)
    let parent = lexicon.walk(key.slice(start, shortest - 1))
    for (let end = shortest; end <= key.length && parent !== NO_NODE; end++) {
      const last = key[end - 1]
      const stem = lexicon.walk(last, parent)
      const ending = key.slice(end)
      const isPronoun = PRONOUNS.includes(ending) && !FINAL_LETTERS.includes(last)
      // An insult with something attached is still one, and must not become a fix.
      if (lexicon.kind(stem) === Kind.Blocked && (isPronoun || ending === '')) return Infinity
      if (isPronoun) best = Math.min(best, added + withPronounCost(stem, last === 'ت' ? parent : NO_NODE, lexicon))
      else if (ending === '' && start > 0) best = Math.min(best, added + stemCost(stem, lexicon))
      else if (OTHER_ENDINGS.includes(ending) && !FINAL_LETTERS.includes(last)) {
        best = Math.min(best, added + ATTACHED.ending + stemCost(stem, lexicon))
      }
      parent = stem
    }
  }
  return Math.max(best, ATTACHED.least)
}

/** Whether two words are one stem with different pronouns. */
export function differInPronoun(word: string, other: string): boolean {
  const stem = word.replace(PRONOUN, '')
  return (
    stem !== word && stem.length >= MIN_STEM && other.startsWith(stem) && PRONOUNS.includes(other.slice(stem.length))
  )
}

function particlesCost(particles: string, next: string): number {
  const rest = particles.replace(CONJUNCTION, '')
  const cost = rest === particles ? 0 : ATTACHED.conjunction
  if (rest === '') return cost
  if (PREPOSITIONS.includes(rest)) return cost + ATTACHED.preposition
  return TENSES.includes(rest) && PERSONS.includes(next) ? cost + ATTACHED.tense : Infinity
}

/** Some stems are words only with a pronoun (عافاك). Before one, ة is written ت: `feminine` is the node before that. */
function withPronounCost(stem: number, feminine: number, lexicon: Lexicon): number {
  let best = Math.min(stemCost(stem, lexicon), stemCost(lexicon.walk('ة', feminine), lexicon)) + ATTACHED.pronoun
  for (const pronoun of TELLING_PRONOUNS) {
    best = Math.min(best, stemCost(lexicon.walk(pronoun, stem), lexicon) + ATTACHED.otherPronoun)
  }
  return best
}

function stemCost(word: number, lexicon: Lexicon): number {
  const kind = lexicon.kind(word)
  if (kind < Kind.Attested) return Infinity
  return lexicon.cost(word) + (kind === Kind.Attested ? ATTACHED.unverifiedStem : 0)
}
