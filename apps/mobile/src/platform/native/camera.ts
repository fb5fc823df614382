import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import DocumentScanner from 'react-native-document-scanner-plugin';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Camera } from '../camera';
import { listScannedPages, movePickedPhotos, moveScannedPages } from './camera-files';
import { convertUriToPath } from './file-uri';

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

function importPhotos(response: ImagePickerResponse): Promise<string[]> {
  const { assets = [], errorCode, errorMessage = '' } = response;
  if (errorCode) throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  const uris = assets.flatMap(({ uri }) => uri ?? []);
  return movePickedPhotos(fs, uris.map(convertUriToPath));
}

export const camera: Camera = {
  requestPermission: async () => (await request(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  hasPermission: async () => (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  async scanPages(maxPageCount) {
    const uris = await scanImageUris(maxPageCount);
    if (uris === null) return { status: 'unavailable' };
    if (uris.length === 0) return { status: 'cancelled' };
    const imagePaths = await moveScannedPages(fs, uris.map(convertUriToPath));
    return { status: 'scanned', imagePaths };
  },
  listScannedPages: () => listScannedPages(fs),
  async takePhoto() {
    const response = await launchCamera({ mediaType: 'photo', saveToPhotos: false });
    return (await importPhotos(response))[0] ?? null;
  },
  async pickPhotos(maxPhotoCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxPhotoCount,
      // Skips a lossy, full-size conversion of HEIC, which the image encoder reads itself.
      assetRepresentationMode: 'current',
    });
    return importPhotos(response);
  },
};
