import type { Unsubscribe } from '../src/platform/subscription';

interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

/** Drops an event that has no listener. */
export function createEmitter<Event>(): Emitter<Event> & { hasListeners: () => boolean } {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** Buffers an event that has no listener, and delivers it once to the next one. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const bufferedEvents: Event[] = [];
  return {
    emit(event) {
      if (emitter.hasListeners()) emitter.emit(event);
      else bufferedEvents.push(event);
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return unsubscribe;
    },
  };
}
