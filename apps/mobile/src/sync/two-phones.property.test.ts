import { isDocumentServable } from '@vault/domain';
import fc from 'fast-check';
import { getSnapshot } from '../../test/api-owner';
import type { HeadlessApp } from '../../test/sync/headless-app';
import {
  getSyncStatus,
  hashLocalFiles,
  hashServerFiles,
  listVisibleDocumentIds,
} from '../../test/sync/inspection';
import { getHistory, listRequiredSha256s } from '../../test/sync/simulation/model';
import { runSchedule, type Outcome } from '../../test/sync/simulation/run-schedule';
import { scheduleArbitrary } from '../../test/sync/simulation/schedule';
import type { Upload } from '../database/queue-items';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 120_000;

function listFailedUploads(app: HeadlessApp): Upload[] {
  const { uploads } = app.account.store.getState().data;
  return uploads.filter(({ documentId }) => getSyncStatus(app, documentId).syncState === 'failed');
}

function listFailedSha256s(app: HeadlessApp): string[] {
  return listFailedUploads(app).map(({ file }) => file.fileSha256);
}

async function expectNothingLostOrDuplicated({ apps, model, owner }: Outcome): Promise<void> {
  const { documents, positions } = await getSnapshot(owner);
  const sha256s = [...(await hashServerFiles(owner)), ...apps.flatMap(listFailedSha256s)];
  const failedIds = apps.flatMap(listFailedUploads).map(({ documentId }) => documentId);

  expect(sha256s).toEqual(expect.arrayContaining(listRequiredSha256s(model)));
  expect(sha256s).toEqual([...new Set(sha256s)]);
  expect(documents.filter(({ id, fileSha256 }) => !fileSha256 && !failedIds.includes(id))).toEqual(
    [],
  );
  expect(documents.filter(({ id }) => getHistory(model, id).mustEndDeleted)).toEqual([]);
  expect(positions.map(({ id }) => id)).toEqual(expect.arrayContaining(model.savedPositionIds));
}

async function expectNothingPrivateVisible({ link, model, owner }: Outcome): Promise<void> {
  const { documents, links } = await getSnapshot(owner);
  const servableIds = documents.filter(isDocumentServable).map(({ id }) => id);
  const expectedIds = links[0]?.documentIds.filter((id) => servableIds.includes(id)).sort();

  expect(model.violations).toEqual([]);
  expect(
    documents.filter(({ id, isPrivate }) => !isPrivate && getHistory(model, id).mustEndPrivate),
  ).toEqual([]);
  expect(await listVisibleDocumentIds(link)).toEqual(expectedIds);
}

async function expectPhonesConverged({ apps, owner }: Outcome): Promise<void> {
  const snapshot = await getSnapshot(owner);
  const serverSha256s = snapshot.documents.flatMap(({ fileSha256 }) => fileSha256 ?? []);

  for (const app of apps) {
    expect(app.account.store.getState().data.server?.snapshot).toEqual(snapshot);
    expect((await hashLocalFiles(app)).sort()).toEqual(
      [...serverSha256s, ...listFailedSha256s(app)].sort(),
    );
  }
}

it(
  'loses, duplicates and leaks nothing, and converges, under network faults and terminations',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, (schedule) =>
      runSchedule(schedule, async (outcome) => {
        await expectNothingPrivateVisible(outcome);
        await expectNothingLostOrDuplicated(outcome);
        await expectPhonesConverged(outcome);
      }),
    );

    // The seed fixes the steps and the faults but not their timing, which shrinking relies on.
    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      endOnFailure: true,
      plugins: [fc.unbiased()],
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
