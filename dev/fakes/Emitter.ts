import type { Unsubscribe } from '@/services';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly emit = (value: Value): void => {
    this.listeners.forEach((listener) => listener(value));
  };
}
