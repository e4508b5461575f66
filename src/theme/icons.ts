import shapes from './iconShapes.json'
import { outlineSvg } from './outline'

/** To add one, list it in `scripts/icons/sources.ts` and run `npm run icons`. */
export type IconName = keyof typeof shapes

/** An icon as an SVG document, for react-native-svg's `SvgXml`. It is drawn in `currentColor`. */
export function iconSvg(name: IconName): string {
  return outlineSvg(shapes[name])
}
