import { expect, it } from 'vitest';
import { toSubscriptionState } from './google-purchase';

it.each([
  { yearlyExpiryTime: undefined, expectedPlan: 'monthly' },
  { yearlyExpiryTime: new Date('2028-02-07T11:00:00Z'), expectedPlan: 'yearly' },
])('selects $expectedPlan in a deferred plan change', ({ yearlyExpiryTime, expectedPlan }) => {
  const state = toSubscriptionState({
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [
      { productId: 'pro_yearly', expiryTime: yearlyExpiryTime },
      { productId: 'pro_monthly', expiryTime: new Date('2027-02-07T11:00:00Z') },
    ],
  });

  expect(state?.plan).toBe(expectedPlan);
});
