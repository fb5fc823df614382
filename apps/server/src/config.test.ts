import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEV_ENVIRONMENT } from '../dev/dev-options';
import { configSchema, parseSettings, type Environment } from './config';
import { appleSettingsSchema, googleSettingsSchema } from './receipts/store-settings';
import { directorySettingsSchema, s3SettingsSchema } from './storage/configured-file-store';

const VALID_ENVIRONMENT = {
  ...DEV_ENVIRONMENT,
  PUBLIC_URL: 'https://vault.example',
  SMTP_URL: 'smtps://mail.example',
};

function parseConfig(changes: Environment) {
  return parseSettings(configSchema, { ...VALID_ENVIRONMENT, ...changes });
}

describe('parseSettings', () => {
  it.each(Object.keys(VALID_ENVIRONMENT).filter((name) => name in configSchema.shape))(
    'requires %s',
    (name) => {
      expect(() => parseConfig({ [name]: '' })).toThrow(
        `Invalid configuration: ${name} (required)`,
      );
    },
  );

  it.each([
    ['SECRET_KEY', 'c2hvcnQ='],
    ['MASTER_KEYS', `${DEV_ENVIRONMENT.MASTER_KEYS},c2hvcnQ=`],
    ['DATABASE_URL', 'mysql://user:secret@database.example/vault'],
    ['PUBLIC_URL', 'vault.example'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'everyone'],
  ])('names an invalid %s without its value', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(`Invalid configuration: ${name} (`);
    expect(() => parseConfig({ [name]: value })).not.toThrow(value);
  });

  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfig({})).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig({ PUBLIC_URL: 'https://vault.example/' }).PUBLIC_URL).toBe(
      'https://vault.example',
    );
  });
});

it.each([
  ['operations.md', [configSchema, directorySettingsSchema, s3SettingsSchema]],
  ['stores.md', [appleSettingsSchema, googleSettingsSchema]],
])('docs/%s has one table row for each of its settings', async (fileName, schemas) => {
  const page = await readFile(new URL(`../../../docs/${fileName}`, import.meta.url), 'utf8');

  const documentedNames = page.match(/(?<=^\| `)[A-Z\d_]+(?=`)/gm);

  expect(documentedNames?.sort()).toEqual(
    schemas.flatMap(({ shape }) => Object.keys(shape)).sort(),
  );
});

describe('the production entry point', () => {
  function runMain(changes: Environment) {
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: new URL('..', import.meta.url),
      env: { ...VALID_ENVIRONMENT, ...changes, NODE_NO_WARNINGS: '1' },
    });
  }

  it('exits with one line when its secrets are missing', async () => {
    await expect(runMain({ MASTER_KEYS: undefined, SECRET_KEY: undefined })).rejects.toMatchObject({
      code: 1,
      stderr: 'Invalid configuration: MASTER_KEYS (required), SECRET_KEY (required)\n',
    });
  });

  it('exits with one line, without the password, when the database is unreachable', async () => {
    const closingServer = createServer((socket) => socket.resume().end()).listen(0, '127.0.0.1');
    onTestFinished(() => void closingServer.close());
    await once(closingServer, 'listening');
    const host = `127.0.0.1:${(closingServer.address() as AddressInfo).port}`;

    await expect(
      runMain({ DATABASE_URL: `postgres://vault:secret@${host}/vault` }),
    ).rejects.toMatchObject({
      code: 1,
      stderr:
        `Cannot connect to PostgreSQL at ${host} (Error: Connection terminated unexpectedly). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.\n',
    });
  });
});
