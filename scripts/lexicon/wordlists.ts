import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import type { Lang } from '@/engine/language'

export interface ListLine {
  text: string
  words: string[]
  /** 0 for the commonest. */
  tier: number
}

/** The lines of every list of ours whose file name starts with `name`. */
export function readLists(lang: Lang, name: string): ListLine[] {
  const folder = path.resolve('wordlists', lang)
  const files = readdirSync(folder).filter((file) => file.startsWith(name))
  return files.sort().flatMap((file) => parseList(readFileSync(path.join(folder, file), 'utf8')))
}

export function readListedWords(lang: Lang, name: string): Set<string> {
  return new Set(readLists(lang, name).flatMap((line) => line.words))
}

function parseList(content: string): ListLine[] {
  const lines: ListLine[] = []
  let tier = 0
  for (const text of content.split('\n').map((line) => line.trim())) {
    if (text.startsWith('@tier ')) tier = Number(text.slice('@tier '.length)) - 1
    else if (text && !text.startsWith('#')) lines.push({ text, words: text.split(/\s+/), tier })
  }
  return lines
}
