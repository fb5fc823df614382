import { expect, it, vi } from 'vitest';
import { sendRequest } from '../test/factories';
import { runDueJobs } from '../test/jobs';
import { shareDocument } from '../test/recipient/share';
import { createTestServer } from '../test/test-server';
import { createMetricsServer } from './metrics';

const server = await createTestServer();
const metricsServer = createMetricsServer(server.app, server.dependencies);
const { owner, document, link, visitor, downloadPath } = await shareDocument(server);
for (const path of [downloadPath, '/unknown', '/%zz']) await visitor.sendRequest(path);
await server.app.inject(`/unknown/${owner.email}`);

async function readMetrics(): Promise<string> {
  return (await metricsServer.inject('/metrics')).body;
}

it('counts requests by route pattern and status', async () => {
  expect(await readMetrics()).toContain(
    'http_request_duration_seconds_count{method="PUT",route="/v1/uploads/:ticket",status="200"} 1',
  );
});

it.each([
  ['link token', link.url.slice(-32)],
  ['document id', document.id],
  ['user id', owner.userId],
  ['e-mail address', owner.email],
])('holds no %s', async (_name, value) => {
  expect(await readMetrics()).not.toContain(value);
});

it("counts the due jobs that delete a document's original and template", async () => {
  await runDueJobs(server);
  await sendRequest(owner, 'DELETE', `/v1/documents/${document.id}`);

  expect(await readMetrics()).toContain('vault_jobs{state="due"} 2');
});

it('stays available while the database is not', async () => {
  vi.spyOn(server.dependencies.pool, 'connect').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect(await readMetrics()).toContain('vault_pdf_buffer_bytes 0');
});
