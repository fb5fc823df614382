import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { bundleServer } from '../../scripts/bundle-server';

/** Inside the workspace, so that the bundles in its `dist` find node_modules. */
export const BUILD_DIRECTORY = fileURLToPath(new URL('../../.data/faults', import.meta.url));

/** A bundle starts several times faster than the sources do through tsx. */
export async function setup(): Promise<void> {
  await bundleServer(
    { admin: 'src/admin.ts', instance: 'test/faults/instance-main.ts' },
    path.join(BUILD_DIRECTORY, 'dist'),
  );
}

export function teardown(): Promise<void> {
  return rm(BUILD_DIRECTORY, { recursive: true });
}
