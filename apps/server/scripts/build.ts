import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const { metafile } = await build({
  entryPoints: { main: 'src/main.ts', 'pdf-worker': 'src/pdf/worker/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  metafile: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@vault/domain'),
  logLevel: 'info',
});

const developmentInputs = Object.keys(metafile.inputs).filter((input) =>
  /(^|\/)(dev|test)\//.test(input),
);
if (developmentInputs.length > 0) {
  throw new Error(`The build contains development code: ${developmentInputs.join(', ')}`);
}
