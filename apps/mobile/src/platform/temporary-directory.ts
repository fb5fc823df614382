import type { FileSystem } from './file-system';

/** Deletes the directory, with any plaintext in it, when `task` settles. */
export async function withTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await fileSystem.createTemporaryDirectory();
  try {
    return await task(directory);
  } finally {
    await fileSystem.deletePath(directory);
  }
}
