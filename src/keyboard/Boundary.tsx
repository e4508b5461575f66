import { Component, type ReactNode } from 'react'

interface Props {
  /** Shown in place of children that have thrown. */
  fallback: ReactNode
  children: ReactNode
}

/** Keeps a fault in a panel or strip away from the keys. It reports nothing, as an error may quote typed text. */
export class Boundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  override render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children
  }
}
