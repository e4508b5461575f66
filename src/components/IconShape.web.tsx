import type { IconShapeProps } from './IconShape'

/** The browser parses the SVG itself. As components, its shapes would be a third of each row of a long list. */
export function IconShape({ svg, size, color, isMirrored }: IconShapeProps) {
  const style = { display: 'flex', flex: 'none', width: size, height: size, color, scale: isMirrored ? '-1 1' : 'none' }
  return <span aria-hidden style={style} dangerouslySetInnerHTML={{ __html: svg }} />
}
