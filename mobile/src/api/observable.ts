export interface Subscribable<T> {
  get: () => T;
  /** Gives the function that stops listening. */
  subscribe: (listener: (value: T) => void) => () => void;
}

/** A value that lives outside React. Screens read it with `useObserved`. */
export class Observable<T> implements Subscribable<T> {
  private readonly listeners = new Set<(value: T) => void>();

  constructor(private value: T) {}

  get = (): T => this.value;

  subscribe = (listener: (value: T) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: T): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}
