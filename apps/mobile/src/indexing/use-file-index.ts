import type { RecognizedPage } from '@vault/domain';
import { useEffect, useState } from 'react';
import { useAccount } from '../account/AccountContext';
import type { SqlConnection } from '../platform/sql';
import {
  readRecognizedPages,
  readSearchText,
  readSearchTexts,
  readThumbnailBase64,
} from './file-indexes';
import { useFileIndexer } from './FileIndexerProvider';
import { createJpegUri } from './page-images';

// An index is derived data, so a failed read is treated like an index that is not built yet.
const ignoreReadError = () => undefined;

function useIndexValue<Value>(
  fileSha256: string | null,
  readValue: (connection: SqlConnection, fileSha256: string) => Promise<Value | null>,
): Value | null {
  const { connection } = useAccount();
  const indexer = useFileIndexer();
  const [entry, setEntry] = useState<{ fileSha256: string; value: Value } | null>(null);

  useEffect(() => {
    if (fileSha256 === null) return;
    const loadValue = () =>
      void readValue(connection, fileSha256).then((value) => {
        if (value !== null) setEntry({ fileSha256, value });
      }, ignoreReadError);

    loadValue();
    return indexer.onFileIndexed((indexedSha256) => {
      if (indexedSha256 === fileSha256) loadValue();
    });
  }, [connection, fileSha256, indexer, readValue]);

  return entry?.fileSha256 === fileSha256 ? entry.value : null;
}

/** `null` until the file is indexed. */
export function useThumbnailUri(fileSha256: string | null): string | null {
  const base64 = useIndexValue(fileSha256, readThumbnailBase64);
  return base64 === null ? null : createJpegUri(base64);
}

/** `null` until the file is indexed. */
export function useRecognizedPages(fileSha256: string | null): RecognizedPage[] | null {
  return useIndexValue(fileSha256, readRecognizedPages);
}

/** The normalised text of each indexed file by its SHA-256. Reads nothing until `isEnabled`. */
export function useSearchTexts(isEnabled: boolean): ReadonlyMap<string, string> {
  const { connection } = useAccount();
  const indexer = useFileIndexer();
  const [searchTexts, setSearchTexts] = useState(() => new Map<string, string>());

  useEffect(() => {
    if (!isEnabled) return;
    readSearchTexts(connection).then(setSearchTexts, ignoreReadError);
    return indexer.onFileIndexed((fileSha256) => {
      readSearchText(connection, fileSha256).then((text) => {
        if (text !== null) setSearchTexts((texts) => new Map(texts).set(fileSha256, text));
      }, ignoreReadError);
    });
  }, [connection, indexer, isEnabled]);

  return searchTexts;
}
