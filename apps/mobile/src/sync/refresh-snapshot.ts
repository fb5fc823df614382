import { fetchSnapshot } from '../api/records-api';
import type { AccountServices } from '../store/local-store';
import { activityChanged } from '../store/store';
import { reconcileSnapshot } from './reconcile-snapshot';

export async function refreshSnapshot(services: AccountServices): Promise<void> {
  const { api, commitChanges, platform, store } = services;
  // An item that is acknowledged during the request can be missing from its response.
  const { server, outbox, uploads } = store.getState().data;
  const acknowledgedIds = new Set(
    [...outbox, ...uploads].filter(({ isAcknowledged }) => isAcknowledged).map(({ id }) => id),
  );
  const latest = (await fetchSnapshot(api, server?.etag)) ?? server;
  if (!latest) throw new Error('The API answered 304 to a request without If-None-Match');

  await commitChanges((data) => {
    // A link that was stored during the request can be newer than `latest`. Another sync follows.
    if (data.server !== server) return {};
    return reconcileSnapshot(data, latest, {
      acknowledgedIds,
      uploadingDocumentId: store.getState().activity.activeUpload?.documentId,
      now: platform.clock.getNow(),
    });
  });
  const storedEpoch = store.getState().data.server?.snapshot.databaseEpoch;
  store.dispatch(
    activityChanged({ hasCheckedEpoch: storedEpoch === latest.snapshot.databaseEpoch }),
  );
}
