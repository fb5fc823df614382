import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../account/AccountContext';
import { createFileIndexer, type FileIndexer } from './file-indexer';

const FileIndexerContext = createContext<FileIndexer | null>(null);

/** Indexes the account's files while it is mounted. Requires the first snapshot. */
export function FileIndexerProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const [indexer] = useState(() => createFileIndexer(account));
  useEffect(() => indexer.startIndexing(), [indexer]);
  return <FileIndexerContext value={indexer}>{children}</FileIndexerContext>;
}

export function useFileIndexer(): FileIndexer {
  const indexer = use(FileIndexerContext);
  if (!indexer) throw new Error('useFileIndexer requires a FileIndexerProvider');
  return indexer;
}
