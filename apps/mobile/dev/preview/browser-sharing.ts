import type { Sharing } from '../../src/platform/sharing';
import { makeAsync } from '../make-async';
import { getBaseName, type MemoryDisk } from '../memory-disk';

/** A shared URL opens in a new tab, and a shared file becomes a download. */
export function createBrowserSharing(disk: MemoryDisk): Sharing {
  return {
    copyText: (text) => void navigator.clipboard.writeText(text),
    shareUrl: makeAsync((url) => void window.open(url, '_blank', 'noopener')),
    shareFile: makeAsync((path, mimeType) => {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(new Blob([disk.readFile(path)], { type: mimeType }));
      anchor.download = getBaseName(path);
      anchor.click();
      URL.revokeObjectURL(anchor.href);
    }),
  };
}
