/** A value outside React that components read with `useSyncExternalStore`. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    this.value = value;
    this.listeners.forEach(listener => listener());
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
