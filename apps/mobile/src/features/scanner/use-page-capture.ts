import { MAX_PAGE_COUNT } from '@vault/domain';
import { useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { runEach } from '../../async/run-each';
import { writeSetting } from '../../database/settings';
import { toFailure, type Failure } from '../../errors/app-error';
import type { ScanTarget } from '../../navigation/routes';
import { OPEN_SCAN_SETTING } from './scan-draft';
import { scanImages } from './scan-images';
import { storeCapturedPage } from './store-captured-page';

/** `failedPages` retries the images that could not be stored. */
export type PageSource = 'camera' | 'photoLibrary' | 'interruptedScan' | 'failedPages';

interface PageCaptureOptions {
  target: ScanTarget;
  draftPageCount: number;
  onPageStored: () => Promise<void>;
}

/** Their images remain as temporary files, so that a retry needs no new scan. */
interface FailedPages {
  imagePaths: string[];
  failure: Failure;
}

export interface PageCapture {
  /** Resolves to whether a complete document from the platform's scanner was stored. */
  addPages: (source: PageSource) => Promise<boolean>;
  /** From 0 to 1 while pages are stored, otherwise `null`. */
  progress: number | null;
  failedPages: FailedPages | null;
  discardFailedPages: () => Promise<void>;
  isScannerUnavailable: boolean;
}

export function usePageCapture({
  target,
  draftPageCount,
  onPageStored,
}: PageCaptureOptions): PageCapture {
  const account = useAccount();
  const { camera, fileSystem } = account.platform;
  const [progress, setProgress] = useState<number | null>(null);
  const [failedPages, setFailedPages] = useState<FailedPages | null>(null);
  const [isScannerUnavailable, setIsScannerUnavailable] = useState(false);
  // Pages past MAX_PAGE_COUNT stay in the draft for the next document, so this is never 0.
  const maxImageCount = MAX_PAGE_COUNT - (draftPageCount % MAX_PAGE_COUNT);

  /** Resolves to whether all images were stored. */
  async function storeImages(imagePaths: string[]): Promise<boolean> {
    const unstoredPaths = new Set(imagePaths);
    setFailedPages(null);
    await runEach(imagePaths, async (imagePath) => {
      setProgress(imagePaths.indexOf(imagePath) / imagePaths.length);
      await storeCapturedPage(account, target, imagePath);
      unstoredPaths.delete(imagePath);
      await onPageStored();
    }).catch((error: unknown) =>
      setFailedPages({ imagePaths: [...unstoredPaths], failure: toFailure(error) }),
    );
    setProgress(null);
    if (unstoredPaths.size > 0) return false;

    await writeSetting(account.connection, OPEN_SCAN_SETTING, null);
    return true;
  }

  async function addScannedPages(): Promise<boolean> {
    const { imagePaths, hasScanner } = await scanImages(account, target, maxImageCount);
    setIsScannerUnavailable(!hasScanner);
    const isStored = await storeImages(imagePaths);
    return isStored && hasScanner && imagePaths.length > 0 && imagePaths.length <= maxImageCount;
  }

  async function addPages(source: PageSource): Promise<boolean> {
    if (source === 'camera') return addScannedPages();
    if (source === 'photoLibrary') await storeImages(await camera.pickPhotos(maxImageCount));
    if (source === 'interruptedScan') await storeImages(await camera.listScannedPages());
    if (source === 'failedPages') await storeImages(failedPages?.imagePaths ?? []);
    return false;
  }

  async function discardFailedPages(): Promise<void> {
    setFailedPages(null);
    await runEach(failedPages?.imagePaths ?? [], fileSystem.deletePath);
  }

  return { addPages, progress, failedPages, discardFailedPages, isScannerUnavailable };
}
