import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { Environment } from '../../src/config';
import { createTextPdf } from '../pdf/create-pdf';
import { findFreePort } from '../spawn-server';
import { createClient } from './client';
import { startCluster, type Cluster } from './cluster';

const POLL_OPTIONS = { timeout: 60_000 };

async function startSingleInstance(settings: Environment = {}) {
  const cluster = await startCluster(1, settings);
  onTestFinished(cluster.stop);
  return { cluster, instance: cluster.getInstance(0) };
}

/** Resolves when the server has begun to handle an upload whose body is still unsent. */
async function beginUpload(cluster: Cluster) {
  const client = createClient(cluster);
  const [id, pdf] = [randomUUID(), await createTextPdf(['Certificate'])];
  const accessToken = await client.createProAccount();
  const body = { title: 'Certificate', category: 'certificate' };
  await client.sendRequest({ method: 'PUT', path: `/v1/documents/${id}`, accessToken, body });

  const path = await client.requestUploadPath(accessToken, id, pdf.length);
  const request = createRequest(cluster.getInstance(0).url + path, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/pdf',
      expect: '100-continue',
    },
  });
  const outcome = new Promise((resolve) => {
    request.on('response', (response: IncomingMessage) => resolve(response.resume().statusCode));
    request.on('error', () => resolve('connection lost'));
  });
  await once(request, 'continue');
  return { outcome, sendBody: () => request.end(pdf) };
}

describe('after SIGTERM', () => {
  it('stops being ready, finishes an upload in progress and exits with 0', async () => {
    const { cluster, instance } = await startSingleInstance({ SHUTDOWN_TIMEOUT_SECONDS: '60' });
    const upload = await beginUpload(cluster);

    const exit = instance.stopProcess('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${instance.url}/health`)).rejects.toThrow(), POLL_OPTIONS);
    upload.sendBody();
    await exit;

    expect([await upload.outcome, instance.exitStatuses]).toEqual([200, [0]]);
  });

  it('exits with 1 at the deadline when a request does not finish', async () => {
    const { cluster, instance } = await startSingleInstance({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
    const upload = await beginUpload(cluster);

    await instance.stopProcess('SIGTERM');

    expect([await upload.outcome, instance.exitStatuses]).toEqual(['connection lost', [1]]);
  });
});

it("runs jobs again after it lost the connection while recording a job's result", async () => {
  const { cluster, instance } = await startSingleInstance();
  const { databaseClient } = cluster;
  await databaseClient.query(`
    create function drop_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(5); return old; end';
    create trigger drop_connection before delete on graphile_worker._private_jobs
      for each row when (old.key = 'first') execute function drop_connection();
    select graphile_worker.add_job('deleteExpiredRows', job_key => 'first');
  `);
  await expect.poll(() => instance.logLines.join(), POLL_OPTIONS).toContain('Failed to complete');

  await databaseClient.query(
    "select graphile_worker.add_job('deleteExpiredRows', job_key => 'next')",
  );

  const findNextJob = () =>
    databaseClient.query("select from graphile_worker.jobs where key = 'next'");
  await expect.poll(findNextJob, POLL_OPTIONS).toMatchObject({ rowCount: 0 });
});

it('serves metrics only on METRICS_PORT', async () => {
  const metricsPort = await findFreePort();
  const { instance } = await startSingleInstance({ METRICS_PORT: String(metricsPort) });

  expect((await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).status).toBe(200);
  expect((await fetch(`${instance.url}/metrics`)).status).toBe(404);
});
