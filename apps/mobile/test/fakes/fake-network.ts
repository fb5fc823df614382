import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { BufferedRequest } from './api-forwarder';
import type { FakeDevice } from './fake-device';
import { createNetworkFaults, type NetworkFaults } from './network-faults';

interface LoggedRequest extends BufferedRequest {
  /** `null` while, or because, the app has received no response. */
  status: number | null;
}

/** One phone's loopback proxy in front of the API. */
export interface FakeNetwork extends NetworkFaults {
  url: string;
  /** Every request that the app attempted, in order of arrival. */
  requests: LoggedRequest[];
  /** While unreachable, requests fail although the device reports a connection. */
  setApiReachable: (isReachable: boolean) => void;
  close: () => Promise<void>;
}

export async function startFakeNetwork(apiUrl: string, device: FakeDevice): Promise<FakeNetwork> {
  const { handleRequest, ...faults } = createNetworkFaults(apiUrl);
  const requests: LoggedRequest[] = [];
  let isApiReachable = true;

  async function proxyRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method = 'GET', url: path = '/', headers } = incoming;
    const body = await buffer(incoming);
    const request: LoggedRequest = { method, path, headers, body, status: null };
    requests.push(request);
    const isOnline = device.state.isConnected && isApiReachable;
    const response = isOnline ? await handleRequest(request) : null;
    if (!response || outgoing.destroyed) {
      outgoing.destroy();
      return;
    }
    request.status = response.status;
    // Without keep-alive, a fault never affects a later request through a reused socket.
    outgoing.writeHead(response.status, { ...response.headers, connection: 'close' });
    outgoing.end(response.body);
  }

  const server = createServer((incoming, outgoing) => {
    proxyRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  device.onConnectivityChange((isConnected) => {
    if (!isConnected) server.closeAllConnections();
  });

  return {
    ...faults,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setApiReachable(isReachable) {
      isApiReachable = isReachable;
      if (!isReachable) server.closeAllConnections();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
