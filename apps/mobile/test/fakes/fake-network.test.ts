import axios from 'axios';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakePlatform, type FakePlatform } from './fake-platform';

let api: Server;
let platform: FakePlatform;
let receivedBodies: string[];

beforeEach(async () => {
  receivedBodies = [];
  api = createServer((request, response) => {
    request.on('data', (chunk: Buffer) => {
      receivedBodies.push(chunk.toString());
      api.emit('body');
    });
    request.on('end', () => response.end('stored'));
  });
  await once(api.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${(api.address() as AddressInfo).port}`;
  platform = await createFakePlatform({ apiUrl });
});

afterEach(async () => {
  await platform.dispose();
  api.close();
});

const putFile = () => axios.put<string>(`${platform.apiUrl}/files/1`, 'abcd');

async function transferFile(idleTimeoutMs: number) {
  const responsePath = platform.disk.createFile('response', Buffer.from('previous'));
  const status = await platform.fileTransfer.sendRequest({
    method: 'PUT',
    url: `${platform.apiUrl}/files/1`,
    headers: {},
    body: { filePath: platform.disk.createFile('upload', Buffer.from('abcd')) },
    responsePath,
    idleTimeoutMs,
  });
  return { status, text: await platform.fileSystem.readText(responsePath) };
}

it('routes a file transfer to the API through the proxy', async () => {
  expect(await transferFile(60_000)).toEqual({ status: 200, text: 'stored' });
  expect(platform.network.requests).toMatchObject([{ path: '/files/1', status: 200 }]);
});

it('rejects a file transfer after its idle timeout', async () => {
  platform.network.holdRequest({});

  await expect(transferFile(20)).rejects.toMatchObject({ name: 'AbortError' });
});

it.each([
  ['an offline device', () => platform.device.setConnected(false), []],
  ['an unreachable API', () => platform.network.setApiReachable(false), []],
  ['a lost request', () => platform.network.loseRequest({ method: 'PUT' }), []],
  ['a lost response', () => platform.network.loseResponse({ path: '/files' }), ['abcd']],
])('gives a network error for %s', async (_fault, injectFault, expectedBodies) => {
  injectFault();

  await expect(putFile()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(receivedBodies).toEqual(expectedBodies);
});

it('delivers half of an aborted upload', async () => {
  platform.network.abortUpload({});
  const bodyArrival = once(api, 'body');

  await expect(putFile()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  await bodyArrival;

  expect(receivedBodies).toEqual(['ab']);
});

it('applies a fault to the first matching request only', async () => {
  platform.network.respondWithStatus({ method: 'PUT' }, 503);

  await axios.get(platform.apiUrl);
  await Promise.allSettled([putFile(), putFile()]);

  expect(platform.network.requests.map(({ status }) => status)).toEqual([200, 503, 200]);
});

it('forwards a held request only after its release', async () => {
  const { arrival, release } = platform.network.holdRequest({});
  const response = putFile();
  await arrival;
  expect(receivedBodies).toEqual([]);

  release();

  expect((await response).data).toBe('stored');
});

it('fails a request in progress when the device goes offline', async () => {
  const { arrival } = platform.network.holdRequest({});
  const response = putFile();
  await arrival;

  platform.device.setConnected(false);

  await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});
