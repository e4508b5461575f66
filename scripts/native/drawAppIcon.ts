// Draws the pictures in `assets/`.
import { writeFileSync } from 'node:fs'

import { Resvg } from '@resvg/resvg-js'

import { PALETTES } from '@/theme/palette'

const SIZE = 1024
const { banner, onBanner, bannerAmber } = PALETTES.light

/** A dome on two rows of keys, in a 100-unit square around the origin. */
function mark(ink: string, highlight: string): string {
  const key = (x: number, y: number, width: number, fill: string) =>
    `<rect x="${x}" y="${y}" width="${width}" height="15" rx="3.5" fill="${fill}"/>`
  const dome = `<path fill="${ink}" d="M0-50C-6-36-34-32-34-9c0 6 2 11 5 15h58c3-4 5-9 5-15C34-32 6-36 0-50Z"/>`
  const letters = [0, 1, 2, 3, 4].map((column) => key(-47.5 + column * 20, 11, 15, ink))
  return [dome, ...letters, key(-47.5, 31, 15, ink), key(-27.5, 31, 55, highlight), key(32.5, 31, 15, ink)].join('')
}

/** `share` is how much of the picture's width the mark takes. */
function draw(file: string, content: string, share: number, background?: string): void {
  const half = 50 / share
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">${content}</svg>`
  const picture = new Resvg(svg, { background, fitTo: { mode: 'width', value: SIZE } }).render()
  writeFileSync(`assets/${file}`, picture.asPng())
}

draw('icon.png', mark(onBanner, bannerAmber), 0.64, banner)
// Android's launcher and splash crop to a circle, and tint the same shape for themed icons.
draw('mark.png', mark(onBanner, bannerAmber), 0.44)
