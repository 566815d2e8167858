import {
  PRODUCT_IDS,
  PurchaseCancelled,
  PurchasePending,
  StoreUnavailable,
} from '../../src/services/billing';
import { createFakeBilling, type BillingMode } from '../billing.fake';

const NOW = new Date(2027, 0, 10, 12);

function createBilling(mode: BillingMode = 'succeed') {
  const billing = createFakeBilling(() => NOW);
  billing.setMode(mode);
  return billing;
}

async function createBillingWithPendingPurchase() {
  const billing = createBilling('pending');
  await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toBeInstanceOf(PurchasePending);
  return billing;
}

it.each([
  [PRODUCT_IDS.monthly, new Date(2027, 1, 10, 12)],
  [PRODUCT_IDS.yearly, new Date(2028, 0, 10, 12)],
])('restores a purchase of %s with its expiry', async (productId, expectedExpiry) => {
  const billing = createBilling();

  await billing.purchase(productId);

  expect(await billing.restore()).toEqual({
    isPremium: true,
    productId,
    expiresAt: expectedExpiry.toISOString(),
  });
});

it('sells no second subscription', async () => {
  const billing = createBilling();
  billing.grantSubscription(PRODUCT_IDS.monthly);

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toMatchObject({
    productId: PRODUCT_IDS.monthly,
  });
});

it('lets a subscription lapse after its period', async () => {
  let now = NOW;
  const billing = createFakeBilling(() => now);
  billing.grantSubscription(PRODUCT_IDS.monthly);

  now = new Date(2027, 1, 11);

  expect(await billing.restore()).toMatchObject({ isPremium: false });
});

it.each([
  ['cancel', PurchaseCancelled],
  ['fail', StoreUnavailable],
] as const)('rejects a purchase in mode "%s"', async (mode, expectedError) => {
  await expect(createBilling(mode).purchase(PRODUCT_IDS.monthly)).rejects.toBeInstanceOf(
    expectedError,
  );
});

it('does not respond in mode "hang"', async () => {
  const timeout = new Promise(resolve => setTimeout(() => resolve('timeout'), 0));

  expect(await Promise.race([createBilling('hang').getProducts(), timeout])).toBe('timeout');
});

it('reports an active subscription as expired in mode "expired"', async () => {
  const billing = createBilling('expired');
  billing.grantSubscription(PRODUCT_IDS.yearly);

  expect(await billing.restore()).toMatchObject({
    isPremium: false,
    productId: PRODUCT_IDS.yearly,
  });
});

it('grants nothing while a purchase is pending', async () => {
  const billing = await createBillingWithPendingPurchase();

  expect(await billing.restore()).toMatchObject({ isPremium: false });
});

it('grants premium once a pending purchase is approved', async () => {
  const billing = await createBillingWithPendingPurchase();

  billing.approvePendingPurchase();

  expect(await billing.restore()).toMatchObject({ isPremium: true });
});

it('notifies subscribers of an approval', async () => {
  const billing = await createBillingWithPendingPurchase();
  const listener = jest.fn();
  billing.subscribe(listener);

  billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('counts only the restores that allow a sign-in prompt', async () => {
  const billing = createBilling();

  await billing.restore();
  await billing.restore({ allowSignInPrompt: true });

  expect(billing.signInPromptCount).toBe(1);
});
