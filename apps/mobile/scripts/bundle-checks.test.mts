import { expect, it } from 'vitest';
import { findBundleErrors } from './bundle-checks.mts';

it.each([
  'apps/mobile/dev/fake-purchases.ts',
  'apps/mobile/test/fakes/camera.ts',
  'packages/domain/test/factories.ts',
  'apps/mobile/src/sync/outbox.test.ts',
])('refuses a bundle that contains %s', (modulePath) => {
  expect(findBundleErrors({ modulePaths: [modulePath], bytecodeBytes: 1 })).toEqual([
    `${modulePath} is a development module`,
  ]);
});

it.each(['apps/mobile/src/platform/device.ts', 'node_modules/library/dev/warnings.js'])(
  'accepts a bundle that contains %s',
  (modulePath) => {
    expect(findBundleErrors({ modulePaths: [modulePath], bytecodeBytes: 6_000_000 })).toEqual([]);
  },
);

it('refuses bytecode above 6 MB', () => {
  expect(findBundleErrors({ modulePaths: [], bytecodeBytes: 6_000_001 })).toEqual([
    'bytecodeBytes 6000001 exceeds MAX_BYTECODE_BYTES 6000000',
  ]);
});
