import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { createDocument, createUser } from '../../../test/factories';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { getOriginalPath } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';
import { createKeyring } from '../../crypto/keyring';
import { createEncryptedFiles } from '../../storage/encrypted-files';
import { getUser } from '../users/users.repository';
import { parseCommand } from './commands';

const server = await createTestServer();
const { config, database, fileStore } = server.dependencies;

it.each([
  ['no command', [], 'Unknown command ""'],
  ['an unknown option', ['migrate', '--force'], "Unknown option '--force'"],
  ['a word as a count', ['delete-orphans', '--confirm', 'all'], '--confirm all is not a count'],
  ['a restore without deletions', ['finish-restore'], '--deleted-accounts is required'],
  [
    'a file that lists no ids',
    ['finish-restore', '--deleted-accounts', fileURLToPath(import.meta.url)],
    'is not a user id',
  ],
])('refuses %s', (_name, commandLineArguments, message) => {
  expect(() => parseCommand(commandLineArguments)).toThrow(message);
});

describe('rotate-master-key', async () => {
  const owner = await createUser(server);
  await Promise.all(Array.from({ length: 24 }, () => createUser(server)));
  const pdf = await createTextPdf(['Certificate']);
  const { id } = await createDocument(owner, { pdf });
  const ciphertext = await readFile(getOriginalPath(owner, id));

  const newKey = randomBytes(32);
  const keyring = createKeyring(config.SECRET_KEY, [newKey, ...config.MASTER_KEYS]);
  const rotateKey = () => parseCommand(['rotate-master-key'])({ ...server.dependencies, keyring });
  const summary = await rotateKey();

  it('covers more accounts than one batch', () => {
    expect(summary).toBe('Data keys rewrapped: 25');
  });

  it('changes nothing when it is repeated', async () => {
    expect(await rotateKey()).toBe('Data keys rewrapped: 0');
  });

  it('makes files readable with only the new key', async () => {
    const files = createEncryptedFiles(fileStore, createKeyring(config.SECRET_KEY, [newKey]));
    const user = await getUser(database, owner.userId);

    expect(await files.readFile(user, `${user.id}/${id}/1.pdf`)).toEqual(pdf);
  });

  it('rewrites no file', async () => {
    expect(await readFile(getOriginalPath(owner, id))).toEqual(ciphertext);
  });
});
