import { timingSafeEqual } from 'node:crypto';
import type { Transaction } from '../../../database/database';
import type { Dependencies } from '../../../dependencies';
import {
  buildVisitorCountIncrement,
  insertAccessEvents,
} from '../../access-log/access-log.repository';
import { hashPin } from '../../links/link-secrets';
import { createAccessEvent } from '../record-access';
import type { VisitAttempt } from './authorize-visit';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 15 * 60_000;
const LOCK_DURATION_SECONDS = 15 * 60;

interface PinResult {
  isAccepted: boolean;
  /** 0 when the link is not locked. */
  lockSeconds: number;
  visitorNumber: number;
}

export function getLockSeconds(pinLockedUntil: string | null, now: Date): number {
  if (pinLockedUntil === null) return 0;
  return Math.max(Math.ceil((Date.parse(pinLockedUntil) - now.getTime()) / 1000), 0);
}

/** Locks the link's activity row, so that concurrent attempts cannot exceed `MAX_FAILURE_COUNT`. */
export function verifyPin(
  { database, keyring }: Dependencies,
  attempt: VisitAttempt,
  pin: string,
): Promise<PinResult> {
  const { link, visitor, now } = attempt;
  return database.transaction().execute(async (transaction) => {
    const increment = buildVisitorCountIncrement(transaction, link.id, visitor.number ? 0 : 1);
    const activity = await increment.executeTakeFirstOrThrow();
    const visitorNumber = visitor.number ?? activity.visitorCount;
    const lockSeconds = getLockSeconds(activity.pinLockedUntil, now);
    if (lockSeconds > 0) return { isAccepted: false, lockSeconds, visitorNumber };

    if (link.pinHash && timingSafeEqual(link.pinHash, hashPin(keyring, link.id, pin))) {
      return { isAccepted: true, lockSeconds: 0, visitorNumber };
    }
    const event = { ...createAccessEvent(attempt, 'pinFail', null), visitorNumber };
    await insertAccessEvents(transaction, link.id, [event]);
    const isLocked = await lockAtFailureLimit(transaction, link.id, now);
    return { isAccepted: false, lockSeconds: isLocked ? LOCK_DURATION_SECONDS : 0, visitorNumber };
  });
}

async function lockAtFailureLimit(
  transaction: Transaction,
  linkId: string,
  now: Date,
): Promise<boolean> {
  const failures = await transaction
    .selectFrom('accessEvents')
    .select('at')
    .where((expression) => expression.and({ linkId, action: 'pinFail' }))
    .where('at', '>', new Date(now.getTime() - FAILURE_WINDOW_MS).toISOString())
    .execute();
  if (failures.length < MAX_FAILURE_COUNT) return false;

  await transaction
    .updateTable('linkActivity')
    .set({ pinLockedUntil: new Date(now.getTime() + LOCK_DURATION_SECONDS * 1000) })
    .where('linkId', '=', linkId)
    .execute();
  return true;
}
