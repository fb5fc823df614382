import { PLANS, type Clock } from '@vault/domain';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { ApiError } from '../src/http/api-error';
import type { ReceiptVerifier, ReceiptVerifiers } from '../src/receipts/receipt-verifier';

const receiptPartsSchema = z.tuple([
  z.literal('fake'),
  z.enum([...PLANS, 'revoked']),
  z.string().min(1),
]);

/** Both stores accept `fake:<monthly|yearly|lifetime|revoked>:<transactionId>`. */
export function createFakeReceiptVerifiers(clock: Clock): ReceiptVerifiers {
  const verifier: ReceiptVerifier = {
    verifyReceipt({ receipt }) {
      const parts = receiptPartsSchema.safeParse(receipt.split(':'));
      if (!parts.success)
        return Promise.reject(new ApiError('invalid_receipt', 'receipt is not a fake receipt'));

      const [, kind, purchaseId] = parts.data;
      const plan = kind === 'revoked' ? 'lifetime' : kind;
      const verifiedAt = clock.getNow();
      const periodEnd = DateTime.fromJSDate(verifiedAt).plus({
        months: plan === 'yearly' ? 12 : 1,
      });
      const expiresAt = plan === 'lifetime' ? null : periodEnd.toJSDate();
      return Promise.resolve({
        purchaseId,
        plan,
        expiresAt,
        isRevoked: kind === 'revoked',
        verifiedAt,
      });
    },
  };
  return { apple: verifier, google: verifier };
}
