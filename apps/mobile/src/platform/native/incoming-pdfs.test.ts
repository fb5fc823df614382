import type { ImportedFile, IncomingPdf } from '../pdf-source';
import { createBufferedEmitter } from './buffered-emitter';
import { receiveIncomingPdfs } from './incoming-pdfs';

const URI = 'content://mail/1';
const FILE = { path: '/cache/1.pdf', fileName: 'Zeugnis.pdf' };
const RECEIVED = { status: 'received', file: FILE };

function startReceiver(initialUri: string | null, importFile: () => Promise<ImportedFile>) {
  const uris = createBufferedEmitter<string>();
  const incomingPdfs = receiveIncomingPdfs({
    getInitialUri: () => Promise.resolve(initialUri),
    onUri: uris.addListener,
    importFile,
  });

  async function collectEvents(): Promise<IncomingPdf[]> {
    const events: IncomingPdf[] = [];
    await incomingPdfs.getUndeliveredPaths();
    incomingPdfs.onIncomingPdf((event) => events.push(event));
    return events;
  }

  return { ...incomingPdfs, shareUri: uris.emitEvent, collectEvents };
}

const importReadableFile = () => Promise.resolve(FILE);

it('delivers the file of a cold start to a listener that subscribes later', async () => {
  const receiver = startReceiver(URI, importReadableFile);

  expect(await receiver.collectEvents()).toEqual([RECEIVED]);
});

it('imports a URI once when it arrives as an event and as the initial URI', async () => {
  const receiver = startReceiver(URI, importReadableFile);

  receiver.shareUri(URI);

  expect(await receiver.collectEvents()).toEqual([RECEIVED]);
});

it('imports the initial URI again when the user shares it again', async () => {
  const receiver = startReceiver(URI, importReadableFile);
  await receiver.getUndeliveredPaths();

  receiver.shareUri(URI);

  expect(await receiver.collectEvents()).toEqual([RECEIVED, RECEIVED]);
});

it('reports a failed import as unreadable', async () => {
  const receiver = startReceiver(URI, () => Promise.reject(new Error('Permission denied')));

  expect(await receiver.collectEvents()).toEqual([{ status: 'unreadable' }]);
});

it('counts a file whose import is still running as undelivered', async () => {
  const receiver = startReceiver(URI, () => new Promise((resolve) => setImmediate(resolve, FILE)));

  expect(await receiver.getUndeliveredPaths()).toEqual(['/cache/1.pdf']);
});

it('does not count a file as undelivered after a listener received it', async () => {
  const receiver = startReceiver(null, importReadableFile);
  receiver.shareUri(URI);

  await receiver.collectEvents();

  expect(await receiver.getUndeliveredPaths()).toEqual([]);
});
