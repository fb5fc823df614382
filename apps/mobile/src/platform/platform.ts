import type { Clock } from '@vault/domain';
import type { Camera } from './camera';
import type { Device } from './device';
import type { DeviceAuthenticator } from './device-authenticator';
import type { Dialogs } from './dialogs';
import type { FileSystem } from './file-system';
import type { FileTransfer } from './file-transfer';
import type { ImageEncoder } from './image-encoder';
import type { NativeViews } from './native-views';
import type { Notifications } from './notifications';
import type { PdfRenderer } from './pdf-renderer';
import type { PdfSource } from './pdf-source';
import type { Purchases } from './purchases';
import type { SecretStore } from './secret-store';
import type { Sharing } from './sharing';
import type { SqlDriver } from './sql';
import type { TextRecognizer } from './text-recognizer';

/** Every device capability that the app uses. An entry point creates it and passes it to `App`. */
export interface Platform {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  camera: Camera;
  clock: Clock;
  device: Device;
  deviceAuthenticator: DeviceAuthenticator;
  dialogs: Dialogs;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  imageEncoder: ImageEncoder;
  notifications: Notifications;
  pdfRenderer: PdfRenderer;
  pdfSource: PdfSource;
  purchases: Purchases;
  secretStore: SecretStore;
  sharing: Sharing;
  sqlDriver: SqlDriver;
  textRecognizer: TextRecognizer;
  views: NativeViews;
}
