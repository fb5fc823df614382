import type { MergeRequest, VaultDocument } from '@vault/domain';
import { useCallback, useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { downloadPdf } from '../redaction/server-copy/pdf-downloads';
import { useTemporaryPdf } from '../redaction/server-copy/use-temporary-pdf';
import { waitForBackup } from '../redaction/server-copy/wait-for-backup';

export const MERGE_STAGES = ['backup', 'merge', 'download'] as const;

export interface MergeProgress {
  stage: (typeof MERGE_STAGES)[number];
  /** From 0 to 1. The server reports none for `merge`. */
  stageProgress: number;
}

const INITIAL_PROGRESS: MergeProgress = { stage: 'backup', stageProgress: 0 };

export function useMergedPdf(documents: VaultDocument[], maxSizeBytes: number | null) {
  const account = useAccount();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  const writePdf = useCallback(
    async (path: string, signal: AbortSignal) => {
      setProgress(INITIAL_PROGRESS);
      await waitForBackup(account, documents);
      if (signal.aborted) throw new Error('signal aborted before the merge request');

      setProgress({ stage: 'merge', stageProgress: 0 });
      const request: MergeRequest = { documentIds: documents.map(({ id }) => id), maxSizeBytes };
      await downloadPdf(account, {
        method: 'POST',
        url: '/v1/documents/merge',
        headers: { 'Content-Type': 'application/json' },
        body: { text: JSON.stringify(request) },
        responsePath: path,
        onDownloadProgress: ({ transferredBytes, totalBytes }) => {
          const stageProgress = totalBytes ? transferredBytes / totalBytes : 0;
          setProgress({ stage: 'download', stageProgress });
        },
      });
    },
    [account, documents, maxSizeBytes],
  );

  return { ...useTemporaryPdf(writePdf), progress };
}
