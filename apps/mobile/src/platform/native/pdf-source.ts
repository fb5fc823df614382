import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import NativeVault from '../../../modules/vault-native/src/NativeVault';
import type { ImportedFile, PdfSource } from '../pdf-source';
import { type IncomingPdfs, receiveIncomingPdfs } from './incoming-pdfs';
import { createTemporaryPath } from './temporary-files';

// The sender chooses the display name, so it never becomes part of a path.
async function importFile(uri: string): Promise<ImportedFile> {
  const path = createTemporaryPath(BlobUtil.fs, '.pdf');
  return { path, fileName: await NativeVault.importFile(uri, path) };
}

async function pickPdf(): Promise<ImportedFile | null> {
  try {
    const [{ uri }] = await pick({ mode: 'import', type: types.pdf });
    return await importFile(uri);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export function createPdfSource(): PdfSource & IncomingPdfs {
  // The app registers no URL scheme, so every URL that `Linking` reports is a shared file.
  const incomingPdfs = receiveIncomingPdfs({
    getInitialUri: () => Linking.getInitialURL(),
    onUri: (listener) => Linking.addEventListener('url', ({ url }) => listener(url)),
    importFile,
  });
  return { pickPdf, ...incomingPdfs };
}
