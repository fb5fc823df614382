import type { Unsubscribe } from '../src/platform/subscription';

interface Emitter<Event> {
  emitEvent: (event: Event) => void;
  addListener: (listener: (event: Event) => void) => Unsubscribe;
}

/** Drops an event that has no listener. */
export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
