import { createFakeNotifications, type FakeNotifications } from '../../dev/fake-notifications';
import { createFakePurchases, type FakePurchases } from '../../dev/fake-purchases';
import { createFetchFileTransfer } from '../../dev/fetch-file-transfer';
import { createMemoryDisk, type MemoryDisk } from '../../dev/memory-disk';
import { createMemoryFileSystem } from '../../dev/memory-file-system';
import type { Platform } from '../../src/platform/platform';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDevice, type FakeDevice } from './fake-device';
import {
  createFakeDeviceAuthenticator,
  type FakeDeviceAuthenticator,
} from './fake-device-authenticator';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { startFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePdfSource, type FakePdfSource } from './fake-pdf-source';
import { createFakeSecretStore, type FakeSecretStore } from './fake-secret-store';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createFakeSqlDriver, type FakeSqlDriver } from './fake-sql-driver';
import { createFakeTextRecognizer, type FakeTextRecognizer } from './fake-text-recognizer';
import { fakeViews } from './fake-views';
import { createPdfiumPdfRenderer, waitForPdfium } from './pdfium-pdf-renderer';
import { createSharpImageEncoder } from './sharp-image-encoder';

/** One phone. It holds all state, so rendering `App` with it again restarts the app. */
export interface FakePlatform extends Platform {
  camera: FakeCamera;
  clock: FakeClock;
  device: FakeDevice;
  deviceAuthenticator: FakeDeviceAuthenticator;
  dialogs: FakeDialogs;
  disk: MemoryDisk;
  network: FakeNetwork;
  notifications: FakeNotifications;
  pdfSource: FakePdfSource;
  purchases: FakePurchases;
  secretStore: FakeSecretStore;
  sharing: FakeSharing;
  sqlDriver: FakeSqlDriver;
  textRecognizer: FakeTextRecognizer;
  /** Closes the proxy and frees the databases. The app must be unmounted. */
  dispose: () => Promise<void>;
}

export async function createFakePlatform({ apiUrl }: { apiUrl: string }): Promise<FakePlatform> {
  const clock = createFakeClock();
  const device = createFakeDevice();
  const disk = createMemoryDisk();
  const network = await startFakeNetwork(apiUrl, device);
  const sqlDriver = createFakeSqlDriver(disk);

  return {
    apiUrl: network.url,
    camera: createFakeCamera(disk),
    clock,
    device,
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    dialogs: createFakeDialogs(),
    disk,
    fileSystem: createMemoryFileSystem(disk),
    fileTransfer: createFetchFileTransfer(disk),
    imageEncoder: createSharpImageEncoder(disk),
    network,
    notifications: createFakeNotifications(clock),
    pdfRenderer: createPdfiumPdfRenderer(disk),
    pdfSource: createFakePdfSource(disk),
    purchases: createFakePurchases(),
    secretStore: createFakeSecretStore(),
    sharing: createFakeSharing(disk),
    sqlDriver,
    textRecognizer: createFakeTextRecognizer(),
    views: fakeViews,
    async dispose() {
      await network.close();
      await Promise.all(
        sqlDriver.listDatabaseNames().map((name) => sqlDriver.deleteDatabase(name)),
      );
      await waitForPdfium();
    },
  };
}
