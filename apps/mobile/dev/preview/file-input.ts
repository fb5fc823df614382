import type { Camera } from '../../src/platform/camera';
import type { PdfSource } from '../../src/platform/pdf-source';
import { createIncomingPdfs, importPdfFile } from '../incoming-pdfs';
import type { MemoryDisk } from '../memory-disk';

async function readFile(file: File) {
  return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** Resolves to an empty array when cancelled. */
async function selectFiles(accept: string, maxFileCount: number) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxFileCount > 1, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].slice(0, maxFileCount).map(readFile));
}

export function createFileInputCamera(disk: MemoryDisk): Camera {
  async function pickPhotos(maxPhotoCount: number): Promise<string[]> {
    const files = await selectFiles('image/*', maxPhotoCount);
    return files.map(({ fileName, bytes }) => disk.createFile(fileName, bytes));
  }

  return {
    requestPermission: () => Promise.resolve(true),
    hasPermission: () => Promise.resolve(true),
    async scanPages(maxPageCount) {
      const imagePaths = await pickPhotos(maxPageCount);
      return imagePaths.length > 0 ? { status: 'scanned', imagePaths } : { status: 'cancelled' };
    },
    // The preview's files do not outlast a reload.
    listScannedPages: () => Promise.resolve([]),
    takePhoto: async () => (await pickPhotos(1))[0] ?? null,
    pickPhotos,
  };
}

/** A file dropped on the page arrives as if another app had shared it. */
export function createFileInputPdfSource(disk: MemoryDisk): PdfSource {
  const { onIncomingPdf, receivePdf, receiveUnreadablePdf } = createIncomingPdfs(disk);
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) readFile(file).then(receivePdf, receiveUnreadablePdf);
  });

  return {
    onIncomingPdf,
    async pickPdf() {
      const [file] = await selectFiles('application/pdf', 1);
      return file ? importPdfFile(disk, file) : null;
    },
  };
}
