// Reads cases as JSON Lines on standard input and prints one result a line. See docs/replay.md.
import { createInterface } from 'node:readline'

import { type ReplayResult, validateCase } from './cases'
import { runCase } from './runCase'

async function answer(line: string): Promise<ReplayResult> {
  let id: string | null = null
  try {
    // Other languages write a missing field as null.
    const value = JSON.parse(line, (_name, field) => field ?? undefined)
    id = value?.id ?? null
    return await runCase(validateCase(value))
  } catch (error) {
    return { id, error: error instanceof Error ? error.message : String(error) }
  }
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') console.log(JSON.stringify(await answer(line.trim())))
  }
}

void main()
