import { createMutex } from '../../../async/mutex';
import { runEach } from '../../../async/run-each';
import type { AccountServices } from '../../../store/local-store';
import { prepareScanPdf, prepareUnlockedPdf, validatePdf, type PreparedPdf } from './prepare-pdf';

/** The plaintext files of one Document Review. */
export interface ReviewFiles {
  preparePdf: () => Promise<PreparedPdf>;
  unlockPdf: (lockedPath: string, password: string) => Promise<PreparedPdf>;
  /** Waits for the calls above, so that none of them writes a file afterwards. */
  deleteFiles: () => Promise<void>;
}

/** Takes over the file at `importedPath`. Without one, the PDF is made of the scan draft. */
export function createReviewFiles(
  services: AccountServices,
  importedPath: string | undefined,
): ReviewFiles {
  const { fileSystem } = services.platform;
  const runExclusively = createMutex();
  const temporaryPaths = importedPath ? [importedPath] : [];

  async function createOutputPath(): Promise<string> {
    const directory = await fileSystem.createTemporaryDirectory();
    temporaryPaths.push(directory);
    return `${directory}/review.pdf`;
  }

  return {
    preparePdf: () =>
      runExclusively(async () =>
        importedPath
          ? validatePdf(services.platform, importedPath)
          : prepareScanPdf(services, await createOutputPath()),
      ),
    unlockPdf: (lockedPath, password) =>
      runExclusively(async () =>
        prepareUnlockedPdf(services, lockedPath, password, await createOutputPath()),
      ),
    deleteFiles: () => runExclusively(() => runEach(temporaryPaths, fileSystem.deletePath)),
  };
}
