import { LANGS, type Lang } from '@/engine/language'
import {
  Casing,
  CLASS_BITS,
  HEADER_BYTES,
  MAGIC,
  paddedBytes,
  SECTION_NAMES,
  type SectionName,
  SECTIONS,
  SENTENCE_START,
  VERSION,
} from '@/engine/lexicon/format'
import { hashText } from '@/engine/lexicon/lookup'
import { BACKOFF_BIAS, FOLLOWER_SHIFT } from '@/engine/lexicon/NgramModel'

import { letterTable } from './letterTable'
import type { NgramBuilder } from './ngrams'
import { casingOf, packTrie } from './packTrie'
import { START } from './sphinx'
import { packedCost, type Vocabulary } from './vocabulary'
import type { Classes } from './wordClasses'

export interface LanguageData {
  lang: Lang
  vocabulary: Vocabulary
  /** Already pruned. */
  model: NgramBuilder
  classes: Classes
  /** For each letter table, words like those that people mean although no list has them. */
  novelWords: string[][]
  texts: Map<string, string>
}

export function packLexicon({ lang, vocabulary, model, classes, novelWords, texts }: LanguageData): Uint8Array {
  const alphabet = `\0${[...new Set([...vocabulary.keys()].join(''))].sort().join('')}`
  const { edges, nodes, nodeOf } = packTrie(vocabulary, alphabet)
  const mixedSpellings = [...vocabulary]
    .filter(([key, { spelling }]) => casingOf(key, spelling) === Casing.Mixed)
    .map(([key, { spelling }]): [string, string] => [key, spelling])
  return writeSections(lang, {
    alphabet: utf16(alphabet),
    edges,
    nodes,
    ...packNgrams(model, nodeOf.set(START, SENTENCE_START), nodes.length),
    wordClasses: [...classes.ofWords]
      .map(([word, [first, second]]) => (((Number(nodeOf.get(word)) << CLASS_BITS) | first) << CLASS_BITS) | second)
      .sort((a, b) => a - b),
    classCosts: classes.costs,
    letterCosts: novelWords.flatMap((words) => letterTable(alphabet, words)),
    ...packTexts([...texts, ...mixedSpellings]),
  })
}

function packNgrams(model: NgramBuilder, nodeOf: Map<string, number>, nodeCount: number) {
  const historyKeys: number[] = []
  const histories: number[] = []
  const followers: number[] = []
  const inNodeOrder = (words: Iterable<string>) =>
    [...words]
      .flatMap((word) => (nodeOf.has(word) ? [{ word, node: Number(nodeOf.get(word)) }] : []))
      .sort((a, b) => a.node - b.node)

  // Each history that is packed queues those one word longer, which keeps the keys in order.
  const queue = inNodeOrder(model.ngrams.keys()).map(({ word, node }) => ({ history: word, key: node }))
  for (const { history, key } of queue) {
    const probabilities = model.ngrams.get(history)
    if (!probabilities) continue
    historyKeys.push(key)
    histories.push((followers.length << FOLLOWER_SHIFT) | packedCost(model.backoff(history), BACKOFF_BIAS))
    for (const { word, node } of inNodeOrder(probabilities.keys())) {
      queue.push({ history: `${history} ${word}`, key: nodeCount + followers.length })
      followers.push((node << FOLLOWER_SHIFT) | packedCost(Number(probabilities.get(word))))
    }
  }
  histories.push(followers.length << FOLLOWER_SHIFT)
  return { historyKeys, histories, followers }
}

function packTexts(entries: [string, string][]) {
  const hashed = entries.map(([key, text]) => ({ hash: hashText(key), text })).sort((a, b) => a.hash - b.hash)
  const textKeys = hashed.map(({ hash }) => hash)
  if (new Set(textKeys).size < textKeys.length) throw new Error('Two keys in the table of texts share a hash.')
  const textStarts = [0]
  hashed.forEach(({ text }, index) => textStarts.push(textStarts[index] + text.length))
  return { textKeys, textStarts, texts: utf16(hashed.map(({ text }) => text).join('')) }
}

function writeSections(lang: Lang, sections: Record<SectionName, number[]>): Uint8Array {
  const counts = SECTION_NAMES.map((name) => sections[name].length)
  const sizes = SECTION_NAMES.map((name, index) => paddedBytes(name, counts[index]))
  const buffer = new ArrayBuffer(sizes.reduce((sum, size) => sum + size, HEADER_BYTES))
  new Uint32Array(buffer).set([MAGIC, VERSION, LANGS.indexOf(lang), ...counts])
  let offset = HEADER_BYTES
  SECTION_NAMES.forEach((name, index) => {
    new SECTIONS[name](buffer, offset, counts[index]).set(sections[name])
    offset += sizes[index]
  })
  return new Uint8Array(buffer)
}

function utf16(text: string): number[] {
  return text.split('').map((unit) => unit.charCodeAt(0))
}
