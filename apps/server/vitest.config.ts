import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    include: ['{src,dev}/**/*.test.{ts,tsx}'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    // No module holds state, so test files can share their imports, which are slow to load.
    isolate: false,
  },
});
