import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findBundleErrors, MAX_BYTECODE_BYTES } from './bundle-checks.mts';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const NODE_MODULES = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function getHermescPath(): string {
  const directory = path.join(NODE_MODULES, 'hermes-compiler/hermesc');
  if (process.platform === 'darwin') return path.join(directory, 'osx-bin/hermesc');
  if (process.platform === 'win32') return path.join(directory, 'win64-bin/hermesc.exe');
  return path.join(directory, 'linux64-bin/hermesc');
}

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Uses the options of the Gradle and Xcode release builds. */
function buildBundle(platform: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    path.join(NODE_MODULES, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  const hermesOptions = ['-O', '-w', '-emit-binary', '-output-source-map'];
  runCommand(getHermescPath(), [...hermesOptions, '-out', bytecodePath, bundlePath]);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return {
    modulePaths: sources.map((source) => path.relative(REPOSITORY_DIRECTORY, source)),
    sourceCode: readFileSync(bundlePath, 'utf8'),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundle = buildBundle(platform);
  const size = `${formatMegabytes(bundle.bytecodeBytes)} of ${formatMegabytes(MAX_BYTECODE_BYTES)}`;
  console.log(`dist/${platform}.hbc: ${size}, ${bundle.modulePaths.length} modules`);

  for (const error of findBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
