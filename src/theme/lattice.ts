const TILE = 48
const CENTRE = TILE / 2

/** Two squares crossed at 45°, as one outline whose points reach `radius` from the tile's centre. */
function eightPointStar(radius: number): string {
  const notch = (radius * Math.SQRT1_2) / Math.cos(Math.PI / 8)
  const corners = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 === 0 ? radius : notch
    const angle = (index * Math.PI) / 8
    return `${(CENTRE + reach * Math.cos(angle)).toFixed(2)} ${(CENTRE + reach * Math.sin(angle)).toFixed(2)}`
  })
  return `M${corners.join('L')}Z`
}

/** The ornament on banners: `path` is one tile, to be stroked in the dark scheme's accent and repeated. */
export const LATTICE = { tile: TILE, path: eightPointStar(CENTRE) + eightPointStar(11), strokeWidth: 1, opacity: 0.16 }
