import { Casing, MAX_WORD_LENGTH, ROOT } from '../lexicon/format'
import { FOLLOWER_COST_MASK, FOLLOWER_SHIFT, type History } from '../lexicon/NgramModel'
import type { Beam } from './Reached'
import { Shortlist } from './Shortlist'
import type { SlipModel } from './SlipModel'
import { WEIGHTS } from './weights'
import type { WordContext } from './WordContext'

const WHOLE_WORDS = 7
const COMPLETIONS = 6
/** How many of a beam's readings are tried with their last letter missed. */
const CUT_SHORT_READINGS = 6
/** Context seldom lowers a word's cost by more than this, beyond what a missed letter adds. */
const MOST_CONTEXT_GAIN = 20
/** How many of a beam's readings are completed, and how many nodes that may visit in all. */
const COMPLETED_READINGS = 6
const MAX_VISITS = 250
/** Past this weighted cost in context, a completion helps less than a fix of the letters typed so far. */
const LIKELY_COMPLETION = 70
/** A typed capital speaks for a name, though less so where a sentence starts. */
const NAME_FAVOUR = { opening: 8, inside: 25 }

/** A word, or two with a space between, that the user may mean. */
export interface Candidate {
  key: string
  /** The dictionary's node for each of its words, or NO_NODE. */
  words: number[]
  slipCost: number
  /** The slips and the cost in context together: lower is likelier. */
  score: number
}

export function candidateOf(context: WordContext, key: string, word: number, slipCost: number): Candidate {
  const score = slipCost + WEIGHTS[context.lexicon.lang].context * context.cost(key, word)
  return { key, words: [word], slipCost, score }
}

/** The dictionary words that the typed letters may be, if the word is finished. */
export function wholeWords(beam: Beam, context: WordContext, slips: SlipModel): Candidate[] {
  const { lexicon } = context
  const { missed, weights } = slips
  const shortlist = new Shortlist(WHOLE_WORDS)
  const trust = context.opensSentence || context.followsPause ? weights.trustAtOpening : weights.trustInside
  const offer = (word: number, slipCost: number) => {
    const cost = lexicon.cost(word)
    if (slipCost + weights.context * (cost - weights.mostLift) >= shortlist.limit) return
    const lift = Math.min(weights.mostLift, trust * (cost - context.packedCost(word)))
    shortlist.offer(word, slipCost, slipCost + weights.context * (cost - lift))
  }

  const { nodes, costs, size } = beam
  for (let index = 0; index < size; index++) if (lexicon.isOffered(nodes[index])) offer(nodes[index], costs[index])
  // The word's last letter may be the one that was missed.
  for (let index = 0; index < Math.min(size, CUT_SHORT_READINGS); index++) {
    const node = nodes[index]
    for (let child = lexicon.firstChild(node), end = lexicon.childrenEnd(node); child < end; child++) {
      if (costs[index] + weights.context * (lexicon.bestCost(child) - MOST_CONTEXT_GAIN) > shortlist.limit) break
      if (!lexicon.isOffered(child)) continue
      const code = lexicon.letterCode(child)
      offer(child, costs[index] + (code === lexicon.letterCode(node) ? weights.missedDouble : missed[code]))
    }
  }
  return toCandidates(shortlist, context)
}

/** The dictionary words that the typed letters may begin; with no letters typed, the likeliest next words. */
export function completions(beam: Beam, context: WordContext, isCapitalised: boolean): Candidate[] {
  const { lexicon, afterOne, afterTwo } = context
  const { ngrams } = lexicon
  const weights = WEIGHTS[lexicon.lang]
  const shortlist = new Shortlist(COMPLETIONS)
  let slipCost = 0
  let visits = 0
  /** The cost in context that a word must be under to make the shortlist. */
  const costLimit = () => Math.ceil((shortlist.limit - slipCost) / weights.context)
  const offer = (word: number) => shortlist.offer(word, slipCost, slipCost + weights.context * context.packedCost(word))

  const offerFollowers = (history: History, backoff: number, from: number, to: number) => {
    const { followers } = ngrams
    const costMask = FOLLOWER_COST_MASK
    let limit = costLimit() - backoff
    const beyond = to << FOLLOWER_SHIFT
    for (let place = ngrams.seek(history, from), { end } = history; place < end; place++) {
      const follower = followers[place]
      if (follower >= beyond) break
      if ((follower & costMask) >= limit) continue
      const word = follower >> FOLLOWER_SHIFT
      if (lexicon.isOffered(word)) offer(word)
      limit = costLimit() - backoff
    }
  }

  const offerCommonest = (node: number, depth: number) => {
    if (++visits > MAX_VISITS || depth > MAX_WORD_LENGTH) return
    for (let child = lexicon.firstChild(node), end = lexicon.childrenEnd(node); child < end; child++) {
      const limit = (shortlist.limit - slipCost) / weights.context - context.backoff
      if (lexicon.bestCost(child) >= limit) break
      if (lexicon.isOffered(child) && lexicon.cost(child) < limit) offer(child)
      offerCommonest(child, depth + 1)
    }
  }

  for (let index = 0; index < Math.min(beam.size, COMPLETED_READINGS); index++) {
    const node = beam.nodes[index]
    if (node === ROOT && beam.costs[index] > 0) continue
    slipCost = beam.costs[index] + weights.unfinished + Math.min(beam.costs[index], weights.unfinishedSlip)
    // A slip and an unfinished word together are worth a look only if the word could be a likely one here.
    if (index > 0 && costLimit() <= lexicon.bestCost(node) - weights.mostLift) continue
    const [from, to] = [lexicon.firstChild(node), lexicon.descendantsEnd(node)]
    if (afterTwo.end > 0) offerFollowers(afterTwo, 0, from, to)
    if (afterOne.end > 0) offerFollowers(afterOne, afterTwo.backoff, from, to)
    offerCommonest(node, 0)
  }
  const found = toCandidates(shortlist, context)
  const nameFavour = isCapitalised ? NAME_FAVOUR[context.opensSentence ? 'opening' : 'inside'] : 0
  for (const candidate of found) {
    if (lexicon.casing(candidate.words[0]) !== Casing.Lower) candidate.score -= nameFavour
    candidate.score += weights.unfinishedRare * Math.max(0, candidate.score - candidate.slipCost - LIKELY_COMPLETION)
  }
  return found
}

function toCandidates({ words, slipCosts, scores }: Shortlist, context: WordContext): Candidate[] {
  const weight = WEIGHTS[context.lexicon.lang].context
  return words.map((word, index) => {
    const { key, surplus } = context.readOut(word)
    return { key, words: [word], slipCost: slipCosts[index], score: scores[index] + weight * surplus }
  })
}
