import { defineProject } from 'vitest/config';

// Jest runs the app's tests, which need React Native's preset. These read the native projects.
export default defineProject({
  test: {
    include: ['{native-tests,scripts}/**/*.test.mts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
