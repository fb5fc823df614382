import { systemClock } from '@vault/domain';
import { configSchema, parseSettings } from './config';
import { createDataDependencies } from './dependencies';
import { parseCommand } from './features/admin/commands';
import { createLogger } from './logger';
import { exitWithError } from './startup-error';
import { createConfiguredFileStore } from './storage/configured-file-store';

/** Migrations and a restore change whole tables in one statement. */
const DATABASE_TIMEOUT_SECONDS = 3600;

async function main(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  const config = { ...parseSettings(configSchema, process.env), DATABASE_TIMEOUT_SECONDS };
  const dependencies = await createDataDependencies({
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL, process.stderr),
    fileStore: createConfiguredFileStore(process.env),
  });
  process.stdout.write(`${await runCommand(dependencies)}\n`);
  await dependencies.pool.end();
}

await main().catch(exitWithError);
