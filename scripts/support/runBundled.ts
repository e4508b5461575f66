import { spawnSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import path from 'node:path'

import { buildSync } from 'esbuild'

/**
 * Runs a script as plain JavaScript in a process of its own and returns its exit code. A TypeScript loader in
 * that process would need WebAssembly, which `--jitless` removes, and would distort its timings and memory.
 */
export function runBundled(entry: string, nodeFlags: string[], args: string[]): number {
  const outfile = path.resolve('node_modules/.cache/scripts', `${path.parse(entry).name}-${process.pid}.cjs`)
  buildSync({ entryPoints: [entry], outfile, bundle: true, platform: 'node', packages: 'external' })
  try {
    return spawnSync(process.execPath, [...nodeFlags, outfile, ...args], { stdio: 'inherit' }).status ?? 1
  } finally {
    rmSync(outfile)
  }
}

/** V8 without its compilers, as a stand-in for Hermes. */
export const JITLESS_FLAGS = ['--jitless', '--no-expose-wasm']
