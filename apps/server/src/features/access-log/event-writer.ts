import type { Database } from '../../database/database';
import { insertAccessEvents, type NewAccessEvent } from './access-log.repository';

export interface EventWriter {
  /** Resolves to the event's visitor number once the event is committed. */
  writeEvent: (linkId: string, event: NewAccessEvent) => Promise<number>;
}

interface QueuedEvent {
  event: NewAccessEvent;
  resolve: (visitorNumber: number) => void;
  reject: (error: unknown) => void;
}

/**
 * Numbering visitors locks one row per link until the commit, so separate inserts would each wait
 * for a disk flush. Events that arrive during an insert therefore share the next one.
 */
export function createEventWriter(database: Database): EventWriter {
  const queuesByLinkId = new Map<string, QueuedEvent[]>();

  async function drainQueue(linkId: string, queue: QueuedEvent[]): Promise<void> {
    queuesByLinkId.set(linkId, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const events = batch.map(({ event }) => event);
        const visitorNumbers = await insertAccessEvents(database, linkId, events);
        visitorNumbers.forEach((visitorNumber, index) => batch[index]?.resolve(visitorNumber));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    queuesByLinkId.delete(linkId);
  }

  return {
    writeEvent: (linkId, event) =>
      new Promise((resolve, reject) => {
        const queuedEvent = { event, resolve, reject };
        const queue = queuesByLinkId.get(linkId);
        if (queue) queue.push(queuedEvent);
        else void drainQueue(linkId, [queuedEvent]);
      }),
  };
}
