import type { RecognizedPage, VaultDocument } from '@vault/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAccount } from '../../../account/AccountContext';
import { readRecognizedPages } from '../../../indexing/file-indexes';
import { useFileIndexer } from '../../../indexing/FileIndexerProvider';
import { selectProfile } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { useToday } from '../../../ui/form/use-today';
import { detectSensitiveData, type Detection, type DetectionOptions } from './sensitive-data';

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

  const hasDetection = useEffectEvent((fileSha256: string) => detections.has(fileSha256));
  const analyzeFile = useEffectEvent(async (fileSha256: string) => {
    const pages = await readRecognizedPages(connection, fileSha256).catch(() => null);
    const detection = detectSensitiveData(pages ?? [], options);
    setDetections((previous) => new Map(previous).set(fileSha256, detection));
  });

  useEffect(() => indexer.onFileIndexed((fileSha256) => void analyzeFile(fileSha256)), [indexer]);

  useEffect(() => {
    const controller = new AbortController();
    async function analyzeMissingFiles(): Promise<void> {
      for (const { fileSha256 } of documents) {
        if (controller.signal.aborted) return;
        if (fileSha256 !== null && !hasDetection(fileSha256)) await analyzeFile(fileSha256);
      }
    }
    void analyzeMissingFiles();
    return () => controller.abort();
  }, [documents]);

  return detections;
}
