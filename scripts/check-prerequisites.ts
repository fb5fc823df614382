import { createDatabaseIfMissing, dropDatabase } from '../apps/server/dev/database';
import { StartupError } from '../apps/server/src/startup-error';
import { createTemporaryDatabaseUrl } from '../apps/server/test/temporary-storage';
import { findChromiumPath } from './chromium';

function reportProblem(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

try {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await dropDatabase(databaseUrl);
} catch (error) {
  reportProblem(
    error instanceof StartupError
      ? error.message
      : `Set DATABASE_URL to a PostgreSQL user who can create databases (${String(error)}).`,
  );
}

if (!findChromiumPath()) {
  reportProblem('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}
