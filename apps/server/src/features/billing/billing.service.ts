import type { BillingProvider, Entitlement, ReceiptInput } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ReceiptVerifier, StoreNotification } from '../../receipts/receipt-verifier';
import { createStoreUnavailableError } from '../../receipts/store-request';
import { findPurchase } from './purchases.repository';
import { claimPurchase, updatePurchase } from './purchases.service';

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: ReceiptInput,
): Promise<Entitlement> {
  const { billingProvider } = receipt;
  const purchase = await getVerifier(dependencies, billingProvider).verifyReceipt(receipt);
  if (!purchase) throw new ApiError('invalid_receipt', 'receipt is not a purchase of a plan');
  return claimPurchase(dependencies, userId, { ...purchase, billingProvider });
}

export async function handleNotification(
  dependencies: Dependencies,
  billingProvider: BillingProvider,
  notification: StoreNotification,
): Promise<void> {
  const verifier = getVerifier(dependencies, billingProvider);
  const purchase = await verifier.verifyNotification(notification);
  if (purchase) await updatePurchase(dependencies, { ...purchase, billingProvider });
}

export async function recheckPurchase(dependencies: Dependencies, id: string): Promise<void> {
  const stored = await findPurchase(dependencies.database, id);
  if (!stored) return;
  const { billingProvider } = stored;
  const purchase = await getVerifier(dependencies, billingProvider).fetchPurchase(stored);
  if (purchase) await updatePurchase(dependencies, { ...purchase, billingProvider });
}

export async function acknowledgePurchase(dependencies: Dependencies, id: string): Promise<void> {
  const stored = await findPurchase(dependencies.database, id);
  if (stored) await getVerifier(dependencies, stored.billingProvider).acknowledgePurchase(stored);
}

function getVerifier(
  { receiptVerifiers }: Dependencies,
  billingProvider: BillingProvider,
): ReceiptVerifier {
  const verifier = receiptVerifiers[billingProvider];
  if (verifier) return verifier;
  throw createStoreUnavailableError(`billingProvider ${billingProvider} is not configured`);
}
