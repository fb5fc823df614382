import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Bundles `entryPoints` and the PDF worker, and returns the input paths. Paths start at apps/server. */
export async function bundleServer(
  entryPoints: Record<string, string>,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: { ...entryPoints, 'pdf-worker': 'src/pdf/worker/main.ts' },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@vault/domain'),
  });
  return Object.keys(metafile.inputs);
}
