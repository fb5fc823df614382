import type { z } from 'zod';
import type { SqlConnection, SqlStatement } from '../platform/sql';

/** A named JSON value in the account's database. Its schema is part of the stored format. */
export interface Setting<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export async function readSetting<Value>(
  connection: SqlConnection,
  { name, schema }: Setting<Value>,
): Promise<Value | null> {
  const [row] = await connection.queryRows('select json from settings where name = ?', [name]);
  return row ? schema.parse(JSON.parse(String(row.json))) : null;
}

/** A `value` of `null` deletes the setting. */
export function buildSettingWrite<Value>(
  { name }: Setting<Value>,
  value: NoInfer<Value> | null,
): SqlStatement {
  if (value === null) return ['delete from settings where name = ?', [name]];
  return [
    'insert or replace into settings (name, json) values (?, ?)',
    [name, JSON.stringify(value)],
  ];
}

export function writeSetting<Value>(
  connection: SqlConnection,
  setting: Setting<Value>,
  value: NoInfer<Value> | null,
): Promise<void> {
  return connection.executeTransaction([buildSettingWrite(setting, value)]);
}
