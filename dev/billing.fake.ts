import { addMonths } from 'date-fns/addMonths';
import { subDays } from 'date-fns/subDays';

import {
  PRODUCT_IDS,
  PurchaseCancelled,
  PurchasePending,
  StoreUnavailable,
  type Billing,
  type Product,
  type StoreEntitlement,
} from '../src/services/billing';

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'hang', 'pending', 'expired'] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): void;
  getMode(): BillingMode;
  /** Completes the pending purchase, if there is one, and notifies subscribers. */
  approvePendingPurchase(): void;
  /** Seeds an existing purchase without notifying subscribers. */
  grantSubscription(productId: string): void;
  clearSubscription(): void;
  readonly signInPromptCount: number;
}

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, displayPrice: '$4.99', price: 4.99, period: 'month' },
  { id: PRODUCT_IDS.yearly, displayPrice: '$29.99', price: 29.99, period: 'year' },
];

/** An in-memory store. Subscriptions do not renew: each lapses after one period of `getNow`. */
export function createFakeBilling(getNow: () => Date): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: BillingMode = 'succeed';
  let subscription: { productId: string; expiresAt: Date } | null = null;
  let pendingProductId: string | null = null;
  let signInPromptCount = 0;

  async function connectToStore(): Promise<void> {
    if (mode === 'fail') throw new StoreUnavailable('Fake billing mode is "fail"');
    if (mode === 'hang') await new Promise<never>(() => {});
  }

  function grantSubscription(productId: string): void {
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new StoreUnavailable(`Unknown productId "${productId}"`);
    const monthCount = product.period === 'year' ? 12 : 1;
    subscription = { productId, expiresAt: addMonths(getNow(), monthCount) };
  }

  function getEntitlement(): StoreEntitlement {
    if (mode === 'expired') {
      const productId = subscription?.productId ?? PRODUCT_IDS.monthly;
      return { isPremium: false, productId, expiresAt: subDays(getNow(), 1).toISOString() };
    }
    if (!subscription) return { isPremium: false, productId: null, expiresAt: null };
    const { productId, expiresAt } = subscription;
    return { isPremium: expiresAt > getNow(), productId, expiresAt: expiresAt.toISOString() };
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },

    async purchase(productId) {
      await connectToStore();
      if (getEntitlement().isPremium) return getEntitlement();
      if (mode === 'cancel') throw new PurchaseCancelled('Fake billing mode is "cancel"');
      if (mode === 'pending') {
        pendingProductId = productId;
        throw new PurchasePending('Fake billing mode is "pending"');
      }
      if (mode === 'succeed') grantSubscription(productId);
      return getEntitlement();
    },

    async restore(options) {
      await connectToStore();
      if (options?.allowSignInPrompt) {
        signInPromptCount += 1;
        if (mode === 'cancel') throw new PurchaseCancelled('Fake billing mode is "cancel"');
      }
      return getEntitlement();
    },

    openManagement: connectToStore,

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setMode(nextMode) {
      mode = nextMode;
    },

    getMode: () => mode,

    approvePendingPurchase() {
      if (pendingProductId === null) return;
      grantSubscription(pendingProductId);
      pendingProductId = null;
      listeners.forEach(listener => listener());
    },

    grantSubscription,

    clearSubscription() {
      subscription = null;
    },

    get signInPromptCount() {
      return signInPromptCount;
    },
  };
}
