import { createFakePurchases, type FakePurchases } from '../../dev/fake-purchases';

async function listUnfinishedReceipts(purchases: FakePurchases): Promise<string[]> {
  const { unfinishedTransactions } = await purchases.getEntitlement();
  return unfinishedTransactions.map(({ receipt }) => receipt.receipt);
}

async function finishTransactions(purchases: FakePurchases): Promise<void> {
  const { unfinishedTransactions } = await purchases.getEntitlement();
  await Promise.all(unfinishedTransactions.map((transaction) => transaction.finishTransaction()));
}

it('redelivers a transaction until it is finished', async () => {
  const purchases = createFakePurchases();
  await purchases.purchase('yearly', 'user');
  expect(await listUnfinishedReceipts(purchases)).toEqual([expect.stringMatching(/^fake:yearly:/)]);

  await finishTransactions(purchases);

  expect(await listUnfinishedReceipts(purchases)).toEqual([]);
});

it('delivers a revoked receipt with the transaction id of the purchase', async () => {
  const purchases = createFakePurchases();
  await purchases.purchase('lifetime', 'user');
  await finishTransactions(purchases);
  const [, , transactionId = ''] = purchases.finishedReceipts.join().split(':');

  purchases.revokePurchases();

  expect(await listUnfinishedReceipts(purchases)).toEqual([`fake:revoked:${transactionId}`]);
});
