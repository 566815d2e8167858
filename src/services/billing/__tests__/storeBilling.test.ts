import {
  PRODUCT_IDS,
  PurchaseCancelled,
  PurchasePending,
  StoreUnavailable,
  type Billing,
} from '..';
import type { StoreBillingModule } from '../../../../modules/store-billing/types';
import { createStoreBilling } from '../storeBilling';

const MONTHLY_PRODUCT = { id: PRODUCT_IDS.monthly, displayPrice: '4,99 €', price: 4.99 };
const YEARLY_PRODUCT = { id: PRODUCT_IDS.yearly, displayPrice: '29,99 €', price: 29.99 };
const EXPIRES_AT = '2027-02-10T12:00:00.000Z';
const SUBSCRIPTION = { productId: PRODUCT_IDS.monthly, expiresAtMs: Date.parse(EXPIRES_AT) };
const PREMIUM = { isPremium: true, productId: PRODUCT_IDS.monthly, expiresAt: EXPIRES_AT };
const FREE = { isPremium: false, productId: null, expiresAt: null };

const rejectOffline = () => Promise.reject(new Error('Network is offline'));

function createBilling(overrides: Partial<StoreBillingModule> = {}): Billing {
  return createStoreBilling({
    getProducts: async () => [YEARLY_PRODUCT, MONTHLY_PRODUCT],
    purchase: async () => ({ status: 'purchased', subscription: SUBSCRIPTION }),
    getActiveSubscriptions: async () => [],
    syncPurchases: async () => 'synced',
    openManagement: async () => {},
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  });
}

describe('without the native module', () => {
  const billing = createStoreBilling(null);

  it.each([
    ['getProducts', () => billing.getProducts()],
    ['purchase', () => billing.purchase(PRODUCT_IDS.monthly)],
    ['restore', () => billing.restore()],
    ['openManagement', () => billing.openManagement()],
  ])('rejects %s with StoreUnavailable', async (_name, call) => {
    await expect(call()).rejects.toBeInstanceOf(StoreUnavailable);
  });

  it('subscribes and unsubscribes without an error', () => {
    expect(() => billing.subscribe(jest.fn())()).not.toThrow();
  });
});

describe('getProducts', () => {
  it("returns the monthly plan, then the yearly plan, at the store's prices", async () => {
    expect(await createBilling().getProducts()).toEqual([
      { ...MONTHLY_PRODUCT, period: 'month' },
      { ...YEARLY_PRODUCT, period: 'year' },
    ]);
  });

  it('omits a plan that the store does not sell', async () => {
    const billing = createBilling({ getProducts: async () => [YEARLY_PRODUCT] });

    expect(await billing.getProducts()).toEqual([{ ...YEARLY_PRODUCT, period: 'year' }]);
  });

  it('rejects when the store returns no product', async () => {
    const billing = createBilling({ getProducts: async () => [] });

    await expect(billing.getProducts()).rejects.toBeInstanceOf(StoreUnavailable);
  });
});

describe('purchase', () => {
  it('returns the entitlement of a completed purchase', async () => {
    expect(await createBilling().purchase(PRODUCT_IDS.monthly)).toEqual(PREMIUM);
  });

  it('rejects with PurchaseCancelled when the sheet is dismissed', async () => {
    const billing = createBilling({ purchase: async () => ({ status: 'cancelled' }) });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toBeInstanceOf(PurchaseCancelled);
  });

  it('rejects with PurchasePending while approval is outstanding', async () => {
    const billing = createBilling({ purchase: async () => ({ status: 'pending' }) });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toBeInstanceOf(PurchasePending);
  });

  it('returns the active subscription instead of selling a second one', async () => {
    const purchase = jest.fn();
    const billing = createBilling({ purchase, getActiveSubscriptions: async () => [SUBSCRIPTION] });

    expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual(PREMIUM);
    expect(purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('resolves as free when there is nothing to restore', async () => {
    expect(await createBilling().restore()).toEqual(FREE);
  });

  it('returns a null expiresAt when the store gives no expiry', async () => {
    const billing = createBilling({
      getActiveSubscriptions: async () => [{ productId: PRODUCT_IDS.monthly }],
    });

    expect(await billing.restore()).toEqual({ ...PREMIUM, expiresAt: null });
  });

  it('ignores a subscription to an unknown product', async () => {
    const billing = createBilling({ getActiveSubscriptions: async () => [{ productId: 'other' }] });

    expect(await billing.restore()).toEqual(FREE);
  });

  it('returns a subscription from the device cache while offline', async () => {
    const billing = createBilling({
      getProducts: rejectOffline,
      getActiveSubscriptions: async () => [SUBSCRIPTION],
    });

    expect(await billing.restore()).toEqual(PREMIUM);
  });

  it('rejects instead of reporting no subscription while offline', async () => {
    await expect(createBilling({ getProducts: rejectOffline }).restore()).rejects.toThrow(
      'offline',
    );
  });

  it('shows no sign-in prompt by default', async () => {
    const syncPurchases = jest.fn();

    await createBilling({ syncPurchases }).restore();

    expect(syncPurchases).not.toHaveBeenCalled();
  });

  it('returns a subscription that the sign-in prompt made available', async () => {
    let isSignedIn = false;
    const billing = createBilling({
      syncPurchases: async () => {
        isSignedIn = true;
        return 'synced';
      },
      getActiveSubscriptions: async () => (isSignedIn ? [SUBSCRIPTION] : []),
    });

    expect(await billing.restore({ allowSignInPrompt: true })).toEqual(PREMIUM);
  });

  it('rejects with PurchaseCancelled when the sign-in prompt is dismissed', async () => {
    const billing = createBilling({ syncPurchases: async () => 'cancelled' });

    await expect(billing.restore({ allowSignInPrompt: true })).rejects.toBeInstanceOf(
      PurchaseCancelled,
    );
  });
});

it("opens the store's management sheet", async () => {
  const openManagement = jest.fn();

  await createBilling({ openManagement }).openManagement();

  expect(openManagement).toHaveBeenCalledTimes(1);
});

describe('subscribe', () => {
  it('calls the listener on a transaction update', () => {
    const addListener = jest.fn<{ remove(): void }, [string, () => void]>();
    const listener = jest.fn();
    createBilling({ addListener }).subscribe(listener);

    addListener.mock.lastCall?.[1]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    const unsubscribe = createBilling({ addListener: () => ({ remove }) }).subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
