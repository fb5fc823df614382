import type pg from 'pg';
import { StartupError } from '../startup-error';

export async function assertDatabaseReachable(pool: pg.Pool, databaseUrl: string): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${String(error)}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error },
    );
  }
}
