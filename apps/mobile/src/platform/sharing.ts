/** The share functions resolve when the sheet closes, also when the user cancels it. */
export interface Sharing {
  copyText: (text: string) => void;
  shareUrl: (url: string) => Promise<void>;
  /**
   * `path` must be in a temporary directory; its base name is the name that the target app sees.
   * An Android target can read the file after this resolves, so the caller must not delete it.
   */
  shareFile: (path: string, mimeType: string) => Promise<void>;
}
