import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createDocument,
  createUser,
  sendRequest,
  uploadFile,
  type Owner,
} from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { listStoredFileNames } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const { fileStore } = server.dependencies;
const secondPdf = await createTextPdf(['Second']);
const newPdf = await createTextPdf(['New']);

let owner: Owner;
let id: string;
beforeEach(async () => {
  owner = await createUser(server);
  ({ id } = await createDocument(owner));
});

function deleteDocument() {
  return sendRequest(owner, 'DELETE', `/v1/documents/${id}`);
}

function recreateDocument() {
  return sendRequest(owner, 'PUT', `/v1/documents/${id}`, { title: 'CV', category: 'cv' });
}

async function downloadOriginal(): Promise<Buffer> {
  return (await sendRequest(owner, 'GET', `/v1/documents/${id}/file`)).rawPayload;
}

/** Runs `operation` when an upload has written its original, but no row refers to it yet. */
function runBeforeCommit(operation: () => Promise<void>): void {
  const { writeFile } = fileStore;
  vi.spyOn(fileStore, 'writeFile').mockImplementation(async (key, chunks) => {
    await writeFile(key, chunks);
    if (key.endsWith('.pdf')) await operation();
  });
}

it('removes all file versions of a deleted document', async () => {
  await uploadFile(owner, id, secondPdf);
  await deleteDocument();

  await runDueJobs(server);

  expect(await listStoredFileNames(owner)).toEqual([]);
});

describe('when a deleted id is created again, the deletion jobs', () => {
  it('remove only the files of the deleted document', async () => {
    await deleteDocument();
    await recreateDocument();
    await uploadFile(owner, id, newPdf);

    await runDueJobs(server);

    expect(await listStoredFileNames(owner)).toEqual(['2.pdf', '2.template']);
  });

  it('keep the file of an upload that has not committed', async () => {
    await uploadFile(owner, id, secondPdf);
    await deleteDocument();
    await recreateDocument();
    runBeforeCommit(() => runDueJobs(server));

    await uploadFile(owner, id, newPdf);

    expect(await downloadOriginal()).toEqual(newPdf);
  });

  it('keep the file of an upload that began before the deletion', async () => {
    runBeforeCommit(async () => {
      await deleteDocument();
      await runDueJobs(server);
      await recreateDocument();
    });

    await uploadFile(owner, id, newPdf);

    expect(await downloadOriginal()).toEqual(newPdf);
  });
});
