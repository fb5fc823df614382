import type { AccessEvent } from '@vault/domain';

export interface VisitorEvents extends Pick<AccessEvent, 'visitorNumber' | 'viewerLabel'> {
  events: AccessEvent[];
}

/** Keeps the order of `events`. Each visitor has the `viewerLabel` of their first one. */
export function groupEventsByVisitor(events: AccessEvent[]): VisitorEvents[] {
  const visitors = new Map<number, VisitorEvents>();
  for (const event of events) {
    const { visitorNumber, viewerLabel } = event;
    const visitor = visitors.get(visitorNumber) ?? { visitorNumber, viewerLabel, events: [] };
    visitor.events.push(event);
    visitors.set(visitorNumber, visitor);
  }
  return [...visitors.values()];
}

/** The API labels a fair visitor who has not sent the contact form in English. */
export function isAnonymousVisitor({ visitorNumber, viewerLabel }: VisitorEvents): boolean {
  return viewerLabel === `Visitor ${visitorNumber}`;
}

export function isLoneOpen({ events }: VisitorEvents): boolean {
  return events.length === 1 && events[0]?.action === 'open';
}
