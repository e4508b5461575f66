import type { KeptWord, LearnedData, TypingMemory } from './types'

export class UserMemory implements TypingMemory {
  revision = 0
  private data: LearnedData = { words: [], pairs: [], seenOnce: [] }

  record(_kept: KeptWord): () => void {
    return () => {}
  }

  has(word: string): boolean {
    return this.data.words.some((learned) => learned.word.toLowerCase() === word.toLowerCase())
  }

  forget(word: string): void {
    this.load({ ...this.data, words: this.data.words.filter((learned) => learned.word !== word) })
  }

  forgetAll(): void {
    this.load({ words: [], pairs: [], seenOnce: [] })
  }

  toData(): LearnedData {
    return this.data
  }

  load(data: LearnedData): void {
    this.data = data
    this.revision++
  }
}
