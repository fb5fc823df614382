import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { idSchema } from '@vault/domain';
import type { DataDependencies } from '../../dependencies';
import { StartupError } from '../../startup-error';
import { deleteOrphanedFiles } from '../cleanup/orphaned-files';
import { rotateMasterKey } from './key-rotation';
import { finishRestore } from './restore';

const USAGE = `Usage: admin.js migrate
       admin.js rotate-master-key
       admin.js finish-restore --deleted-accounts FILE [--confirm MISSING_FILE_COUNT]
       admin.js delete-orphans [--confirm ORPHAN_COUNT]`;

/** Resolves to a summary for the operator. */
type Command = (dependencies: DataDependencies) => Promise<string>;

export function parseCommand(commandLineArguments: string[]): Command {
  try {
    return createCommand(commandLineArguments);
  } catch (error) {
    throw new StartupError(`${String(error)}\n${USAGE}`);
  }
}

function createCommand(commandLineArguments: string[]): Command {
  const { positionals, values } = parseArgs({
    args: commandLineArguments,
    allowPositionals: true,
    options: { 'deleted-accounts': { type: 'string' }, confirm: { type: 'string', default: '0' } },
  });
  if (!/^\d+$/.test(values.confirm)) throw new Error(`--confirm ${values.confirm} is not a count`);
  const confirmedCount = Number(values.confirm);
  const commandName = positionals.join(' ');

  switch (commandName) {
    // Connecting applies the migrations.
    case 'migrate':
      return () => Promise.resolve('The database is up to date.');
    case 'rotate-master-key':
      return async (dependencies) => `Data keys rewrapped: ${await rotateMasterKey(dependencies)}`;
    case 'delete-orphans':
      return async (dependencies) =>
        `Files deleted: ${await deleteOrphanedFiles(dependencies, { confirmedCount })}`;
    case 'finish-restore': {
      const options = { deletedUserIds: readUserIds(values['deleted-accounts']), confirmedCount };
      return async (dependencies) => {
        const { missingFileCount } = await finishRestore(dependencies, options);
        return `The restore is finished. Missing originals: ${missingFileCount}`;
      };
    }
    default:
      throw new Error(`Unknown command "${commandName}"`);
  }
}

function readUserIds(filePath: string | undefined): string[] {
  if (filePath === undefined) throw new Error('--deleted-accounts is required');
  const tokens = readFileSync(filePath, 'utf8').match(/\S+/g) ?? [];
  return tokens.map((token) => {
    const { data: userId } = idSchema.safeParse(token);
    if (!userId) throw new Error(`"${token}" in ${filePath} is not a user id`);
    return userId;
  });
}
