import { systemClock } from '@vault/domain';
import Config from 'react-native-config';
import type { Platform } from '../platform';
import { parseApiUrl } from './api-url';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { createDevice } from './device';
import { deviceAuthenticator } from './device-authenticator';
import { dialogs } from './dialogs';
import { createFileSystem } from './file-system';
import { fileTransfer } from './file-transfer';
import { imageEncoder } from './image-encoder';
import { createNotifications } from './notifications';
import { pdfRenderer } from './pdf-renderer';
import { createPdfSource } from './pdf-source';
import { PdfView } from './PdfView';
import { createPurchases } from './purchases';
import { secretStore } from './secret-store';
import { sharing } from './sharing';
import { sqlDriver } from './sql';
import { textRecognizer } from './text-recognizer';

/**
 * Call once, while the entry module loads: shared files and notification presses can arrive before
 * the first render, and on Android without any activity.
 */
export function createNativePlatform(): Platform {
  const pdfSource = createPdfSource();
  return {
    apiUrl: parseApiUrl(Config.API_URL),
    camera,
    clock: systemClock,
    device: createDevice(),
    deviceAuthenticator,
    dialogs,
    fileSystem: createFileSystem(pdfSource.getUndeliveredPaths),
    fileTransfer,
    imageEncoder,
    notifications: createNotifications(),
    pdfRenderer,
    pdfSource,
    purchases: createPurchases(),
    secretStore,
    sharing,
    sqlDriver,
    textRecognizer,
    views: { DatePicker, PdfView },
  };
}
