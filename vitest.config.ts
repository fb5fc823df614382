import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      'packages/*',
      'apps/*/vitest.config.{ts,mts}',
      { test: { name: 'bench', include: ['bench/**/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
});
