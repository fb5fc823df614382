import type { Snapshot } from '@vault/domain';
import { shallowEqual } from 'react-redux';

/** Returns `next` with the objects of `previous` wherever they are equal, so their rows skip rendering. */
export function reuseUnchangedRecords(previous: Snapshot, next: Snapshot): Snapshot {
  const isSameProfile = JSON.stringify(previous.profile) === JSON.stringify(next.profile);
  return {
    databaseEpoch: next.databaseEpoch,
    profile: isSameProfile ? previous.profile : next.profile,
    positions: reuseEqualItems(previous.positions, next.positions),
    documents: reuseEqualItems(previous.documents, next.documents),
    links: reuseEqualItems(previous.links, next.links),
    certTypes: reuseEqualItems(previous.certTypes, next.certTypes),
    reminders: reuseEqualItems(previous.reminders, next.reminders),
  };
}

function reuseEqualItems<Item>(previous: Item[], next: Item[]): Item[] {
  const previousByJson = new Map(previous.map((item) => [JSON.stringify(item), item]));
  const items = next.map((item) => previousByJson.get(JSON.stringify(item)) ?? item);
  return shallowEqual(items, previous) ? previous : items;
}
