/** Listeners grouped by name. */
export class NamedListeners<Payload> {
  private readonly listeners = new Map<
    string,
    Set<(payload: Payload) => void>
  >();

  subscribe(name: string, listener: (payload: Payload) => void): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener));
    return () => {
      listeners.delete(listener);
    };
  }

  emit(name: string, payload: Payload): void {
    this.listeners.get(name)?.forEach(listener => listener(payload));
  }
}
