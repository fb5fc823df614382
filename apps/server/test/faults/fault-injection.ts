import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { createEmail } from '../factories';
import { createClient } from './client';
import type { Cluster } from './cluster';
import type { InstanceFault } from './instance-main';

export type Fault = InstanceFault | 'instanceKill' | 'databaseDisconnect' | 'smtpOutage';

const SEED = Number(process.env.FAULT_SEED ?? 1);

/** Returns each fault as often as its count says, in a seeded random order. */
export function shuffleFaults(counts: [Fault, number][]): Fault[] {
  const faults = counts.flatMap(([fault, count]) => Array.from({ length: count }, () => fault));
  const permutations = fc.shuffledSubarray(faults, { minLength: faults.length });
  return fc.sample(permutations, { seed: SEED, numRuns: 1 }).flat();
}

/** Resolves to `false` if the fault had no effect, because its target was not running. */
export async function injectFault(
  cluster: Cluster,
  fault: Fault,
  instanceIndex: number,
): Promise<boolean> {
  switch (fault) {
    case 'instanceKill':
      await cluster.getInstance(instanceIndex).killAndRestart();
      return true;
    case 'databaseDisconnect':
      return dropDatabaseConnections(cluster);
    case 'smtpOutage':
      await interruptSmtpServer(cluster);
      return true;
    default:
      return cluster.getInstance(instanceIndex).injectFault(fault);
  }
}

async function dropDatabaseConnections({ databaseClient }: Cluster): Promise<boolean> {
  const { rows } = await databaseClient.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);
  return rows.length > 0;
}

/** The outage lasts until a request has failed because of it. */
async function interruptSmtpServer(cluster: Cluster): Promise<void> {
  const { sendRequest } = createClient(cluster);
  const request = { method: 'POST', path: '/v1/auth/codes', body: { email: createEmail() } };
  await cluster.smtpServer.close();
  await vi.waitFor(() => expect(sendRequest(request)).rejects.toThrow('mail_unavailable'), 60_000);
  await cluster.smtpServer.reopen();
}
