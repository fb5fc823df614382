const MIN_DELAY_MS = 5 * 60_000;
// Both stores retry a failed payment for up to 60 days.
const MAX_OVERDUE_MS = 60 * 24 * 3600_000;

/**
 * Returns when to read a subscription again in case its notification is lost: at its expiry, then
 * at doubling intervals for as long as the store can still renew it.
 */
export function getRecheckTime(expiresAt: Date, now: Date): Date | null {
  const overdueMs = now.getTime() - expiresAt.getTime();
  if (overdueMs < 0) return expiresAt;
  if (overdueMs > MAX_OVERDUE_MS) return null;
  return new Date(now.getTime() + Math.max(overdueMs, MIN_DELAY_MS));
}
