type ScanResult =
  | { status: 'scanned'; imagePaths: string[] }
  | { status: 'cancelled' }
  /** The device has no document scanner, as on Android without Play services. */
  | { status: 'unavailable' };

/** Every returned path is a temporary plaintext file that the caller must delete. */
export interface Camera {
  /** Shows the system prompt if the OS still allows one. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** Opens the platform's scanner. iOS can return more than `maxPageCount` pages. */
  scanPages: (maxPageCount: number) => Promise<ScanResult>;
  /**
   * Resolves to the scanned pages that have not been deleted, in order. At start-up, they belong to
   * a scan during which the OS terminated the app.
   */
  listScannedPages: () => Promise<string[]>;
  /** Opens the plain camera, without edge detection. Resolves to `null` when cancelled. */
  takePhoto: () => Promise<string | null>;
  /** Resolves to an empty array when cancelled. */
  pickPhotos: (maxPhotoCount: number) => Promise<string[]>;
}
