/** A value that tells its subscribers when it is replaced, in the shape that `useSyncExternalStore` takes. */
export class Observable<State> {
  private readonly listeners = new Set<() => void>()

  constructor(private state: State) {}

  readonly getState = (): State => this.state

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  protected setState(state: State): void {
    this.state = state
    this.listeners.forEach((listener) => listener())
  }
}
