import {
  BEST_SHIFT,
  Casing,
  CASING_SHIFT,
  CHILD_SHIFT,
  COST_SHIFT,
  HAS_CHILDREN,
  LAST_SIBLING,
  MAX_COST,
} from '@/engine/lexicon/format'

import { type Entry, isOffered, packedCost, type Vocabulary } from './vocabulary'

interface Branch {
  key: string
  best: number
  children: Branch[]
}

export function casingOf(key: string, spelling: string): Casing {
  if (spelling === key) return Casing.Lower
  if (spelling === key[0].toUpperCase() + key.slice(1)) return Casing.Initial
  return spelling === key.toUpperCase() ? Casing.Upper : Casing.Mixed
}

/** The `edges` and `nodes` sections, and the node of each word. */
export function packTrie(vocabulary: Vocabulary, alphabet: string) {
  const edges: number[] = []
  const nodes: number[] = []
  const nodeOf = new Map<string, number>()

  const place = (siblings: Branch[]) => {
    const first = edges.length
    siblings.forEach(({ key, best, children }, index) => {
      const flags = (children.length > 0 ? HAS_CHILDREN : 0) | (index === siblings.length - 1 ? LAST_SIBLING : 0)
      edges.push((best << BEST_SHIFT) | flags | alphabet.indexOf(key.slice(-1)))
      nodes.push(wordBits(key, vocabulary.get(key)))
    })
    siblings.forEach(({ key, children }, index) => {
      if (vocabulary.has(key)) nodeOf.set(key, first + index)
      nodes[first + index] |= edges.length << CHILD_SHIFT
      place(children)
    })
  }
  place([growTrie(vocabulary)])
  if (edges.length >= 2 ** (32 - CHILD_SHIFT))
    throw new Error(`A trie of ${edges.length} nodes does not fit the format.`)
  return { edges, nodes, nodeOf }
}

function growTrie(vocabulary: Vocabulary): Branch {
  const branches = new Map<string, Branch>()
  for (const [word, entry] of vocabulary) {
    const cost = isOffered(entry) ? packedCost(entry.probability) : MAX_COST
    let parent: Branch | undefined
    for (let length = 0; length <= word.length; length++) {
      const key = word.slice(0, length)
      let branch = branches.get(key)
      if (!branch) {
        branches.set(key, (branch = { key, best: cost, children: [] }))
        parent?.children.push(branch)
      }
      branch.best = Math.min(branch.best, cost)
      parent = branch
    }
  }
  for (const { children } of branches.values()) children.sort((a, b) => a.best - b.best || (a.key < b.key ? -1 : 1))
  return [...branches.values()][0]
}

function wordBits(key: string, entry: Entry | undefined): number {
  if (!entry) return 0
  return (packedCost(entry.probability) << COST_SHIFT) | (casingOf(key, entry.spelling) << CASING_SHIFT) | entry.kind
}
