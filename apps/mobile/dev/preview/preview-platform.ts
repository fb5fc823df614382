import { systemClock } from '@vault/domain';
import type { Platform } from '../../src/platform/platform';
import { createFakeNotifications } from '../fake-notifications';
import { createFakePurchases, type FakePurchases } from '../fake-purchases';
import { createFetchFileTransfer } from '../fetch-file-transfer';
import { makeAsync } from '../make-async';
import { createMemoryDisk } from '../memory-disk';
import { createMemoryFileSystem } from '../memory-file-system';
import { createBrowserDevice } from './browser-device';
import { createBrowserSharing } from './browser-sharing';
import { createBrowserViews } from './browser-views';
import { createCanvasImageEncoder } from './canvas-image-encoder';
import { createFileInputCamera, createFileInputPdfSource } from './file-input';
import { createIndexedDbSqlDriver } from './indexed-db-sql-driver';
import { createPdfJsRenderer } from './pdf-js-renderer';
import { createTesseractTextRecognizer } from './tesseract-text-recognizer';

export function createPreviewPlatform(apiUrl: string): Platform & { purchases: FakePurchases } {
  const disk = createMemoryDisk();
  return {
    apiUrl,
    camera: createFileInputCamera(disk),
    clock: systemClock,
    device: createBrowserDevice(),
    deviceAuthenticator: {
      isAvailable: () => Promise.resolve(true),
      authenticateUser: makeAsync(({ title }) => window.confirm(title)),
    },
    dialogs: {
      requestConfirmation: makeAsync(({ title, message }) =>
        window.confirm(`${title}\n\n${message}`),
      ),
    },
    fileSystem: createMemoryFileSystem(disk),
    fileTransfer: createFetchFileTransfer(disk),
    imageEncoder: createCanvasImageEncoder(disk),
    notifications: createFakeNotifications(systemClock),
    pdfRenderer: createPdfJsRenderer(disk),
    pdfSource: createFileInputPdfSource(disk),
    purchases: createFakePurchases(),
    secretStore: {
      getSecret: makeAsync((name) => localStorage.getItem(name)),
      setSecret: makeAsync((name, value) => localStorage.setItem(name, value)),
      deleteSecret: makeAsync((name) => localStorage.removeItem(name)),
    },
    sharing: createBrowserSharing(disk),
    sqlDriver: createIndexedDbSqlDriver(),
    textRecognizer: createTesseractTextRecognizer(disk),
    views: createBrowserViews(disk),
  };
}
