import type { RecognizedPage, VaultDocument } from '@vault/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAccount } from '../../../account/AccountContext';
import { readRecognizedPages } from '../../../indexing/file-indexes';
import { useFileIndexer } from '../../../indexing/FileIndexerProvider';
import { selectProfile } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { useToday } from '../../../ui/form/use-today';
import { detectSensitiveData, type Detection, type DetectionOptions } from './sensitive-data';

/** Each state update renders the check of all documents again, so results are stored in batches. */
const FILE_BATCH_SIZE = 25;

function useDetectionOptions(): DetectionOptions {
  const referenceDate = useToday();
  const birthDate = useAppSelector((state) => selectProfile(state).birthDate);
  return useMemo(() => ({ referenceDate, birthDate }), [birthDate, referenceDate]);
}

/** `pages` is `null` until the file's text is recognised. */
export function useDetection(pages: RecognizedPage[] | null): Detection {
  const options = useDetectionOptions();
  return useMemo(() => detectSensitiveData(pages ?? [], options), [options, pages]);
}

/** By `fileSha256`. Files are analysed once and one at a time, so a long list blocks no input. */
export function useDetections(documents: VaultDocument[]): ReadonlyMap<string | null, Detection> {
  const { connection } = useAccount();
  const indexer = useFileIndexer();
  const options = useDetectionOptions();
  const [detections, setDetections] = useState(
    () => new Map<string | null, Detection>([[null, detectSensitiveData([], options)]]),
  );

  const analyzeFile = useEffectEvent(async (fileSha256: string) => {
    const pages = await readRecognizedPages(connection, fileSha256).catch(() => null);
    return detectSensitiveData(pages ?? [], options);
  });
  const listMissingFiles = useEffectEvent(() => {
    const fileSha256s = new Set(documents.flatMap(({ fileSha256 }) => fileSha256 ?? []));
    return [...fileSha256s].filter((fileSha256) => !detections.has(fileSha256));
  });

  useEffect(() => {
    async function analyzeIndexedFile(fileSha256: string): Promise<void> {
      const detection = await analyzeFile(fileSha256);
      setDetections((previous) => new Map(previous).set(fileSha256, detection));
    }
    return indexer.onFileIndexed((fileSha256) => void analyzeIndexedFile(fileSha256));
  }, [indexer]);

  useEffect(() => {
    const controller = new AbortController();
    async function analyzeMissingFiles(): Promise<void> {
      const queue = listMissingFiles();
      while (queue.length > 0 && !controller.signal.aborted) {
        const batch = new Map<string, Detection>();
        for (const fileSha256 of queue.splice(0, FILE_BATCH_SIZE)) {
          batch.set(fileSha256, await analyzeFile(fileSha256));
        }
        // `previous` takes precedence, because a file can have been indexed during the batch.
        setDetections((previous) => new Map([...batch, ...previous]));
      }
    }
    void analyzeMissingFiles();
    return () => controller.abort();
  }, [documents]);

  return detections;
}
