import type { Entitlement, ReceiptInput } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { runMutation } from '../sync/mutation';
import { getEntitlement } from '../users/entitlement';
import { updateUser } from '../users/users.repository';
import { findLongestPurchase, upsertPurchase } from './purchases.repository';

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: ReceiptInput,
): Promise<Entitlement> {
  const { billingProvider } = receipt;
  const verifier = dependencies.receiptVerifiers[billingProvider];
  if (!verifier)
    throw new ApiError('store_unavailable', `billingProvider ${billingProvider} is not configured`);
  const purchase = await verifier.verifyReceipt(receipt);

  return runMutation(dependencies, userId, async ({ transaction, now }) => {
    const purchaserId = await upsertPurchase(transaction, { ...purchase, billingProvider, userId });
    if (purchaserId !== userId)
      throw new ApiError('purchase_in_use', 'The purchase belongs to another account');

    const longest = await findLongestPurchase(transaction, userId);
    const user = await updateUser(transaction, userId, {
      plan: longest?.plan ?? null,
      planExpiresAt: longest?.expiresAt ?? null,
    });
    return getEntitlement(user, now);
  });
}
