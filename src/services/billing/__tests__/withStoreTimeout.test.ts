import {
  PRODUCT_IDS,
  PurchaseCancelled,
  PurchasePending,
  StoreUnavailable,
  withStoreTimeout,
  type Billing,
  type StoreEntitlement,
} from '..';

const PREMIUM: StoreEntitlement = {
  isPremium: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: null,
};

type BillingCall = (billing: Billing) => Promise<unknown>;

const SILENT_CALLS: [string, BillingCall][] = [
  ['getProducts', billing => billing.getProducts()],
  ['restore without options', billing => billing.restore()],
  ['restore without a prompt', billing => billing.restore({ allowSignInPrompt: false })],
];
const SHEET_CALLS: [string, BillingCall][] = [
  ['purchase', billing => billing.purchase(PRODUCT_IDS.monthly)],
  ['restore with a prompt', billing => billing.restore({ allowSignInPrompt: true })],
  ['openManagement', billing => billing.openManagement()],
];

function createBilling(overrides: Partial<Billing> = {}): Billing {
  return withStoreTimeout({
    getProducts: async () => [],
    purchase: async () => PREMIUM,
    restore: async () => PREMIUM,
    openManagement: async () => {},
    subscribe: () => () => {},
    ...overrides,
  });
}

function neverSettle(): Promise<never> {
  return new Promise(() => {});
}

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

async function settleAfter(elapsedMs: number, request: Promise<unknown>) {
  const settlement = Promise.allSettled([request]);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const [result] = await settlement;
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('timeout', () => {
  it.each([...SILENT_CALLS, ...SHEET_CALLS])(
    'rejects %s when the store is silent for 10 s',
    async (_name, call) => {
      const billing = createBilling({ getProducts: neverSettle, restore: neverSettle });

      const result = await settleAfter(10_000, call(billing));

      expect(result).toEqual({ status: 'rejected', reason: expect.any(StoreUnavailable) });
    },
  );

  it('accepts a response just before 10 s', async () => {
    const billing = createBilling({ restore: () => resolveAfter(9_999, PREMIUM) });

    expect(await settleAfter(10_000, billing.restore())).toEqual({
      status: 'fulfilled',
      value: PREMIUM,
    });
  });

  it('grants premium when the purchase sheet is confirmed after 45 s', async () => {
    const billing = createBilling({ purchase: () => resolveAfter(45_000, PREMIUM) });

    const result = await settleAfter(45_000, billing.purchase(PRODUCT_IDS.monthly));

    expect(result).toEqual({ status: 'fulfilled', value: PREMIUM });
  });

  it('restores when the sign-in prompt is confirmed after 45 s', async () => {
    const billing = createBilling({ restore: () => resolveAfter(45_000, PREMIUM) });

    const result = await settleAfter(45_000, billing.restore({ allowSignInPrompt: true }));

    expect(result).toEqual({ status: 'fulfilled', value: PREMIUM });
  });

  it('lets the management sheet stay open for 45 s', async () => {
    const billing = createBilling({ openManagement: () => resolveAfter(45_000, undefined) });

    expect(await settleAfter(45_000, billing.openManagement())).toMatchObject({
      status: 'fulfilled',
    });
  });

  it('opens no purchase sheet when the store responds after the timeout', async () => {
    const purchase = jest.fn();
    const billing = createBilling({ getProducts: () => resolveAfter(11_000, []), purchase });

    await settleAfter(20_000, billing.purchase(PRODUCT_IDS.monthly));

    expect(purchase).not.toHaveBeenCalled();
  });

  it('clears its timer once the store responds', async () => {
    await createBilling().getProducts();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('errors', () => {
  const cause = new Error('responseCode 3');
  const reject = () => Promise.reject(cause);

  it.each(SILENT_CALLS)('maps a failure of %s to StoreUnavailable', async (_name, call) => {
    const billing = createBilling({ getProducts: reject, restore: reject });

    await expect(call(billing)).rejects.toBeInstanceOf(StoreUnavailable);
  });

  it.each(SHEET_CALLS)('maps a failure of %s to StoreUnavailable', async (_name, call) => {
    const billing = createBilling({ purchase: reject, restore: reject, openManagement: reject });

    await expect(call(billing)).rejects.toBeInstanceOf(StoreUnavailable);
  });

  it('keeps the original error as the cause', async () => {
    await expect(createBilling({ getProducts: reject }).getProducts()).rejects.toHaveProperty(
      'cause',
      cause,
    );
  });

  it.each([new PurchaseCancelled(), new PurchasePending(), new StoreUnavailable()])(
    'rethrows $name unchanged',
    async error => {
      const billing = createBilling({ purchase: () => Promise.reject(error) });

      await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toBe(error);
    },
  );
});

it('returns the unsubscribe function of the wrapped implementation', () => {
  const unsubscribe = jest.fn();

  expect(createBilling({ subscribe: () => unsubscribe }).subscribe(jest.fn())).toBe(unsubscribe);
});
