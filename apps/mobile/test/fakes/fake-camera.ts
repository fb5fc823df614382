import { makeAsync } from '../../dev/make-async';
import type { MemoryDisk } from '../../dev/memory-disk';
import type { Camera } from '../../src/platform/camera';

type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface FakeCamera extends Camera {
  /** Starts as `undetermined`, which a request turns into `granted`. */
  setPermission: (permission: CameraPermission) => void;
  setScannerAvailable: (isAvailable: boolean) => void;
  /** The result of the next scan, photo or photo selection. Without images, it is cancelled. */
  setNextImages: (images: Uint8Array[]) => void;
  /** The next scan writes its pages but never settles, as when the OS terminates the app. */
  interruptNextScan: () => void;
}

export function createFakeCamera(disk: MemoryDisk): FakeCamera {
  let permission: CameraPermission = 'undetermined';
  let isScannerAvailable = true;
  let isNextScanInterrupted = false;
  let nextImages: Uint8Array[] = [];
  const scannedPaths: string[] = [];

  function writeNextImages(maxImageCount: number): string[] {
    const images = nextImages.slice(0, maxImageCount);
    nextImages = [];
    return images.map((image) => disk.createFile('photo.jpg', image));
  }

  function assertPermission(): void {
    if (permission !== 'granted') throw new Error(`The camera permission is ${permission}`);
  }

  return {
    requestPermission: makeAsync(() => {
      if (permission === 'undetermined') permission = 'granted';
      return permission === 'granted';
    }),
    hasPermission: makeAsync(() => permission === 'granted'),
    async scanPages() {
      assertPermission();
      if (!isScannerAvailable) return { status: 'unavailable' };
      // Ignores `maxPageCount`, as iOS does.
      const imagePaths = writeNextImages(Infinity);
      scannedPaths.push(...imagePaths);
      for (const path of imagePaths) disk.retainedPaths.add(path);
      if (isNextScanInterrupted) {
        isNextScanInterrupted = false;
        await new Promise(() => undefined);
      }
      return imagePaths.length > 0 ? { status: 'scanned', imagePaths } : { status: 'cancelled' };
    },
    listScannedPages: makeAsync(() =>
      disk.listFiles().filter((path) => scannedPaths.includes(path)),
    ),
    takePhoto: makeAsync(() => {
      assertPermission();
      return writeNextImages(1)[0] ?? null;
    }),
    pickPhotos: makeAsync(writeNextImages),
    setPermission(value) {
      permission = value;
    },
    setScannerAvailable(isAvailable) {
      isScannerAvailable = isAvailable;
    },
    setNextImages(images) {
      nextImages = images;
    },
    interruptNextScan() {
      isNextScanInterrupted = true;
    },
  };
}
