import type { Dependencies } from '../../dependencies';
import type { JobHandler } from '../../jobs/job';

/** How long a request whose reply was lost can be repeated. Exceeds two idle session lifetimes. */
const REPLAY_RETENTION_MS = 400 * 24 * 3600_000;

export function createCleanupJobHandler(dependencies: Dependencies): JobHandler {
  return {
    name: 'deleteExpiredRows',
    cronPattern: '17 * * * *',
    runJob: () => deleteExpiredRows(dependencies),
  };
}

async function deleteExpiredRows({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const retentionStart = new Date(now.getTime() - REPLAY_RETENTION_MS).toISOString();

  for (const table of ['oneTimeCodes', 'uploadTickets', 'sessions'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
  }
  for (const table of ['idempotencyKeys', 'refreshTokens'] as const) {
    await database.deleteFrom(table).where('createdAt', '<', retentionStart).execute();
  }
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
