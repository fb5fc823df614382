import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    include: ['{src,dev}/**/*.test.{ts,tsx}'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
  },
});
