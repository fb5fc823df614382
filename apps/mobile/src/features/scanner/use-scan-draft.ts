import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccount } from '../../account/AccountContext';
import { toFailure, type Failure } from '../../errors/app-error';
import { readScanDraft, type ScanDraft } from './scan-draft';

/** `draft` is `null` until it is read. It is read again whenever the screen gains the focus. */
export function useScanDraft() {
  const { connection } = useAccount();
  const [state, setState] = useState<{ draft: ScanDraft | null; failure: Failure | null }>({
    draft: null,
    failure: null,
  });

  const reloadDraft = useCallback(
    () =>
      readScanDraft(connection).then(
        (draft) => setState({ draft, failure: null }),
        (error: unknown) => setState({ draft: null, failure: toFailure(error) }),
      ),
    [connection],
  );
  useFocusEffect(useCallback(() => void reloadDraft(), [reloadDraft]));

  return { ...state, reloadDraft };
}
