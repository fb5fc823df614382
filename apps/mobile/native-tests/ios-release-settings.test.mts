import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { APP_DIRECTORY } from './support/project-files.mts';

/** Returns the exit status. `productionEnv` is the content of .env.production, if it exists. */
function runBuildPhase(configuration: string, productionEnv: string | null): number | null {
  const directory = mkdtempSync(path.join(tmpdir(), 'vault-release-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  mkdirSync(path.join(directory, 'ios'));
  if (productionEnv !== null) writeFileSync(path.join(directory, '.env.production'), productionEnv);

  return spawnSync('sh', [path.join(APP_DIRECTORY, 'ios/check-release-settings.sh')], {
    env: { ...process.env, CONFIGURATION: configuration, SRCROOT: path.join(directory, 'ios') },
  }).status;
}

it.each(['API_URL=https://vault.example', 'API_URL = "https://vault.example"\r\n'])(
  'passes a release build with %j',
  (productionEnv) => {
    expect(runBuildPhase('Release', productionEnv)).toBe(0);
  },
);

it.each([null, 'API_URL=', 'API_URL=http://vault.example', '# API_URL=https://vault.example'])(
  'fails a release build with %j',
  (productionEnv) => {
    expect(runBuildPhase('Release', productionEnv)).toBe(1);
  },
);

it('passes a debug build without .env.production', () => {
  expect(runBuildPhase('Debug', null)).toBe(0);
});
