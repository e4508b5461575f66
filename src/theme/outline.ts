/** Wraps shapes in an SVG document that strokes them in `currentColor`. The defaults are those of an icon. */
export function outlineSvg(shapes: string, size = 24, strokeWidth = 1.8): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" fill="none" stroke="currentColor" ` +
    `stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`
  )
}
