import { readFileSync } from 'node:fs'

import type { Point } from '@/engine/layout/letterRows'
import { PAD, strokeOf } from '@/services/stickers/art/drawing'

/** The fonts that the app sets typed stickers in. */
export function readStickerFonts(): Uint8Array[] {
  return ['inter/600SemiBold/Inter_600SemiBold', 'noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold'].map(
    (file) => new Uint8Array(readFileSync(`node_modules/@expo-google-fonts/${file}.ttf`)),
  )
}

/** Looping strokes all over the pad, with touches about 6 points apart. The same every time. */
export function scribbles(strokeCount: number, touchesEach: number): Point[][] {
  return Array.from({ length: strokeCount }, (_, stroke) =>
    strokeOf(
      Array.from({ length: touchesEach }, (_, touch) => ({
        x: PAD.width * (0.5 + 0.42 * Math.sin(touch / 37 + stroke * 2.4) + 0.07 * Math.sin(touch / 5 + stroke)),
        y: PAD.height * (0.5 + 0.38 * Math.sin(touch / 23 + stroke * 1.1) + 0.11 * Math.cos(touch / 5 + stroke)),
      })),
    ),
  )
}

/** Wavy lines that almost touch, in a square: the most edges that were found to fit, and so the heaviest GIF. */
export function hatching(): Point[][] {
  return Array.from({ length: 23 }, (_, line) =>
    strokeOf(
      Array.from({ length: 45 }, (_, touch) => ({
        x: 5 + line * 9.7 + 3 * Math.sin(touch / 2) + Math.sin(line * touch),
        y: touch * 5,
      })),
    ),
  )
}
