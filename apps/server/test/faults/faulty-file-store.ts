import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FileStore, OpenedFile } from '../../src/storage/file-store';
import { readOpenedFile } from '../file-store-suite';

const FAULT_DURATION_MS = 100;

export type StorageFault = 'storageFull' | 'storageFailure' | 'interruptedRead';

/** Wraps a real store. */
export function createFaultyFileStore(store: FileStore) {
  const events = new EventEmitter();
  let activeFault: StorageFault | null = null;

  function throwSystemError(code: string): never {
    events.emit('failure');
    throw Object.assign(new Error(`Injected ${code}`), { code });
  }

  async function* readFirstHalf(file: OpenedFile): AsyncGenerator<Buffer> {
    const bytes = await readOpenedFile(file);
    // Two chunks, because decryption withholds the last one.
    yield bytes.subarray(0, bytes.length / 4);
    await sleep(1);
    yield bytes.subarray(bytes.length / 4, bytes.length / 2);
    await sleep(1);
    throwSystemError('EIO');
  }

  const fileStore: FileStore = {
    ...store,
    async writeFile(key, chunks) {
      if (activeFault === 'storageFull') throwSystemError('ENOSPC');
      await store.writeFile(key, chunks);
      // The file exists although the write failed, as after a lost reply.
      if (activeFault === 'storageFailure') throwSystemError('EIO');
    },
    async openFile(key) {
      if (activeFault === 'storageFailure') throwSystemError('EIO');
      const file = await store.openFile(key);
      if (!file || activeFault !== 'interruptedRead') return file;
      return { ...file, chunks: readFirstHalf(file) };
    },
    async deleteFile(key) {
      if (activeFault === 'storageFailure') throwSystemError('EIO');
      await store.deleteFile(key);
    },
  };

  /** Ends `FAULT_DURATION_MS` after the first operation that `fault` made fail. */
  async function injectFault(fault: StorageFault): Promise<void> {
    activeFault = fault;
    await once(events, 'failure');
    await sleep(FAULT_DURATION_MS);
    activeFault = null;
  }

  return { fileStore, injectFault };
}
