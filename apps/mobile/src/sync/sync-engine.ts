import { AppError } from '../errors/app-error';
import type { AccountServices } from '../store/local-store';
import { clearRefusals } from '../store/record-edits';
import { activityChanged } from '../store/store';
import { watchState } from '../store/watch-state';
import { saveDeviceSettings } from './device-settings';
import { findReadyEntries, findReadyUploads } from './queue-order';
import { findUnsentRestrictions } from './restrictions';
import {
  createDownloadLoop,
  createRecordLoop,
  createUploadLoop,
  selectCanTransferFiles,
} from './sync-loops';
import { syncRecords } from './sync-records';

export interface SyncEngine {
  /** Sends what the API accepts of the outbox, and stores a snapshot that was requested after this call. */
  syncRecords: () => Promise<void>;
  /** Like `syncRecords`, but also rejects when an edit of one of `recordIds` remains unsent. */
  flushRecords: (recordIds: string[]) => Promise<void>;
  /** Sends a record's refused or waiting items again now. */
  retryRecord: (recordId: string) => Promise<void>;
  stopSync: () => void;
}

/** Records, uploads and downloads have separate loops, so a large file never delays an edit. */
export function startSyncEngine(services: AccountServices): SyncEngine {
  const { platform, store } = services;
  // Once per foreground, so that two phones in different zones do not overwrite each other forever.
  let areDeviceSettingsDue = true;

  const recordLoop = createRecordLoop(services, async () => {
    await syncRecords(services);
    if (areDeviceSettingsDue) await saveDeviceSettings(services);
    areDeviceSettingsDue = false;
  });
  const uploadLoop = createUploadLoop(services, recordLoop.requestRun);
  const downloadLoop = createDownloadLoop(services, recordLoop.requestRun);
  const loops = [recordLoop, uploadLoop, downloadLoop];

  function restartLoops(): void {
    for (const loop of loops) loop.restartBackoff();
  }

  function requestRecordRun(unsentItems: unknown[]): void {
    if (unsentItems.length > 0) recordLoop.requestRun();
  }

  const subscriptions = [
    watchState(store, ({ data }) => findReadyEntries(data.outbox), requestRecordRun),
    watchState(
      store,
      ({ data }) => findUnsentRestrictions(data.outbox).map(({ id }) => id),
      requestRecordRun,
    ),
    watchState(store, ({ data }) => findReadyUploads(data), uploadLoop.requestRun),
    watchState(store, ({ data }) => data.server, downloadLoop.requestRun),
    watchState(store, selectCanTransferFiles, uploadLoop.requestRun),
    watchState(store, selectCanTransferFiles, downloadLoop.requestRun),
    platform.device.onConnectivityChange((isConnected) => {
      store.dispatch(activityChanged({ isConnected }));
      if (isConnected) restartLoops();
    }),
    platform.device.onAppStateChange((appState) => {
      if (appState !== 'active') return;
      areDeviceSettingsDue = true;
      restartLoops();
    }),
  ];
  restartLoops();

  return {
    syncRecords: recordLoop.runTask,
    async flushRecords(recordIds) {
      await recordLoop.runTask();
      assertRecordsSent(services, recordIds);
    },
    async retryRecord(recordId) {
      await clearRefusals(services, recordId);
      restartLoops();
    },
    stopSync() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const loop of loops) loop.stopLoop();
    },
  };
}

function assertRecordsSent({ store }: AccountServices, recordIds: string[]): void {
  const unsent = store
    .getState()
    .data.outbox.find(
      ({ mutation, isAcknowledged }) => !isAcknowledged && recordIds.includes(mutation.recordId),
    );
  if (unsent) {
    throw new AppError(
      'changes_not_synced',
      `recordId ${unsent.mutation.recordId} has an unsent edit`,
    );
  }
}
