// Usage: npm run icons. Writes the app's icon shapes, and pictures of the keyboard's icons, which has no SVG.
import { readFileSync, writeFileSync } from 'node:fs'

import { Resvg } from '@resvg/resvg-js'

import { LATTICE } from '@/theme/lattice'
import { outlineSvg } from '@/theme/outline'

import { APP_ICONS, KEYBOARD_ICONS, OWN_ICONS } from './sources'

/** Sharp at 28 points on a 3× screen. */
const ICON_PIXELS = 84

function lucideShapes(name: string): string {
  const file = readFileSync(`node_modules/lucide-static/icons/${name}.svg`, 'utf8')
  return file.replace(/^[^]*?<svg[^>]*>|<\/svg>/g, '').replace(/\s*\n\s*/g, '')
}

function pngUri(svg: string, pixels: number): string {
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels }, font: { loadSystemFonts: false } })
  return `data:image/png;base64,${picture.render().asPng().toString('base64')}`
}

function writeJson(path: string, value: Record<string, string>): void {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`)
}

const lucide = [...KEYBOARD_ICONS, ...APP_ICONS].sort().map((name) => [name, lucideShapes(name)])
const shapes: Record<string, string> = { ...Object.fromEntries(lucide), ...OWN_ICONS }
writeJson('src/theme/iconShapes.json', shapes)

const pictures = [...KEYBOARD_ICONS, ...Object.keys(OWN_ICONS)].map((name) => [
  name,
  pngUri(outlineSvg(shapes[name]), ICON_PIXELS),
])
writeJson('src/keyboard/parts/iconPictures.json', {
  ...Object.fromEntries(pictures),
  lattice: pngUri(outlineSvg(`<path d="${LATTICE.path}"/>`, LATTICE.tile, LATTICE.strokeWidth), LATTICE.tile * 3),
})
