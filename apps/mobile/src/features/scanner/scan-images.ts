import { writeSetting } from '../../database/settings';
import type { ScanTarget } from '../../navigation/routes';
import type { AccountServices } from '../../store/local-store';
import { OPEN_SCAN_SETTING } from './scan-draft';

/** Opens the platform's scanner, or else the camera. `imagePaths` is empty when cancelled. */
export async function scanImages(
  { connection, platform: { camera } }: AccountServices,
  target: ScanTarget,
  maxImageCount: number,
): Promise<{ imagePaths: string[]; hasScanner: boolean }> {
  await writeSetting(connection, OPEN_SCAN_SETTING, target);
  const result = await camera.scanPages(maxImageCount);
  if (result.status === 'scanned') return { imagePaths: result.imagePaths, hasScanner: true };
  if (result.status === 'cancelled') return { imagePaths: [], hasScanner: true };

  const photoPath = await camera.takePhoto();
  return { imagePaths: photoPath === null ? [] : [photoPath], hasScanner: false };
}
