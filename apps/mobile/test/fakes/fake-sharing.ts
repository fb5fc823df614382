import { makeAsync } from '../../dev/make-async';
import { getBaseName, type MemoryDisk } from '../../dev/memory-disk';
import type { Sharing } from '../../src/platform/sharing';

interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Buffer;
}

export interface FakeSharing extends Sharing {
  copiedTexts: string[];
  sharedUrls: string[];
  sharedFiles: SharedFile[];
}

export function createFakeSharing(disk: MemoryDisk): FakeSharing {
  const copiedTexts: string[] = [];
  const sharedUrls: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    copyText: (text) => void copiedTexts.push(text),
    shareUrl: makeAsync((url) => void sharedUrls.push(url)),
    shareFile: makeAsync((path, mimeType) => {
      const bytes = Buffer.from(disk.readFile(path));
      sharedFiles.push({ fileName: getBaseName(path), mimeType, bytes });
    }),
    copiedTexts,
    sharedUrls,
    sharedFiles,
  };
}
