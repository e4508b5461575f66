import { View } from 'react-native'
import { SvgXml } from 'react-native-svg'

export interface IconShapeProps {
  /** One of our own SVG documents, drawn in `currentColor`. */
  svg: string
  size: number
  color: string
  isMirrored: boolean
}

const MIRRORED = { transform: [{ scaleX: -1 }] }

export function IconShape({ svg, size, color, isMirrored }: IconShapeProps) {
  return (
    <View aria-hidden style={isMirrored && MIRRORED}>
      <SvgXml xml={svg} width={size} height={size} color={color} />
    </View>
  )
}
