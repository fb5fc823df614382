import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import DocumentScanner from 'react-native-document-scanner-plugin';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v7 as createSortableUuid } from 'uuid';
import type { Camera } from '../camera';
import { convertUriToPath } from './file-uri';
import { listDirectory, SCANNED_PAGES_DIRECTORY } from './temporary-files';

const { fs } = BlobUtil;

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const IOS_UNSUPPORTED_MESSAGE = 'Document scanning is not supported on this device';

/** Resolves to `null` when the device has no scanner, and to an empty array when cancelled. */
async function scanImageUris(maxPageCount: number): Promise<string[] | null> {
  try {
    const response = await DocumentScanner.scanDocument({ maxNumDocuments: maxPageCount });
    return response.scannedImages ?? [];
  } catch (error) {
    // Android rejects only when Play services cannot start the scanner.
    if (Platform.OS === 'android') return null;
    if (error instanceof Error && error.message === IOS_UNSUPPORTED_MESSAGE) return null;
    throw error;
  }
}

async function moveScannedPages(uris: string[]): Promise<string[]> {
  if (!(await fs.exists(SCANNED_PAGES_DIRECTORY))) await fs.mkdir(SCANNED_PAGES_DIRECTORY);
  return Promise.all(
    uris.map(async (uri) => {
      const path = `${SCANNED_PAGES_DIRECTORY}/${createSortableUuid()}.jpg`;
      await fs.mv(convertUriToPath(uri), path);
      return path;
    }),
  );
}

function getPhotoPaths({ assets = [], errorCode, errorMessage }: ImagePickerResponse): string[] {
  if (errorCode) throw new Error(`Image picker failed with ${errorCode}: ${errorMessage ?? ''}`);
  return assets.flatMap(({ uri }) => (uri ? [convertUriToPath(uri)] : []));
}

export const camera: Camera = {
  requestPermission: async () => (await request(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  hasPermission: async () => (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  async scanPages(maxPageCount) {
    const uris = await scanImageUris(maxPageCount);
    if (uris === null) return { status: 'unavailable' };
    if (uris.length === 0) return { status: 'cancelled' };
    return { status: 'scanned', imagePaths: await moveScannedPages(uris) };
  },
  listScannedPages: async () => (await listDirectory(SCANNED_PAGES_DIRECTORY)).sort(),
  async takePhoto() {
    const response = await launchCamera({ mediaType: 'photo', saveToPhotos: false });
    return getPhotoPaths(response)[0] ?? null;
  },
  async pickPhotos(maxPhotoCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxPhotoCount,
      // Skips a lossy, full-size conversion of HEIC, which the image encoder reads itself.
      assetRepresentationMode: 'current',
    });
    return getPhotoPaths(response);
  },
};
