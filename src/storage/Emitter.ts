import type { Unsubscribe } from './types';

export type ErrorHandler = (error: unknown) => void;

/**
 * Delivers values in order, also when a listener emits. A listener that throws
 * is reported to `onError`, so that it cannot prevent a save.
 */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();
  private readonly queue: Value[] = [];

  constructor(private readonly onError: ErrorHandler) {}

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    this.queue.push(value);
    if (this.queue.length > 1) {
      return;
    }
    while (this.queue.length > 0) {
      for (const listener of [...this.listeners]) {
        try {
          listener(this.queue[0]);
        } catch (error) {
          this.onError(error);
        }
      }
      this.queue.shift();
    }
  }
}
