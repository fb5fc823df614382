import { setTimeout as sleep } from 'node:timers/promises';
import type { Snapshot } from '@vault/domain';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createClient, retryUntilAnswered } from './client';
import { startCluster } from './cluster';
import { injectFault, shuffleFaults, type Fault } from './fault-injection';
import type { Instance } from './instance';
import { runOwnerScenario, verifyOriginal, type AcknowledgedState } from './owner-workload';
import { verifyDownload } from './recipient-workload';

const RUN_TIMEOUT_MS = 12 * 60_000;
const WAIT_OPTIONS = { timeout: 120_000, interval: 20 };
const OWNER_COUNT = 4;
const INSTANCE_KILL_COUNT = 20;
const OTHER_FAULT_COUNTS: [Fault, number][] = [
  ['pdfProcessKill', 25],
  ['databaseDisconnect', 70],
  ['smtpOutage', 20],
  ['storageFull', 25],
  ['storageFailure', 25],
  ['interruptedRead', 25],
];

const cluster = await startCluster(2);
const client = createClient(cluster);
const state: AcknowledgedState = { documents: [], links: [], uploadCount: 0 };
const downloadCounts = { served: 0, refused: 0, failed: 0 };
let faultCount = 0;
let isRunning = true;

async function repeatWhileRunning(operation: () => Promise<void>): Promise<void> {
  while (isRunning) await operation();
}

/** The newest links are those whose files are being replaced or which were just withdrawn. */
async function downloadNewestLinks(instance: Instance): Promise<void> {
  for (const link of state.links.slice(-OWNER_COUNT)) {
    if (!instance.isRunning()) break;
    downloadCounts[await verifyDownload(instance.url, link, 'document')] += 1;
    downloadCounts[await verifyDownload(instance.url, link, 'merged')] += 1;
  }
  await sleep(WAIT_OPTIONS.interval);
}

/** After each fault, the service must acknowledge another upload. */
async function injectFaults(faults: Fault[]): Promise<void> {
  let instanceIndex = 0;
  for (const fault of faults) {
    await vi.waitUntil(() => injectFault(cluster, fault, instanceIndex++), WAIT_OPTIONS);
    faultCount += 1;
    const { uploadCount } = state;
    await vi.waitUntil(() => state.uploadCount > uploadCount, WAIT_OPTIONS);
  }
}

// The workloads check every reply, so a wrong file, a leak or a 500 fails this hook.
beforeAll(async () => {
  const injection = Promise.all([
    injectFaults(Array.from({ length: INSTANCE_KILL_COUNT }, () => 'instanceKill')),
    injectFaults(shuffleFaults(OTHER_FAULT_COUNTS)),
  ]);
  await Promise.all([
    injection.then(() => (isRunning = false)),
    ...Array.from({ length: OWNER_COUNT }, () =>
      repeatWhileRunning(() => runOwnerScenario(client, state)),
    ),
    ...cluster.instances.map((instance) => repeatWhileRunning(() => downloadNewestLinks(instance))),
  ]);
  console.log({ faultCount, uploadCount: state.uploadCount, downloadCounts });
}, RUN_TIMEOUT_MS);

afterAll(async () => {
  isRunning = false;
  await cluster.stop();
});

it('served, refused and failed downloads during at least 200 faults', () => {
  expect(faultCount).toBeGreaterThanOrEqual(200);
  expect(Object.values(downloadCounts)).not.toContain(0);
});

it('keeps every acknowledged upload', async () => {
  expect.hasAssertions();
  for (const document of state.documents) await verifyOriginal(client, document);
});

it('keeps every acknowledged edit', async () => {
  expect.hasAssertions();
  for (const { accessToken, fields } of state.documents) {
    const { documents } = await retryUntilAnswered(() =>
      client.requestJson<Snapshot>({ method: 'GET', path: '/v1/snapshot', accessToken }),
    );

    expect(documents).toMatchObject([fields]);
  }
});

it.each([0, 1])('refuses every withdrawn link on instance %i', async (instanceIndex) => {
  expect.hasAssertions();
  const { url } = cluster.getInstance(instanceIndex);
  for (const link of state.links) expect(await verifyDownload(url, link, 'merged')).toBe('refused');
});

it('loses an instance only to SIGKILL', () => {
  const exitStatuses = cluster.instances.flatMap((instance) => instance.exitStatuses);

  expect(exitStatuses).toEqual(Array(INSTANCE_KILL_COUNT).fill('SIGKILL'));
});

it('completes every job that no killed worker has locked', async () => {
  async function listPendingJobs(): Promise<unknown[]> {
    const query = 'select task_identifier from graphile_worker.jobs where locked_at is null';
    return (await cluster.databaseClient.query<object>(query)).rows;
  }

  await expect.poll(listPendingJobs, { ...WAIT_OPTIONS, interval: 500 }).toEqual([]);
});
