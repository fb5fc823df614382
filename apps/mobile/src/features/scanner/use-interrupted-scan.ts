import { useEffect } from 'react';
import { useAccount } from '../../account/AccountContext';
import { readSetting } from '../../database/settings';
import { useAppNavigation, type ScanTarget } from '../../navigation/routes';
import { deleteScannedPages } from '../../platform/scanned-pages';
import type { AccountServices } from '../../store/local-store';
import { OPEN_SCAN_SETTING } from './scan-draft';

/** Resolves to the target of this account's interrupted scan. Deletes another account's pages. */
async function findInterruptedScan({
  connection,
  platform,
}: AccountServices): Promise<ScanTarget | null> {
  const imagePaths = await platform.camera.listScannedPages();
  if (imagePaths.length === 0) return null;
  const target = await readSetting(connection, OPEN_SCAN_SETTING);
  if (!target) await deleteScannedPages(platform);
  return target;
}

/** Opens the Scanner with the pages of a scan during which the OS terminated the app. */
export function useInterruptedScan(): void {
  const account = useAccount();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function openScanner(): Promise<void> {
      // After a failure, the pages remain for the next start.
      const target = await findInterruptedScan(account).catch(() => null);
      if (target) navigation.push('Scanner', { ...target, hasInterruptedScan: true });
    }
    void openScanner();
  }, [account, navigation]);
}
