import { startServerProcess, type ServerProcess } from '../../../server/test/server-process';

declare global {
  /** Jest's only channel from the global setup to the global teardown. */
  var testServerProcess: ServerProcess | undefined;
}

/** Starts one API for the whole run, unless `TEST_API_URL` already names one. */
export default async function startTestApi(): Promise<void> {
  if (process.env.TEST_API_URL) return;
  globalThis.testServerProcess = await startServerProcess();
  process.env.TEST_API_URL = globalThis.testServerProcess.url;
}
