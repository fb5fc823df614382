import { PLANS, type Clock } from '@vault/domain';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type {
  ReceiptVerifier,
  ReceiptVerifiers,
  VerifiedPurchase,
} from '../src/receipts/receipt-verifier';

const receiptPartsSchema = z.tuple([
  z.literal('fake'),
  z.enum([...PLANS, 'revoked']),
  z.string().regex(/^[ -~]{1,200}$/),
]);

/**
 * Both stores accept `fake:<monthly|yearly|lifetime|revoked>:<transactionId>`. They keep no state,
 * so a subscription ends after one period.
 */
export function createFakeReceiptVerifiers(clock: Clock): ReceiptVerifiers {
  const verifier: ReceiptVerifier = {
    verifyReceipt: ({ receipt }) => Promise.resolve(parseFakeReceipt(receipt, clock.getNow())),
    verifyNotification: () => Promise.resolve(null),
    fetchPurchase: () => Promise.resolve(null),
    acknowledgePurchase: () => Promise.resolve(),
  };
  return { apple: verifier, google: verifier };
}

function parseFakeReceipt(receipt: string, now: Date): VerifiedPurchase | null {
  const parts = receiptPartsSchema.safeParse(receipt.split(':'));
  if (!parts.success) return null;

  const [, kind, purchaseId] = parts.data;
  const plan = kind === 'revoked' ? 'lifetime' : kind;
  const months = plan === 'yearly' ? 12 : 1;
  const periodEnd = DateTime.fromJSDate(now, { zone: 'utc' }).plus({ months }).toJSDate();
  return {
    purchaseId,
    plan,
    expiresAt: plan === 'lifetime' ? null : periodEnd,
    isActive: kind !== 'revoked',
    purchaserId: null,
    replacedPurchaseId: null,
    needsAcknowledgement: false,
    verifiedAt: now,
  };
}
