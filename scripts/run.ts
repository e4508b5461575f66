// Usage: tsx scripts/run.ts ENTRY [--jitless] [ARGUMENTS]
import { JITLESS_FLAGS, runBundled } from './support/runBundled'

const [entry, ...args] = process.argv.slice(2)
process.exitCode = runBundled(
  entry,
  args.includes('--jitless') ? JITLESS_FLAGS : [],
  args.filter((arg) => arg !== '--jitless'),
)
