import type { VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { selectDocuments } from '../../store/selectors';

/** The document that had this file on mount. Saving the file does not change the result. */
export function useDuplicateDocument(fileSha256: string): VaultDocument | undefined {
  const { store } = useAccount();
  const [duplicate] = useState(() =>
    selectDocuments(store.getState()).find((document) => document.fileSha256 === fileSha256),
  );
  return duplicate;
}
