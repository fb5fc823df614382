import { toFailure } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import type { RootState } from '../store/store';
import { isDeviceFailure } from '../store/sync-selectors';
import { refreshSnapshot } from './refresh-snapshot';
import { sendOutbox } from './send-outbox';

/** Sends the outbox, then stores the snapshot that contains its effects. A failed edit stays queued. */
export async function syncRecords(services: AccountServices): Promise<void> {
  try {
    if (needsSnapshotFirst(services.store.getState())) await refreshSnapshot(services);
    await sendOutbox(services);
    await refreshSnapshot(services);
  } catch (error) {
    if (!isDeviceFailure(toFailure(error))) await markApiUnreachable(services);
    throw error;
  }
}

function needsSnapshotFirst({ activity, data }: RootState): boolean {
  if (data.outbox.every(({ isAcknowledged }) => isAcknowledged)) return false;
  // An edit would make a restored record look newer than the phone's copy of it.
  if (!activity.hasCheckedEpoch) return true;
  // An edit that waits for the connection could not include the restrictions queued meanwhile.
  return !activity.isConnected;
}

function markApiUnreachable({ commitChanges, platform }: AccountServices): Promise<void> {
  return commitChanges(({ unreachableSince }) => ({
    unreachableSince: unreachableSince ?? platform.clock.getNow().toISOString(),
  }));
}
