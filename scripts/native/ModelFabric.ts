type Props = Record<string, unknown>

export interface ViewNode {
  tag: number
  props: Props
  children: ViewNode[]
  handle: object
}

/** Stands in for React Native's renderer: it keeps the tree of views and sends events to them. */
export class ModelFabric {
  private root: ViewNode[] = []
  private handler?: (target: object, type: string, event: object) => void
  private readonly laidOut = new WeakSet<object>()

  readonly manager = {
    createNode: (tag: number, _name: string, _root: number, props: Props, handle: object): ViewNode => ({
      tag,
      props: { ...props },
      children: [],
      handle,
    }),
    cloneNodeWithNewChildren: (node: ViewNode) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node: ViewNode, props: Props) => ({ ...node, props: { ...node.props, ...props } }),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: Props) => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
    completeRoot: (_root: number, children: ViewNode[]) => {
      this.root = children
      setImmediate(() => this.layOut())
    },
    registerEventHandler: (handler: ModelFabric['handler']) => (this.handler = handler),
    setIsJSResponder() {},
    dispatchCommand() {},
    measure() {},
    unstable_getCurrentEventPriority: () => 1,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
  }

  views(nodes = this.root): ViewNode[] {
    return nodes.flatMap((node) => [node, ...this.views(node.children)])
  }

  find(testID: string): ViewNode | undefined {
    return this.views().find((node) => node.props.testID === testID)
  }

  /** Lands one finger on the view, at a point measured from its top left. The result lifts it. */
  land(node: ViewNode, x: number, y: number, time: number): () => void {
    const finger = { identifier: 0, target: node.tag, pageX: x, pageY: y, locationX: x, locationY: y, timestamp: time }
    this.handler?.(node.handle, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] })
    const lifted = { ...finger, timestamp: time + 50 }
    return () => this.handler?.(node.handle, 'topTouchEnd', { ...lifted, touches: [], changedTouches: [lifted] })
  }

  private layOut(): void {
    for (const { props, handle } of this.views()) {
      if (!props.onLayout || this.laidOut.has(props)) continue
      this.laidOut.add(props)
      this.handler?.(handle, 'topLayout', { layout: { x: 0, y: 0, width: 390, height: props.height ?? 200 } })
    }
  }
}
