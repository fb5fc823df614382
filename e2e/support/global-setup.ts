import { join } from 'node:path';
import { createServer, type ViteDevServer } from 'vite';
import { startServerProcess } from '../../apps/server/test/server-process';

const PREVIEW_CONFIG_PATH = join(
  import.meta.dirname,
  '../../apps/mobile/dev/preview/vite.config.mts',
);

async function startPreview(apiUrl: string): Promise<ViteDevServer> {
  const preview = await createServer({
    configFile: PREVIEW_CONFIG_PATH,
    define: { PREVIEW_API_URL: JSON.stringify(apiUrl) },
    server: { port: 0, watch: null },
    logLevel: 'warn',
  });
  return preview.listen();
}

/** Starts the API and the preview on free ports. Playwright calls the result as the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const api = await startServerProcess();
  try {
    const preview = await startPreview(api.url);
    process.env.TEST_API_URL = api.url;
    process.env.TEST_PREVIEW_URL = preview.resolvedUrls?.local[0];
    return async () => {
      await Promise.all([preview.close(), api.stop()]);
    };
  } catch (error) {
    await api.stop();
    throw error;
  }
}
