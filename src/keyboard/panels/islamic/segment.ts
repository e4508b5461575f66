import type { ReactNode } from 'react'

interface HeaderOptions {
  /** The segment's own controls, which go under the header, or into it in landscape. */
  tools?: ReactNode
  /** Leaves out the header's backspace, which deletes from the chat and not from the query. */
  isTyping?: boolean
}

export interface SegmentProps {
  isLandscape: boolean
  header(options?: HeaderOptions): ReactNode
}
