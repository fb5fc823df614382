import { expect, it } from 'vitest';
import { findBundleErrors } from './bundle-checks.mts';

const BUNDLE = { modulePaths: [], sourceCode: '', bytecodeBytes: 6_000_000 };

it.each([
  'apps/mobile/dev/fake-purchases.ts',
  'apps/mobile/test/fakes/camera.ts',
  'packages/domain/test/factories.ts',
  'apps/mobile/src/sync/outbox.test.ts',
])('refuses a bundle that contains %s', (modulePath) => {
  expect(findBundleErrors({ ...BUNDLE, modulePaths: [modulePath] })).toEqual([
    `${modulePath} is a development module`,
  ]);
});

it.each(['apps/mobile/src/platform/device.ts', 'node_modules/library/dev/warnings.js'])(
  'accepts a bundle that contains %s',
  (modulePath) => {
    expect(findBundleErrors({ ...BUNDLE, modulePaths: [modulePath] })).toEqual([]);
  },
);

it.each(["fetch('https://analytics.example/events');", 'var url = `wss://analytics.example`;'])(
  'refuses the unreviewed host in %s',
  (sourceCode) => {
    expect(findBundleErrors({ ...BUNDLE, sourceCode })).toEqual([
      'host analytics.example is not in REVIEWED_HOSTS',
    ]);
  },
);

it.each(['var xmlns = "http://www.w3.org/2000/svg";', "  // See 'https://docs.example'."])(
  'accepts the host in %s',
  (sourceCode) => {
    expect(findBundleErrors({ ...BUNDLE, sourceCode })).toEqual([]);
  },
);

it('refuses bytecode above 6 MB', () => {
  expect(findBundleErrors({ ...BUNDLE, bytecodeBytes: 6_000_001 })).toEqual([
    'bytecodeBytes 6000001 exceeds MAX_BYTECODE_BYTES 6000000',
  ]);
});
