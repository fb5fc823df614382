import type { ColumnType } from 'kysely';

/** A `timestamptz`, read as an ISO 8601 string in UTC. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** A `jsonb`, written as text because pg would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
