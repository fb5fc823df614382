import { isDiscardable, isPending, type OutboxEntry } from '../database/queue-items';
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

function findEditFailure({ activity }: RootState, entries: OutboxEntry[]): Failure | null {
  const pendingIds = new Set(entries.filter(isPending).map(({ id }) => id));
  return activity.editFailures.find(({ id }) => pendingIds.has(id))?.failure ?? null;
}

/** The failure of an edit that awaits its automatic retry. */
export function selectEditFailure(state: RootState): Failure | null {
  return findEditFailure(state, state.data.outbox);
}

/** Why edits do not reach the server. The failure of a single upload belongs to its document. */
export function selectSyncFailure(state: RootState): Failure | null {
  const { isConnected, recordFailure, uploadFailure } = state.activity;
  if (!isConnected) return NETWORK_FAILURE;
  if (uploadFailure && isDeviceFailure(uploadFailure)) return uploadFailure;
  return recordFailure ?? selectEditFailure(state);
}

/** The oldest refused edit that the user can retry or discard. */
export function selectDiscardableEntry({ data }: RootState): OutboxEntry | undefined {
  return data.outbox.find(isDiscardable);
}

export function selectIsConnected(state: RootState): boolean {
  return state.activity.isConnected;
}

/** Returns a new object, so select it with `shallowEqual`. */
export function selectSyncStatus(state: RootState, recordId: string): SyncStatus {
  const { data, activity } = state;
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
  const uploadFailure = uploads.length > 0 ? activity.uploadFailure : null;
  const failure = activity.recordFailure ?? findEditFailure(state, entries) ?? uploadFailure;
  return failure ? { syncState: 'failed', failure } : { syncState: 'local' };
}
