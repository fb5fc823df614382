import { dirname, relative } from 'node:path/posix';
import { makeAsync } from '../../dev/make-async';
import type { FileDriver } from '../../src/platform/native/temporary-files';

interface FakeFileDriver extends FileDriver {
  /** Maps the path of each file to the path at which it started. */
  initialPaths: Map<string, string>;
}

export function createFakeFileDriver(filePaths: string[]): FakeFileDriver {
  const initialPaths = new Map(filePaths.map((path) => [path, path]));
  const directories = new Set(['/Caches', '/Documents', ...filePaths.map(dirname)]);

  return {
    initialPaths,
    dirs: { CacheDir: '/Caches', DocumentDir: '/Documents' },
    exists: makeAsync((path) => directories.has(path) || initialPaths.has(path)),
    ls: makeAsync((directory) =>
      [...directories, ...initialPaths.keys()]
        .filter((path) => dirname(path) === directory)
        .map((path) => relative(directory, path))
        // The OS lists entries in no particular order.
        .reverse(),
    ),
    mkdir: makeAsync((path) => void directories.add(path)),
    mv: makeAsync((sourcePath, path) => {
      const initialPath = initialPaths.get(sourcePath);
      if (!initialPath || !directories.has(dirname(path))) {
        throw new Error(`Cannot move sourcePath ${sourcePath} to path ${path}`);
      }
      initialPaths.set(path, initialPath);
      return initialPaths.delete(sourcePath);
    }),
    unlink: makeAsync((path) => void initialPaths.delete(path)),
  };
}
