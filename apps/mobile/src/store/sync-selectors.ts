import type { QueueItem } from '../database/queue-items';
import type { Failure } from '../errors/app-error';
import type { RootState } from './store';

export type SyncStatus =
  | { syncState: 'synced' | 'local' }
  | { syncState: 'uploading'; progress: number }
  /** `isRefusal(failure)` tells a refusal from a failure that is retried automatically. */
  | { syncState: 'failed'; failure: Failure };

export function selectIsConnected(state: RootState): boolean {
  return state.activity.isConnected;
}

/** Returns a new object, so select it with `shallowEqual`. */
export function selectSyncStatus({ data, activity }: RootState, recordId: string): SyncStatus {
  const unsentItems: QueueItem[] = [
    ...data.outbox.filter(({ mutation }) => mutation.recordId === recordId),
    ...data.uploads.filter(({ documentId }) => documentId === recordId),
  ].filter(({ isAcknowledged }) => !isAcknowledged);
  if (unsentItems.length === 0) return { syncState: 'synced' };

  const refusal = unsentItems.find((item) => item.refusal)?.refusal;
  if (refusal) return { syncState: 'failed', failure: refusal };
  if (!activity.isConnected) return { syncState: 'local' };
  if (activity.activeUpload?.documentId === recordId) {
    return { syncState: 'uploading', progress: activity.activeUpload.progress };
  }
  const failure = activity.recordFailure ?? activity.uploadFailure;
  return failure ? { syncState: 'failed', failure } : { syncState: 'local' };
}
