import Fastify from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { sendStoreRequest } from './store-request';

const app = Fastify()
  .get('/closed-connection', (request) => void request.socket.destroy())
  .get('/html', () => '<html>');
const origin = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());

it.each(['/closed-connection', '/html'])('reports %s as store_unavailable', async (path) => {
  await expect(sendStoreRequest(origin + path, {})).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});
