export const TEST_POOL_OPTIONS = {
  workerUrl: new URL('../../src/pdf/worker/main.ts', import.meta.url),
  execArgv: ['--import', 'tsx'],
  processCount: 1,
  maxQueueLength: 100,
  timeoutMs: 60_000,
  maxMemoryBytes: 768 * 1024 * 1024,
};
