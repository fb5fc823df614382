import { getTestApiUrl } from '../../../../server/test/test-api';
import { closeAccount } from '../../../src/account/account';
import type { Owner } from '../../api-owner';
import { startFakeNetwork, type FakeNetwork } from '../../fakes/fake-network';
import { createFakePlatform } from '../../fakes/fake-platform';
import { openOwnerAccount, type HeadlessApp } from '../headless-app';
import type { FaultyNetwork } from './faulty-network';
import { recordQueuedFiles, type Model } from './model';
import {
  createProcessLifetime,
  createTerminablePlatform,
  type ProcessLifetime,
} from './terminable-platform';

export interface AppProcess extends HeadlessApp, ProcessLifetime {}

export interface SimulatedPhone {
  /** Starts the app first if it is terminated, with a new sign-in if that cost the session. */
  getProcess: () => Promise<AppProcess>;
  disposePhone: () => Promise<void>;
}

export async function createSimulatedPhone(
  phoneIndex: number,
  { owner, model, network }: { owner: Owner; model: Model; network: FaultyNetwork },
): Promise<SimulatedPhone> {
  const phone = await createFakePlatform({ apiUrl: getTestApiUrl() });
  const proxies: FakeNetwork[] = [];

  async function startProcess(): Promise<AppProcess> {
    // Each process has its own proxy, which drops every request after the termination.
    const proxy = await startFakeNetwork(getTestApiUrl(), phone.device);
    proxies.push(proxy);
    const lifetime = createProcessLifetime(() => proxy.setApiReachable(false));
    proxy.interceptRequest({ count: Infinity }, (request) =>
      network.handleRequest({ phoneIndex, request }, lifetime.terminateProcess),
    );

    const platform = createTerminablePlatform({ ...phone, apiUrl: proxy.url }, lifetime);
    const account = await openOwnerAccount(platform, owner, () =>
      model.violations.push(`The API refused the session of phoneIndex ${phoneIndex}`),
    );
    const recordUploads = () => recordQueuedFiles(model, account.store.getState().data.uploads);
    recordUploads();
    account.store.subscribe(recordUploads);
    return { ...lifetime, account, phone };
  }

  let appProcess = await startProcess();
  return {
    async getProcess() {
      if (!appProcess.isTerminated()) return appProcess;
      await closeAccount(appProcess.account);
      appProcess = await startProcess();
      return appProcess;
    },
    async disposePhone() {
      appProcess.terminateProcess();
      await closeAccount(appProcess.account);
      for (const proxy of proxies) await proxy.close();
      await phone.dispose();
    },
  };
}
