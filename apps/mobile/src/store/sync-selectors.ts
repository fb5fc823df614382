import { isDiscardable, type OutboxEntry } from '../database/queue-items';
import type { Failure } from '../errors/app-error';
import type { RootState } from './store';

export type SyncStatus =
  | { syncState: 'synced' | 'local' }
  | { syncState: 'uploading'; progress: number }
  /** `isRefusal(failure)` tells a refusal from a failure that is retried automatically. */
  | { syncState: 'failed'; failure: Failure };

const NETWORK_FAILURE: Failure = { code: 'network' };

/** Whether the cause is on the phone, so that it says nothing about the API. */
export function isDeviceFailure({ code }: Failure): boolean {
  return code === 'disk_full' || code === 'secret_store_failed';
}

/** Why sync as a whole is interrupted. The failure of a single upload belongs to its document. */
export function selectSyncFailure({ activity }: RootState): Failure | null {
  const { isConnected, recordFailure, uploadFailure } = activity;
  if (!isConnected) return NETWORK_FAILURE;
  if (uploadFailure && isDeviceFailure(uploadFailure)) return uploadFailure;
  return recordFailure;
}

/** The oldest refused edit that the user can retry or discard. */
export function selectDiscardableEntry({ data }: RootState): OutboxEntry | undefined {
  return data.outbox.find(isDiscardable);
}

export function selectIsConnected(state: RootState): boolean {
  return state.activity.isConnected;
}

/** Returns a new object, so select it with `shallowEqual`. */
export function selectSyncStatus({ data, activity }: RootState, recordId: string): SyncStatus {
  const entries = data.outbox.filter(({ mutation }) => mutation.recordId === recordId);
  const uploads = data.uploads.filter(({ documentId }) => documentId === recordId);
  const unsentItems = [...entries, ...uploads].filter(({ isAcknowledged }) => !isAcknowledged);
  if (unsentItems.length === 0) return { syncState: 'synced' };

  const refusal = unsentItems.find((item) => item.refusal)?.refusal;
  if (refusal) return { syncState: 'failed', failure: refusal };
  if (!activity.isConnected) return { syncState: 'local' };
  if (activity.activeUpload?.documentId === recordId) {
    return { syncState: 'uploading', progress: activity.activeUpload.progress };
  }
  const failure = activity.recordFailure ?? (uploads.length > 0 ? activity.uploadFailure : null);
  return failure ? { syncState: 'failed', failure } : { syncState: 'local' };
}
