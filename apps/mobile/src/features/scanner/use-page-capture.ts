import { MAX_PAGE_COUNT } from '@vault/domain';
import { useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { runEach } from '../../async/run-each';
import { toFailure, type Failure } from '../../errors/app-error';
import type { ScanTarget } from '../../navigation/routes';
import { storeCapturedPage } from './store-captured-page';

/** `failedPages` retries the images that could not be stored. */
export type PageSource = 'camera' | 'photoLibrary' | 'failedPages';

interface PageCaptureOptions {
  target: ScanTarget;
  draftPageCount: number;
  onPageStored: () => Promise<void>;
}

interface CapturedImages {
  imagePaths: string[];
  /** The user finished them in the platform's scanner, and they fit one document. */
  isComplete?: boolean;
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

  async function captureImages(source: PageSource): Promise<CapturedImages> {
    if (source === 'failedPages') return { imagePaths: failedPages?.imagePaths ?? [] };
    if (source === 'photoLibrary') return { imagePaths: await camera.pickPhotos(maxImageCount) };

    const result = await camera.scanPages(maxImageCount);
    setIsScannerUnavailable(result.status === 'unavailable');
    if (result.status === 'cancelled') return { imagePaths: [] };
    if (result.status === 'scanned') {
      const { imagePaths } = result;
      return {
        imagePaths,
        isComplete: imagePaths.length > 0 && imagePaths.length <= maxImageCount,
      };
    }
    const photoPath = await camera.takePhoto();
    return { imagePaths: photoPath === null ? [] : [photoPath] };
  }

  async function addPages(source: PageSource): Promise<boolean> {
    const { imagePaths, isComplete = false } = await captureImages(source);
    const unstoredPaths = new Set(imagePaths);
    setFailedPages(null);
    try {
      await runEach(imagePaths, async (imagePath) => {
        setProgress(imagePaths.indexOf(imagePath) / imagePaths.length);
        await storeCapturedPage(account, target, imagePath);
        unstoredPaths.delete(imagePath);
        await onPageStored();
      });
      return isComplete;
    } catch (error) {
      setFailedPages({ imagePaths: [...unstoredPaths], failure: toFailure(error) });
      return false;
    } finally {
      setProgress(null);
    }
  }

  async function discardFailedPages(): Promise<void> {
    setFailedPages(null);
    await runEach(failedPages?.imagePaths ?? [], fileSystem.deletePath);
  }

  return { addPages, progress, failedPages, discardFailedPages, isScannerUnavailable };
}
