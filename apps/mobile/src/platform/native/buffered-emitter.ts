import type { Unsubscribe } from '../subscription';

interface BufferedEmitter<Event> {
  emitEvent: (event: Event) => void;
  addListener: (listener: (event: Event) => void) => Unsubscribe;
  getBufferedEvents: () => readonly Event[];
}

/** An event emitted without a listener is buffered and goes once to the next listener. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];

  return {
    emitEvent(event) {
      if (listeners.size === 0) bufferedEvents.push(event);
      for (const listener of [...listeners]) listener(event);
    },
    addListener(listener) {
      listeners.add(listener);
      for (const event of bufferedEvents.splice(0)) listener(event);
      return () => listeners.delete(listener);
    },
    getBufferedEvents: () => bufferedEvents,
  };
}
