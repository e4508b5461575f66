import { execFileSync } from 'node:child_process'
import { copyFileSync, cpSync, mkdirSync, rmSync } from 'node:fs'
import path from 'node:path'

import { FONTS } from '@/theme/fonts'

import { DATA_FOLDER } from '../support/assets'

export const PLATFORMS = ['ios', 'android'] as const
export type Platform = (typeof PLATFORMS)[number]

export const KEYBOARD_BUNDLE = 'keyboard.jsbundle'
export const KEYBOARD_FONTS = [...Object.values(FONTS.latin), FONTS.dua, FONTS.quran]

/** Runs Expo's command line offline, and throws its output if it fails. */
export function expo(args: string[], env: Record<string, string>, cwd = '.'): string {
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

/** Always a release bundle: without Full Access the iOS keyboard has no route to a development server. */
export function bundle(entry: 'app' | 'keyboard', platform: Platform, output: string, options: string[]): void {
  const isKeyboard = entry === 'keyboard'
  const source = ['--entry-file', path.resolve(isKeyboard ? 'index.keyboard.ts' : 'index.ts'), '--platform', platform]
  mkdirSync(path.dirname(output), { recursive: true })
  expo(['export:embed', ...source, '--dev', 'false', '--bundle-output', output, ...options], {
    KEYBOARD_BUNDLE: isKeyboard ? '1' : '0',
  })
}

/** `Inter_500Medium` is at `@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf`. */
function fontFile(name: string): string {
  const [family, weight] = name.split('_')
  const packageName = family.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase()
  return path.join('node_modules/@expo-google-fonts', packageName, weight, `${name}.ttf`)
}

/** Puts all that a shell loads into `folder`: the Hermes bytecode, `data/` and `fonts/`. */
export function packKeyboard(platform: Platform, folder: string): void {
  // With a source map, Hermes leaves its debugging tables out of the bytecode.
  const sourceMap = path.resolve('node_modules/.cache', `keyboard.${platform}.map`)
  mkdirSync(path.dirname(sourceMap), { recursive: true })
  bundle('keyboard', platform, path.join(folder, KEYBOARD_BUNDLE), ['--bytecode', '--sourcemap-output', sourceMap])

  const [data, fonts] = ['data', 'fonts'].map((name) => path.join(folder, name))
  for (const stale of [data, fonts]) rmSync(stale, { recursive: true, force: true })
  cpSync(DATA_FOLDER, data, { recursive: true })
  mkdirSync(fonts)
  for (const name of KEYBOARD_FONTS) copyFileSync(fontFile(name), path.join(fonts, `${name}.ttf`))
}
