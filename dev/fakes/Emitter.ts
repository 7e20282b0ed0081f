import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class Emitter<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  subscribe = (listener: (value: T) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: T): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}
