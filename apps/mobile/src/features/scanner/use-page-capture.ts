import { MAX_PAGE_COUNT } from '@vault/domain';
import { useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { runEach } from '../../async/run-each';
import { useAction } from '../../errors/use-action';
import type { ScanTarget } from '../../navigation/routes';
import { storeCapturedPage } from './store-captured-page';

export type PageSource = 'camera' | 'photoLibrary';

interface PageCaptureOptions {
  target: ScanTarget;
  draftPageCount: number;
  onPageStored: () => Promise<void>;
}

/** Adds pages to the draft. `progress` is from 0 to 1 while they are stored, otherwise `null`. */
export function usePageCapture({ target, draftPageCount, onPageStored }: PageCaptureOptions) {
  const account = useAccount();
  const { camera } = account.platform;
  const [progress, setProgress] = useState<number | null>(null);
  const [isScannerUnavailable, setIsScannerUnavailable] = useState(false);
  // Pages past MAX_PAGE_COUNT stay in the draft for the next document, so this is never 0.
  const maxImageCount = MAX_PAGE_COUNT - (draftPageCount % MAX_PAGE_COUNT);

  async function scanImages(): Promise<string[]> {
    const result = await camera.scanPages(maxImageCount);
    setIsScannerUnavailable(result.status === 'unavailable');
    if (result.status === 'scanned') return result.imagePaths;
    if (result.status === 'cancelled') return [];
    const photoPath = await camera.takePhoto();
    return photoPath === null ? [] : [photoPath];
  }

  const captureAction = useAction(async (source: PageSource) => {
    const imagePaths =
      source === 'camera' ? await scanImages() : await camera.pickPhotos(maxImageCount);
    await runEach(imagePaths, async (imagePath) => {
      setProgress(imagePaths.indexOf(imagePath) / imagePaths.length);
      await storeCapturedPage(account, target, imagePath);
      await onPageStored();
    }).finally(() => setProgress(null));
  });

  return { captureAction, progress, isScannerUnavailable };
}
