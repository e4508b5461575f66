import type { Frame } from '@/engine/layout/frame'

export interface PanelProps {
  frame: Pick<Frame, 'height' | 'isLandscape'>
  onClose(): void
}
